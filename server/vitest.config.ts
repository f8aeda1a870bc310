import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // Each file has its own pool; two at a time stay far below PostgreSQL's 100 connections.
    maxWorkers: 2,
    // Files share no database, and importing the dependencies once per worker saves a third of the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    restoreMocks: true,
    setupFiles: ['test/setup.ts'],
  },
});
