import { defineConfig } from 'vitest/config';

// Needs SeaweedFS's `weed` on PATH, so it is not part of `npm test`.
export default defineConfig({
  test: { include: ['apps/server/testing/s3-photo-storage.test.ts'], testTimeout: 120_000 },
});
