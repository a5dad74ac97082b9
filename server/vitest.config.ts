import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A test file opens up to about 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['{src,test,editor/src}/**/*.test.ts'],
    // Files share loaded modules, which halves the run time; each has its own app and database.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // No test crashes PostgreSQL, so commits need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    // These only end a test that hangs; a busy machine must not reach them.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
