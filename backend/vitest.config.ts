import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // A test server opens up to 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 3),
  },
});
