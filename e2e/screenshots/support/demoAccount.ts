import type { Page } from '@playwright/test';

import { createApiClient } from '@/api/apiClient';

import { DEMO_PHONE } from '../../../server/dev/demoPhone';
import { readSmsCode } from '../../support/accounts';
import { signIn } from '../../support/app';
import { API_URL } from '../../support/environment';

/** Runs once for all workers, because parallel sign-ins to one number would replace each other's codes. */
export async function createDemoSession() {
  const client = createApiClient(API_URL);
  await client.requestSignInCode(DEMO_PHONE);
  process.env.DEMO_SESSION = JSON.stringify(await client.signIn(DEMO_PHONE, await readSmsCode(DEMO_PHONE)));
}

/** Pushes get no response, so edits stay on the device and every test sees the same records. */
export async function signInToDemoAccount(page: Page) {
  await page.route('**/auth/verify', (route) =>
    route.fulfill({ contentType: 'application/json', body: process.env.DEMO_SESSION }),
  );
  await page.route('**/sync/push', () => undefined);
  await signIn(page, DEMO_PHONE);
}
