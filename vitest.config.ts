import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: [...(mode === 'postgres' ? [] : ['contract/**/*.test.ts']), 'server/**/*.test.ts'],
    globalSetup: mode === 'postgres' ? ['server/src/testing/postgresSetup.ts'] : [],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
}));
