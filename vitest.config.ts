import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,src,dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    // These only end a hang, so a busy machine must never reach them.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    expect: {poll: {timeout: 180_000}},
  },
});
