import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.ts`. Jest runs `*.test.tsx` and Playwright runs `*.spec.ts`.
export default defineConfig({
  test: {
    include: ['{apps,packages,dev}/*/src/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
