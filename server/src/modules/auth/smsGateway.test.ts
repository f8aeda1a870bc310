import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type Response } from 'express';
import { expect, it, onTestFinished } from 'vitest';

import { createHttpSmsGateway } from './smsGateway.js';

const MESSAGE = { to: '+32471000001', text: '123456 is your code' };
const OPTIONS = { token: undefined, timeoutMs: 10_000 };

async function startOperatorServer(sendResponse: (response: Response) => void) {
  const requests: unknown[] = [];
  const httpServer = express()
    .get('/login', (_request, response) => response.sendStatus(200))
    .post('/sms', express.json(), (request, response) => {
      requests.push({ authorization: request.get('Authorization'), body: request.body });
      sendResponse(response);
    })
    .listen(0, '127.0.0.1');
  onTestFinished(() => httpServer.close().closeAllConnections());
  await once(httpServer, 'listening');
  return { url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/sms`, requests };
}

it('posts the number and text with the bearer token', async () => {
  const { url, requests } = await startOperatorServer((response) => response.sendStatus(202));

  await createHttpSmsGateway({ ...OPTIONS, url, token: 'secret' }).sendMessage(MESSAGE);

  expect(requests).toEqual([{ authorization: 'Bearer secret', body: MESSAGE }]);
});

it('omits the Authorization header without a token', async () => {
  const { url, requests } = await startOperatorServer((response) => response.sendStatus(204));

  await createHttpSmsGateway({ ...OPTIONS, url }).sendMessage(MESSAGE);

  expect(requests).toEqual([{ authorization: undefined, body: MESSAGE }]);
});

it('rejects on an error status', async () => {
  const { url } = await startOperatorServer((response) => response.sendStatus(503));

  const result = createHttpSmsGateway({ ...OPTIONS, url }).sendMessage(MESSAGE);

  await expect(result).rejects.toThrow('status 503');
});

it('rejects on a redirect', async () => {
  const { url } = await startOperatorServer((response) => response.redirect('/login'));

  const result = createHttpSmsGateway({ ...OPTIONS, url }).sendMessage(MESSAGE);

  await expect(result).rejects.toThrow('status 302');
});

it('rejects when the gateway never responds', async () => {
  const { url } = await startOperatorServer(() => {});

  const result = createHttpSmsGateway({ ...OPTIONS, url, timeoutMs: 1 }).sendMessage(MESSAGE);

  await expect(result).rejects.toMatchObject({ name: 'TimeoutError' });
});
