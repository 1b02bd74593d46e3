import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/**/__tests__/**/*.test.ts'],
    setupFiles: ['scripts/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone far from Japan, with daylight saving, exposes any use of local time.
    env: { TZ: 'America/Los_Angeles' },
  },
});
