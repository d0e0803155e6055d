import { defineConfig } from 'vitest/config';

const server = (engine: 'pglite' | 'postgres', globalSetup?: string) => ({
  test: {
    name: engine,
    include: ['apps/server/src/**/*.test.ts'],
    env: { TEST_ENGINE: engine },
    globalSetup,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'contract',
          include: ['packages/contract/src/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      server('pglite', 'apps/server/src/testing/pgliteTemplate.ts'),
      server('postgres'),
      {
        test: {
          name: 'drills',
          include: ['drills/*.test.ts'],
          globalSetup: 'drills/support/build.ts',
          fileParallelism: false,
          testTimeout: 900_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
