import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Each worker opens up to 30 connections, and PostgreSQL allows 100 by default.
const WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ['e2e/faults/*.test.ts'],
    globalSetup: fileURLToPath(
      new URL('../../apps/server/testing/check-postgres.ts', import.meta.url),
    ),
    maxWorkers: WORKER_COUNT,
    reporters: 'verbose',
    testTimeout: 600_000,
    hookTimeout: 60_000,
  },
});
