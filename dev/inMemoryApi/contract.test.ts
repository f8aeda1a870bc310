import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { createApiClient, type AccountApi, type ApiClient } from '@/api/apiClient';
import { DEFAULT_NOTIFICATION_PREFS } from '@/models/notification';
import type { Horse } from '@/models/records';
import { buildChange } from '@/test/buildChange';
import {
  buildCareAct,
  buildHorse,
  buildMovement,
  buildPlace,
  buildPlannedAct,
  buildPrescription,
} from '@/test/builders';
import { buildJpegBytes } from '@/test/fakes/images';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createInMemoryServer, IN_MEMORY_CODE } from './server';
import { createPhoneNumber, readSmsCode } from '../../e2e/support/accounts';

const SERVER_TIMEOUT_MS = 120_000;
const LATER = '2026-06-01T00:00:00.000Z';

interface Backend {
  client: ApiClient;
  readCode: (phone: string) => Promise<string>;
  buildInvalidHorse: (phone: string) => Horse;
  stopServer?: () => Promise<unknown>;
}

async function startInMemoryBackend(): Promise<Backend> {
  const server = createInMemoryServer(randomUUID);
  return {
    client: server.client,
    readCode: async () => IN_MEMORY_CODE,
    buildInvalidHorse: (phone) => {
      const horse = buildHorse();
      server.accountsByPhone.get(phone)!.syncStore.rejectedRecordIds.add(horse.id);
      return horse;
    },
  };
}

