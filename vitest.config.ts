import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,src,dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
