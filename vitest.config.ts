import { defineConfig } from 'vitest/config';
import { findPostgres } from './apps/server/test/support/postgres.ts';

const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };
const api = { ...timeouts, include: ['apps/server/test/**/*.test.ts'] };

// Every API test runs on both databases.
const postgres = { ...api, name: 'postgres', globalSetup: 'apps/server/test/support/postgres-setup.ts' };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...timeouts,
          name: 'units',
          include: ['{packages/core,apps/server}/src/**/*.test.ts', 'guards/*.test.ts'],
        },
      },
      { test: { ...api, name: 'sqlite' } },
      ...(findPostgres() ? [{ test: postgres }] : []),
    ],
  },
});
