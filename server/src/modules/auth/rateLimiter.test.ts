import { beforeEach, describe, expect, it, vi } from 'vitest';

import { describeError } from '../../../test/apiClient.js';
import { advanceClock } from '../../../test/clock.js';
import { startExtraInstance, startTestServer, type TestServer } from '../../../test/testServer.js';
import { generatePhone } from '../../../test/testUser.js';
import { rateLimitCounters } from '../../db/tables/accounts.js';

const server = await startTestServer();

function postCodeRequest(instance: TestServer, phone = generatePhone()) {
  return instance.api.post('/auth/code').send({ phone });
}

beforeEach(async () => {
  vi.setSystemTime(Date.now());
  await server.database.delete(rateLimitCounters);
});

describe('limit per number', () => {
  const rateLimits = { codesPerPhone: 1, codesPerAddress: 100 };
  const phone = generatePhone();

  it('holds for 15 minutes across instances', async () => {
    await postCodeRequest(await startExtraInstance(server, { rateLimits }), phone);

    const response = await postCodeRequest(await startExtraInstance(server, { rateLimits }), phone);

    expect(describeError(response)).toBe('429 rate_limited');
    expect(response.get('Retry-After')).toBe('900');
  });

  it('sends no SMS over the limit', async () => {
    const instance = await startExtraInstance(server, { rateLimits });

    await Promise.all([postCodeRequest(instance, phone), postCodeRequest(instance, phone)]);

    expect(instance.smsGateway.listMessages()).toHaveLength(1);
  });

  it('resets after 15 minutes', async () => {
    const instance = await startExtraInstance(server, { rateLimits });
    await postCodeRequest(instance, phone);
    advanceClock({ minutes: 15 });

    const response = await postCodeRequest(instance, phone);

    expect(response.status).toBe(204);
  });

  it('does not affect another number', async () => {
    const instance = await startExtraInstance(server, { rateLimits });
    await postCodeRequest(instance, phone);

    const response = await postCodeRequest(instance);

    expect(response.status).toBe(204);
  });
});

describe('limit per address', () => {
  const rateLimits = { codesPerPhone: 100, codesPerAddress: 1 };

  it('holds for an hour across numbers', async () => {
    const instance = await startExtraInstance(server, { rateLimits });
    await postCodeRequest(instance);

    const response = await postCodeRequest(instance);

    expect(describeError(response)).toBe('429 rate_limited');
    expect(response.get('Retry-After')).toBe('3600');
  });

  it.each([
    {
      behaviour: 'ignores X-Forwarded-For without a trusted proxy',
      trustedProxyCount: 0,
      expectedStatus: 429,
    },
    { behaviour: 'counts each client behind a trusted proxy', trustedProxyCount: 1, expectedStatus: 204 },
  ])('$behaviour', async ({ trustedProxyCount, expectedStatus }) => {
    const instance = await startExtraInstance(server, { rateLimits, trustedProxyCount });
    await postCodeRequest(instance).set('X-Forwarded-For', '192.0.2.1');

    const response = await postCodeRequest(instance).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(expectedStatus);
  });
});
