import { test as base, expect } from '@playwright/test';
import { resolve } from 'node:path';
import { FROM_SOURCE, startServer } from '../../scripts/lib/start-server.js';
import { createCompany, type CompanyOptions, type TestCompany } from './company';
import { watchForFaults } from './guard';
import { signIn } from './sign-in';

interface ServerFixtures {
  /** More settings for the server, through `test.use` at the top of a file. */
  serverSettings: Record<string, string>;
  serverUrl: string;
}

interface Fixtures {
  newCompany: (options?: CompanyOptions) => Promise<TestCompany>;
  company: TestCompany;
  /** Opens a screen, such as '/attention', as the owner of `company` or of the one given. */
  openApp: (path?: string, as?: TestCompany) => Promise<void>;
  /** Must be empty when the test ends. A test that causes a fault on purpose takes it out. */
  faults: string[];
}

export const test = base.extend<Fixtures, ServerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],

  serverUrl: [
    async ({ serverSettings }, use) => {
      const server = await startServer([...FROM_SOURCE, 'serve'], {
        APP_DIR: resolve(process.env.APP_DIR ?? 'dist/app'),
        DATA_DIR: ':memory:',
        RATE_LIMIT_SCALE: '1000',
        ...serverSettings,
      });
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverUrl }, use) => use(serverUrl),

  faults: [
    async ({ context, serverUrl }, use) => {
      const faults = await watchForFaults(context, serverUrl);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  newCompany: ({ serverUrl }, use) => use((options) => createCompany(serverUrl, options)),

  company: async ({ newCompany }, use) => use(await newCompany()),

  openApp: ({ page, company }, use) =>
    use(async (path = '/', as = company) => {
      await signIn(page, as);
      await page.goto(`/app${path}`);
    }),
});
