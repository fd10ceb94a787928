import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Each worker opens up to 11 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 4;

// Vitest runs `*.test.ts`. Jest runs `*.test.tsx` and Playwright runs `*.spec.ts`.
export default defineConfig({
  test: {
    include: ['{apps,packages,dev}/*/src/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
    globalSetup: 'apps/server/testing/check-postgres.ts',
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
