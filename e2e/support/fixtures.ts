import {
  test as base,
  expect,
  type APIRequestContext,
  type APIResponse,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { dismissCelebrations } from './celebrations';
import { createLaunchOptions } from './chromium';
import { API_URL, PREVIEW_URL } from './environment';
import { waitIfMidnightIsNear } from './midnight';
import { signIn, type Credentials } from './signIn';

export interface Person extends Credentials {
  userId: string;
  displayName: string;
  accessToken: string;
}

/** The result of backend/dev/fixtures/school.ts. */
export interface School {
  institutionId: string;
  institutionCode: string;
  classId: string;
  planItemId: string;
  planItemIds: string[];
  admin: Person;
  teacher: Person;
  student: Person & { studentId: string };
  parent: Person;
}

interface OpenAppOptions extends BrowserContextOptions {
  /** A WAV file that the microphone plays from its start in each recording. */
  microphonePath?: string;
  /** Leaves celebrations open. By default each one is closed before the test's next step. */
  keepCelebrations?: boolean;
}

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

/** Calls an action of backend/dev with JSON input and returns its JSON output. */
export type RunDevAction = <Output>(name: string, input?: object) => Promise<Output>;

/** Calls the API as `person`, and throws unless the status is successful. */
export type CallApi = <Output>(
  person: Pick<Person, 'accessToken'>,
  method: string,
  path: string,
  options?: RequestOptions,
) => Promise<Output>;

interface Fixtures {
  /** Keeps each test within one calendar day, because daily limits and "today" reset at midnight. */
  singleDay: void;
  runDevAction: RunDevAction;
  callApi: CallApi;
  /** A new institution for each test. */
  school: School;
  /** Opens the app as on a newly installed phone, and signs in if `credentials` is given. */
  openApp: (credentials?: Credentials, options?: OpenAppOptions) => Promise<Page>;
}

async function readJson<Output>(response: APIResponse): Promise<Output> {
  const body = await response.text();
  if (!response.ok()) {
    throw new Error(`${response.url()} answered with status ${response.status()}: ${body}`);
  }
  return JSON.parse(body || 'null') as Output;
}

async function closeContext(context: BrowserContext): Promise<void> {
  // A route handler that is still running would otherwise fail a finished test.
  await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
  await context.close();
}

export const test = base.extend<Fixtures>({
  singleDay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use, testInfo) => {
      await waitIfMidnightIsNear(testInfo.timeout);
      await use();
    },
    // A timeout of its own excludes the wait from the test's.
    { auto: true, timeout: 0 },
  ],

  runDevAction: async ({ request }, use) => {
    await use(async (name, input = {}) =>
      readJson(await request.post(`${API_URL}/dev/actions/${name}`, { data: input, timeout: 0 })),
    );
  },

  callApi: async ({ request }, use) => {
    await use(async ({ accessToken }, method, path, options) => {
      const headers = { Authorization: `Bearer ${accessToken}`, ...options?.headers };
      return readJson(await request.fetch(`${API_URL}${path}`, { ...options, method, headers }));
    });
  },

  school: async ({ runDevAction }, use) => {
    const school = await runDevAction<School>('createSchool');
    await use(school);
    // A stalled analysis would otherwise occupy a worker slot during the following tests.
    await runDevAction('releaseAnalyzerStalls', { institutionId: school.institutionId });
  },

  openApp: async ({ browser }, use, testInfo) => {
    const microphoneBrowsers: Browser[] = [];
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    const consoleErrors: string[] = [];

    // Chromium takes the microphone file as a launch argument, so each file needs its own browser.
    async function launchBrowser(microphonePath: string): Promise<Browser> {
      const launched = await browser.browserType().launch(createLaunchOptions(microphonePath));
      microphoneBrowsers.push(launched);
      return launched;
    }

    await use(async (credentials, { microphonePath, keepCelebrations, ...contextOptions } = {}) => {
      const appBrowser = microphonePath ? await launchBrowser(microphonePath) : browser;
      const context = await appBrowser.newContext(contextOptions);
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') consoleErrors.push(message.text());
      });
      if (!keepCelebrations) await dismissCelebrations(page);
      await page.goto(`${PREVIEW_URL}/?apiUrl=${API_URL}`);
      if (credentials) await signIn(page, credentials);
      return page;
    });

    await Promise.all(contexts.map(closeContext));
    await Promise.all(microphoneBrowsers.map((launched) => launched.close()));
    if (consoleErrors.length > 0) {
      await testInfo.attach('console errors', { body: consoleErrors.join('\n') });
    }
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
