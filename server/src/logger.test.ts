import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../test/testServer.js';
import { generatePhone, signInUser } from '../test/testUser.js';
import { createLogger } from './logger.js';

const server = await startTestServer();

async function waitForLogLine(text: string) {
  const findLine = () => server.logLines.find((line) => line.includes(text));
  await expect.poll(findLine).toBeDefined();
  return String(findLine());
}

beforeEach(() => {
  server.logLines.length = 0;
});

it('logs a request without its headers, query or body', async () => {
  const { api, phone } = await signInUser(server);

  await api.post('/account/delete').query({ phone }).send({ code: '123456' });

  expect(JSON.parse(await waitForLogLine('/account/delete'))).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: process.pid,
    hostname: expect.any(String),
    req: { id: expect.any(Number), method: 'POST', path: '/account/delete' },
    res: { statusCode: 400 },
    responseTime: expect.any(Number),
    msg: 'request completed',
  });
});

it('logs the SQLSTATE of a failed query without its parameters', async () => {
  const phone = generatePhone();
  await server.database.execute(
    sql`alter table verification_codes add constraint reject_all check (false) not valid`,
  );
  onTestFinished(async () => {
    await server.database.execute(sql`alter table verification_codes drop constraint reject_all`);
  });

  await server.api.post('/auth/code').send({ phone }).expect(500);

  const line = await waitForLogLine('"statusCode":500');
  expect(line).toContain('"code":"23514"');
  expect(line).not.toContain(phone);
});

it('omits a database message that quotes a value', async () => {
  const phone = generatePhone();
  const logger = createLogger('error', { write: (line) => server.logLines.push(line) });

  await server.database
    .execute(sql`select ${phone}::uuid`)
    .catch((err: unknown) => logger.error({ err }, 'Query failed'));

  expect(await waitForLogLine('"code":"22P02"')).not.toContain(phone);
});
