import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

// Chromium itself logs these for a request made offline and for an expected 4xx response.
const NETWORK_LOG_PATTERN =
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)|^WebSocket connection to/;

function collectProblems(context: BrowserContext, problems: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      problems.push(message.text());
  });
  context.on('weberror', (webError) => problems.push(String(webError.error())));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && ![API_URL, PREVIEW_URL].includes(origin))
      problems.push(`Request to ${origin}`);
  });
}

interface Fixtures {
  /** Console errors and requests to other hosts. Any entry fails the test. */
  problems: string[];
  /** Returns the page of a further device, with storage of its own. */
  createDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  problems: [
    async ({ context }, provideFixture) => {
      const problems: string[] = [];
      collectProblems(context, problems);
      await provideFixture(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  createDevice: async ({ browser, problems }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectProblems(context, problems);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };
