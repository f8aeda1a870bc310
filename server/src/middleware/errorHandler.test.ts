import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { describeError } from '../../test/apiClient.js';
import { OPERATIONS } from '../../test/openApi.js';
import { startTestServer } from '../../test/testServer.js';
import { signInUser } from '../../test/testUser.js';
import { MAX_PUSH_BYTES } from '../modules/sync/schemas.js';

const server = await startTestServer();
const user = await signInUser(server);

const jsonOperations = OPERATIONS.filter(
  ({ requestBody }) => requestBody && 'application/json' in requestBody.content,
);

describe.each(jsonOperations)('$method $path', ({ method, path }) => {
  it.each([
    ['malformed JSON', '{"phone":', {}],
    ['an empty body', '', {}],
    ['null', 'null', {}],
    ['deeply nested arrays', '['.repeat(20_000) + ']'.repeat(20_000), {}],
    ['wrong types', '{"phone":32,"code":{},"changes":{},"pushToken":true,"platform":[]}', {}],
    ['another Content-Type', 'phone=1', { 'Content-Type': 'text/plain' }],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
    ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }],
  ])('answers 400 for %s', async (_label, body, headers) => {
    const response = await user.api[method](path).type('json').set(headers).send(body);

    expect(describeError(response)).toBe('400 invalid_request');
  });

  it('answers 413 for an oversized body', async () => {
    const response = await user.api[method](path).send({ padding: 'a'.repeat(MAX_PUSH_BYTES) });

    expect(describeError(response)).toBe('413 payload_too_large');
  });
});

it.each(['/unknown', '/dev/sms'])('answers 404 in the standard format for %s', async (path) => {
  const response = await supertest(server.url).get(path);

  expect(describeError(response)).toBe('404 not_found');
});

it('hides the message of an unexpected error', async () => {
  vi.spyOn(server.mediaStore, 'readImage').mockRejectedValue(new Error('EIO: /var/lib/equistre/media'));

  const response = await user.api.get(`/media/${user.id}`);

  expect(response.body).toEqual({ error: { code: 'internal_error', message: 'Unexpected server error' } });
});
