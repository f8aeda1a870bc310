import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { spawnEntry } from '../test/entryProcess.js';
import { DEV_CONFIG } from './config.js';
import { DEMO_PHONE } from './demoPhone.js';
import { getDatabaseUrl, runAdminQuery } from './storage.js';

const SETTINGS = { DATABASE_URL: DEV_CONFIG.DATABASE_URL, HOST: '127.0.0.1', PORT: '0' };

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'equistre-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

it('creates a missing database, in which the demo account signs in with the code from /dev/sms', async () => {
  const databaseName = `equistre_missing_${randomBytes(6).toString('hex')}`;
  onTestFinished(async () => {
    await runAdminQuery(`DROP DATABASE ${databaseName}`);
  });
  const settings = {
    ...SETTINGS,
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
  };
  const api = supertest(await spawnEntry(['dev/main.ts'], settings).waitForOutput(/listening on (\S+)/));
  await api.post('/auth/code').send({ phone: DEMO_PHONE });
  const inbox = await api.get('/dev/sms').query({ to: DEMO_PHONE });

  const response = await api
    .post('/auth/verify')
    .send({ phone: DEMO_PHONE, code: String(inbox.body.messages[0].text).slice(0, 6) });

  expect(response.body).toMatchObject({ isNew: false, user: { phone: DEMO_PHONE } });
});

it('removes its temporary storage on SIGINT', async () => {
  const directory = await createTemporaryDirectory();
  const { child, exitCode, waitForOutput } = spawnEntry(['dev/main.ts', '--temporary'], {
    ...SETTINGS,
    TMPDIR: directory,
  });
  await waitForOutput(/Demo login/);

  child.kill('SIGINT');

  expect(await exitCode).toBe(0);
  expect((await readdir(directory)).filter((name) => name.startsWith('equistre'))).toEqual([]);
});

it('says in one line what to set when PostgreSQL rejects the login', async () => {
  const databaseUrl = new URL(DEV_CONFIG.DATABASE_URL);
  databaseUrl.username = 'unknown_role';

  const { exitCode, getOutput } = spawnEntry(['dev/main.ts'], {
    ...SETTINGS,
    DATABASE_URL: databaseUrl.href,
  });

  expect(await exitCode).toBe(1);
  expect(getOutput()).toMatch(/^PostgreSQL at .+ refused the login\. Set DATABASE_URL=.+\n$/);
});
