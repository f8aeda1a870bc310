import { randomInt } from 'node:crypto';

import { createApiClient, type AccountApi } from '@/api/apiClient';
import { WRITABLE_ENTITIES } from '@/models/records';
import { buildChange } from '@/test/buildChange';
import type { RecordSet } from '@/test/testDatabase';

import { API_URL } from './environment';

const PUSH_BATCH_SIZE = 1000;

/** Returns a Belgian mobile number, in E.164, that no other test uses. */
export function createPhoneNumber() {
  return `+3247${randomInt(1_000_000, 10_000_000)}`;
}

/** Returns the code in the latest text message that the dev server sent to `phone`. */
export async function readSmsCode(phone: string, apiUrl = API_URL) {
  const response = await fetch(`${apiUrl}/dev/sms?to=${encodeURIComponent(phone)}`);
  const { messages }: { messages: { text: string }[] } = await response.json();
  const code = messages.at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was sent to ${phone}`);
  return code;
}

export async function pushRecords(api: AccountApi, records: RecordSet) {
  const changes = WRITABLE_ENTITIES.flatMap((entity) =>
    (records[entity] ?? []).map((payload) => buildChange(entity, payload)),
  );
  for (let start = 0; start < changes.length; start += PUSH_BATCH_SIZE) {
    const { results } = await api.pushChanges(changes.slice(start, start + PUSH_BATCH_SIZE));
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection) throw new Error(`The server rejected a seeded record: ${rejection.error.message}`);
  }
}

/** Creates an account with a profile and `records` through the server's API. */
export async function createAccount(records: RecordSet = {}) {
  const phone = createPhoneNumber();
  const client = createApiClient(API_URL);
  await client.requestSignInCode(phone);
  const { token, user } = await client.signIn(phone, await readSmsCode(phone));
  const api = client.authorize(token);
  const profile = {
    id: user.id,
    displayName: 'Test Yard',
    keeperNumber: 'BE-12 345',
    country: 'BE',
    updatedAt: '2026-01-01T00:00:00.000Z',
    deleted: false,
  };
  await pushRecords(api, { profile: [profile], ...records });
  return { phone, api };
}
