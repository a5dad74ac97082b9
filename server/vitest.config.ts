import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,editor/src}/**/*.test.ts'],
    // These only end a test that hangs; a busy machine must not reach them.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