async function startRealBackend(): Promise<Backend> {
  const child = spawn('npm', ['run', 'dev:temporary', '--prefix', 'server'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const apiUrl = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const url = /listening on (\S+)/.exec(String(chunk))?.[1];
      if (url) resolve(url);
    });
    child.on('close', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  return {
    client: createApiClient(apiUrl),
    readCode: (phone) => readSmsCode(phone, apiUrl),
    buildInvalidHorse: () => buildHorse({ name: '' }),
    stopServer: () => {
      child.kill();
      return once(child, 'close');
    },
  };
}

async function pushHorses(api: AccountApi, horses: Horse[]) {
  const { results } = await api.pushChanges(horses.map((horse) => buildChange('horse', horse)));
  return results;
}

async function pullHorses(api: AccountApi, cursor: string | null = null) {
  const { records } = await api.pullRecords(cursor);
  return records.filter(({ entity }) => entity === 'horse').map(({ record }) => record);
}

describe.each([
  ['in-memory API', startInMemoryBackend],
  ['real server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;

  beforeAll(async () => {
    backend = await startBackend();
  }, SERVER_TIMEOUT_MS);
  afterAll(() => backend?.stopServer?.(), SERVER_TIMEOUT_MS);

  async function signIn(phone = createPhoneNumber()) {
    await backend.client.requestSignInCode(phone);
    const response = await backend.client.signIn(phone, await backend.readCode(phone));
    return { ...response, phone, api: backend.client.authorize(response.token) };
  }

  async function deleteAccount(api: AccountApi, phone: string) {
    await api.requestCode(phone, 'account_deletion');
    await api.deleteAccount(await backend.readCode(phone));
  }

  it('returns a record of every entity exactly as it was pushed', async () => {
    const { api, user } = await signIn();
    const { cursor } = await api.pullRecords(null);
    const singleton = { id: user.id, updatedAt: LATER, deleted: false };
    const changes = [
      buildChange('profile', {
        ...singleton,
        displayName: 'Les Tilleuls',
        keeperNumber: null,
        country: 'BE',
      }),
      buildChange('notificationPrefs', { ...singleton, ...DEFAULT_NOTIFICATION_PREFS }),
      buildChange('place', buildPlace()),
      buildChange('horse', buildHorse({ microchip: '040098100111917', birthDate: '2017-04-01' })),
      buildChange('movement', buildMovement()),
      buildChange('careAct', buildCareAct({ withdrawalDays: 0 })),
      buildChange('prescription', buildPrescription()),
      buildChange('plannedAct', buildPlannedAct()),
    ];

    await api.pushChanges(changes);

    const { records } = await api.pullRecords(cursor);
    expect(new Set(records)).toEqual(
      new Set(changes.map(({ entity, payload }) => ({ entity, record: payload }))),
    );
  });

  it('accepts a later copy and answers with the id of its change', async () => {
    const { api } = await signIn();
    const horse = buildHorse();
    await pushHorses(api, [horse]);
    const change = buildChange('horse', { ...horse, name: 'Bijou', updatedAt: LATER });

    const { results } = await api.pushChanges([change]);

    expect(results).toEqual([{ id: change.id, status: 'accepted' }]);
    expect(await pullHorses(api)).toEqual([change.payload]);
  });

  it.each([
    ['an earlier', '2026-05-31T23:59:59.999Z'],
    ['an equal', LATER],
  ])('answers %s updatedAt with the server’s copy', async (_title, updatedAt) => {
    const { api } = await signIn();
    const horse = buildHorse({ updatedAt: LATER });
    await pushHorses(api, [horse]);

    const results = await pushHorses(api, [{ ...horse, name: 'Bijou', updatedAt }]);

    expect(results).toMatchObject([{ status: 'superseded', record: horse }]);
  });

  it('keeps the later copy of a record that appears twice in a batch', async () => {
    const { api } = await signIn();
    const horse = buildHorse();
    const laterCopy = { ...horse, name: 'Bijou', updatedAt: LATER };

    await pushHorses(api, [laterCopy, horse]);

    expect(await pullHorses(api)).toEqual([laterCopy]);
  });

  it('rejects an invalid change without blocking the others', async () => {
    const { api, phone } = await signIn();
    const horse = buildHorse();

    const results = await pushHorses(api, [backend.buildInvalidHorse(phone), horse]);

    expect(results).toMatchObject([
      { status: 'rejected', error: { code: 'invalid_change' } },
      { status: 'accepted' },
    ]);
    expect(await pullHorses(api)).toEqual([horse]);
  });

  it('returns a deleted record with its fields', async () => {
    const { api } = await signIn();
    const horse = buildHorse();

    await api.pushChanges([{ ...buildChange('horse', horse), op: 'delete' }]);

    expect(await pullHorses(api)).toEqual([{ ...horse, deleted: true }]);
  });

  it('returns what was written after the cursor, whatever its updatedAt', async () => {
    const { api } = await signIn();
    await pushHorses(api, [buildHorse({ updatedAt: LATER })]);
    const { cursor } = await api.pullRecords(null);
    const earlierHorse = buildHorse();

    await pushHorses(api, [earlierHorse]);

    expect(await pullHorses(api, cursor)).toEqual([earlierHorse]);
  });

  it('pulls 1,000 records a page', async () => {
    const { api } = await signIn();
    const { cursor } = await api.pullRecords(null);
    await pushHorses(
      api,
      Array.from({ length: 1000 }, () => buildHorse()),
    );
    await pushHorses(api, [buildHorse()]);

    const firstPage = await api.pullRecords(cursor);
    const secondPage = await api.pullRecords(firstPage.cursor);

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it('rejects a cursor from another epoch', async () => {
    const { api, epoch } = await signIn();
    const { cursor } = await api.pullRecords(null);

    const pull = api.pullRecords(cursor.replace(epoch, randomUUID()));

    await expect(pull).rejects.toMatchObject({ code: 'epoch_changed', status: 409 });
  });

  it('keeps two accounts’ records apart when their ids are equal', async () => {
    const [accountA, accountB] = [await signIn(), await signIn()];
    const horse = buildHorse();
    await pushHorses(accountA.api, [horse]);

    await pushHorses(accountB.api, [{ ...horse, name: 'Bijou', updatedAt: LATER }]);

    expect(await pullHorses(accountA.api)).toEqual([horse]);
  });

  it('returns an uploaded image', async () => {
    const { api } = await signIn();
    const key = randomUUID();

    await api.uploadMedia(key, buildJpegBytes(7));

    expect(new Uint8Array(await api.downloadMedia(key))).toEqual(new Uint8Array(buildJpegBytes(7)));
  });

  it('delivers a referral activation through the next pull', async () => {
    const { api, phone } = await signIn();
    const { cursor } = await api.pullRecords(null);
    await api.requestCode(phone, 'referral');

    const referral = await api.activateReferral(phone, await backend.readCode(phone));

    expect((await api.pullRecords(cursor)).records).toEqual([
      { entity: 'referral', record: { ...referral, active: true } },
    ]);
  });

  it('rejects the token of a session that signed out', async () => {
    const { api } = await signIn();

    await api.signOut();

    await expect(pushHorses(api, [buildHorse()])).rejects.toMatchObject({
      code: 'unauthorized',
      status: 401,
    });
  });

  it('tells a deleted account from an unknown one', async () => {
    const { api, phone, user } = await signIn();

    await deleteAccount(api, phone);

    expect(await backend.client.isAccountDeleted(user.id)).toBe(true);
    expect(await backend.client.isAccountDeleted(randomUUID())).toBe(false);
  });

  it('gives a deleted account’s number a new account that holds only an inactive referral', async () => {
    const { api, phone, user } = await signIn();
    await pushHorses(api, [buildHorse()]);
    await deleteAccount(api, phone);

    const newAccount = await signIn(phone);

    const { records } = await newAccount.api.pullRecords(null);
    expect(newAccount.user.id).not.toBe(user.id);
    expect(records).toMatchObject([{ entity: 'referral', record: { active: false, referredCount: 0 } }]);
  });
});
