import { describe, expect, it, vi } from 'vitest';

import { describeError } from '../../../test/apiClient.js';
import { advanceClock } from '../../../test/clock.js';
import { startTestServer } from '../../../test/testServer.js';
import { generatePhone, getWrongCode, requestCode, signInUser } from '../../../test/testUser.js';
import { sessions, verificationCodes } from '../../db/tables/accounts.js';

const server = await startTestServer();

function verifyCode(phone: string, code: string) {
  return server.api.post('/auth/verify').send({ phone, code });
}

async function createPendingSignIn({ wrongAttemptCount = 0 } = {}) {
  const phone = generatePhone();
  const code = await requestCode(server, phone);
  for (let attempt = 0; attempt < wrongAttemptCount; attempt += 1) {
    await verifyCode(phone, getWrongCode(code));
  }
  return { phone, code };
}

describe('POST /auth/code', () => {
  it.each(['+32470112233', '+33612345678', '+14155552671', '+819012345678'])(
    'sends a 6-digit code to %s',
    async (phone) => {
      await server.api.post('/auth/code').send({ phone });

      expect(server.smsGateway.listMessages(phone)).toMatchObject([
        { text: expect.stringMatching(/^\d{6} /) },
      ]);
    },
  );

  it.each([' +32 470/99.88.77 ', '+32 (0)470 99 88 77', '0032470998877', '\u202A+32\u202F470 998877\u202C'])(
    'reads "%s" as its E.164 form',
    async (phone) => {
      await server.api.post('/auth/code').send({ phone }).expect(204);

      expect(server.smsGateway.listMessages().at(-1)?.to).toBe('+32470998877');
    },
  );

  it.each([
    ['a number without a country code', '0470123456'],
    ['an unassigned range', '+32400123456'],
    ['a landline', '+3225551212'],
    ['empty text', ''],
  ])('rejects %s', async (_label, phone) => {
    const response = await server.api.post('/auth/code').send({ phone });

    expect(describeError(response)).toBe('400 invalid_phone');
  });

  it.each(['referral', 'account_deletion'])('requires a token for the purpose %s', async (purpose) => {
    const response = await server.api.post('/auth/code').send({ phone: generatePhone(), purpose });

    expect(describeError(response)).toBe('401 unauthorized');
  });

  it('reports a failing SMS gateway', async () => {
    vi.spyOn(server.smsGateway, 'sendMessage').mockRejectedValue(new Error('Gateway timeout'));

    const response = await server.api.post('/auth/code').send({ phone: generatePhone() });

    expect(describeError(response)).toBe('502 sms_unavailable');
  });

  it('keeps the previous code when the SMS gateway fails', async () => {
    const { phone, code } = await createPendingSignIn();
    vi.spyOn(server.smsGateway, 'sendMessage').mockRejectedValue(new Error('Gateway timeout'));

    await server.api.post('/auth/code').send({ phone });

    expect((await verifyCode(phone, code)).status).toBe(200);
  });

  it('deletes the expired codes of other numbers', async () => {
    await createPendingSignIn();
    advanceClock({ minutes: 5 });

    const { phone } = await createPendingSignIn();

    expect(await server.database.select().from(verificationCodes)).toMatchObject([{ phone }]);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account for a new number', async () => {
    const { phone, code } = await createPendingSignIn();

    const response = await verifyCode(phone, code);

    expect(response.body).toMatchObject({ isNew: true, user: { phone } });
  });

  it('returns the existing account for a known number', async () => {
    const firstSession = await signInUser(server);

    const secondSession = await signInUser(server, firstSession.phone);

    expect(secondSession).toMatchObject({ isNew: false, id: firstSession.id });
  });

  it('ignores spaces in a pasted code', async () => {
    const { phone, code } = await createPendingSignIn();

    const response = await verifyCode(phone, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('rejects a wrong code', async () => {
    const { phone, code } = await createPendingSignIn();

    const response = await verifyCode(phone, getWrongCode(code));

    expect(describeError(response)).toBe('400 wrong_code');
  });

  it('accepts a code after 4 minutes', async () => {
    const { phone, code } = await createPendingSignIn();
    advanceClock({ minutes: 4 });

    const response = await verifyCode(phone, code);

    expect(response.status).toBe(200);
  });

  it('rejects a code after 5 minutes', async () => {
    const { phone, code } = await createPendingSignIn();
    advanceClock({ minutes: 5 });

    const response = await verifyCode(phone, code);

    expect(describeError(response)).toBe('400 code_expired');
  });

  it('accepts a code once, also from parallel requests', async () => {
    const { phone, code } = await createPendingSignIn();

    const responses = await Promise.all([verifyCode(phone, code), verifyCode(phone, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('rejects a code that was sent for another purpose', async () => {
    const user = await signInUser(server);
    const code = await requestCode(server, user.phone, 'referral', user.api);

    const response = await verifyCode(user.phone, code);

    expect(describeError(response)).toBe('400 code_expired');
  });

  it('does not store the token', async () => {
    const user = await signInUser(server);

    const storedSessions = JSON.stringify(await server.database.select().from(sessions));

    expect(storedSessions).toContain(user.id);
    expect(storedSessions).not.toContain(user.token);
  });
});

describe('attempt limit', () => {
  it('accepts the right code after 4 wrong ones', async () => {
    const { phone, code } = await createPendingSignIn({ wrongAttemptCount: 4 });

    const response = await verifyCode(phone, code);

    expect(response.status).toBe(200);
  });

  it('locks the number for 10 minutes on the fifth wrong code', async () => {
    const { phone, code } = await createPendingSignIn({ wrongAttemptCount: 4 });
    vi.setSystemTime(Date.now());

    const response = await verifyCode(phone, getWrongCode(code));

    expect(describeError(response)).toBe('429 too_many_attempts');
    expect(response.get('Retry-After')).toBe('600');
  });

  it('rejects the right code while the number is locked', async () => {
    const { phone, code } = await createPendingSignIn({ wrongAttemptCount: 5 });

    const response = await verifyCode(phone, code);

    expect(describeError(response)).toBe('429 too_many_attempts');
  });

  it('sends no new code while the number is locked', async () => {
    const { phone } = await createPendingSignIn({ wrongAttemptCount: 5 });
    advanceClock({ minutes: 9 });

    const response = await server.api.post('/auth/code').send({ phone });

    expect(describeError(response)).toBe('429 too_many_attempts');
  });

  it('keeps the count when a new code is sent', async () => {
    const { phone } = await createPendingSignIn({ wrongAttemptCount: 4 });
    const newCode = await requestCode(server, phone);

    const response = await verifyCode(phone, getWrongCode(newCode));

    expect(describeError(response)).toBe('429 too_many_attempts');
  });

  it('resets the count after a sign-in', async () => {
    const { phone, code } = await createPendingSignIn({ wrongAttemptCount: 4 });
    await verifyCode(phone, code);
    const newCode = await requestCode(server, phone);

    const response = await verifyCode(phone, getWrongCode(newCode));

    expect(describeError(response)).toBe('400 wrong_code');
  });

  it('unlocks the number after 10 minutes', async () => {
    const { phone } = await createPendingSignIn({ wrongAttemptCount: 5 });
    advanceClock({ minutes: 10 });

    const response = await verifyCode(phone, await requestCode(server, phone));

    expect(response.status).toBe(200);
  });

  it('counts each of 50 parallel attempts', async () => {
    const { phone, code } = await createPendingSignIn();

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => verifyCode(phone, getWrongCode(code))),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(46);
  });
});

describe('POST /auth/sign-out', () => {
  it('leaves the other sessions of the account valid', async () => {
    const deviceA = await signInUser(server);
    const deviceB = await signInUser(server, deviceA.phone);

    await deviceA.api.post('/auth/sign-out').expect(204);

    expect((await deviceB.api.get('/sync/pull')).status).toBe(200);
  });
});
