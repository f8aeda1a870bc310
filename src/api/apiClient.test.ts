import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApiClient } from './apiClient';

async function createClient(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

function createErrorHandler(status: number, code: string, headers = {}): RequestListener {
  return (_request, response) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(JSON.stringify({ error: { code, message: code } }));
}

function createHtmlHandler(status: number): RequestListener {
  return (_request, response) =>
    response.writeHead(status, { 'Content-Type': 'text/html; charset=utf-8' }).end('<h1>Proxy</h1>');
}

describe('createApiClient', () => {
  it('rejects with the server’s error code and status', async () => {
    const client = await createClient(createErrorHandler(400, 'wrong_code'));

    const request = client.signIn('+32470123456', '000000');

    await expect(request).rejects.toMatchObject({ code: 'wrong_code', status: 400, retryAfterSeconds: null });
  });

  it('reads the Retry-After header', async () => {
    const client = await createClient(createErrorHandler(429, 'rate_limited', { 'Retry-After': '540' }));

    await expect(client.requestSignInCode('+32470123456')).rejects.toMatchObject({ retryAfterSeconds: 540 });
  });

  it('reports a closed connection as unreachable', async () => {
    const client = await createClient((request) => request.socket.destroy());

    const request = client.authorize('token').pullRecords(null);

    await expect(request).rejects.toMatchObject({ code: 'unreachable', status: null });
  });

  it('reports a proxy’s error page as an unexpected response', async () => {
    const client = await createClient(createHtmlHandler(502));

    const request = client.authorize('token').pullRecords(null);

    await expect(request).rejects.toMatchObject({ code: 'unexpected_response', status: 502 });
  });

  it('does not take a web page with status 200 for a successful upload', async () => {
    const client = await createClient(createHtmlHandler(200));

    const request = client.authorize('token').uploadMedia('key', new ArrayBuffer(1));

    await expect(request).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  it('keeps the status of a failed image download', async () => {
    const client = await createClient(createErrorHandler(404, 'not_found'));

    await expect(client.authorize('token').downloadMedia('key')).rejects.toMatchObject({ status: 404 });
  });

  it.each([
    [401, [['token']]],
    [403, []],
  ])('reports the token as unauthorized only for status 401 (%i)', async (status, expectedCalls) => {
    const client = await createClient(createErrorHandler(status, 'unauthorized'));
    const listener = vi.fn();
    client.onUnauthorized(listener);

    await expect(client.authorize('token').redeemReferralCode('K7MH4TXA')).rejects.toMatchObject({ status });

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});
