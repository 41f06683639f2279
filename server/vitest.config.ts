import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Loading the server's modules takes longer than most files' tests, so each worker loads them once.
    isolate: false,
    // The default leaves one core unused, and many workers would exhaust PostgreSQL's connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
