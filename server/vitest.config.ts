import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,editor/src}/**/*.test.ts'],
    // Files share loaded modules, which halves the run time; each has its own app and database.
    isolate: false,
    // These only end a test that hangs; a busy machine must not reach them.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
