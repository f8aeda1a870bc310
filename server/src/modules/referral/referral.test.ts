import { describe, expect, it, vi } from 'vitest';

import { describeError } from '../../../test/apiClient.js';
import { advanceClock } from '../../../test/clock.js';
import { startTestServer } from '../../../test/testServer.js';
import {
  activateReferral,
  getWrongCode,
  pullPage,
  pullRecords,
  requestCode,
  signInUser,
  type TestUser,
} from '../../../test/testUser.js';
import { RECORD_SCHEMAS } from '../sync/recordSchemas.js';
import * as referralCode from './referralCode.js';

const server = await startTestServer();

async function pullReferral(user: TestUser) {
  const [referral] = await pullRecords(user, 'referral');
  return RECORD_SCHEMAS.referral.parse(referral);
}

async function createReferrer() {
  const referrer = await signInUser(server);
  const response = await activateReferral(referrer);
  return { referrer, code: String(response.body.code) };
}

function redeemCode(user: TestUser, code: string) {
  return user.api.post('/referral/redeem').send({ code });
}

describe('sign-up', () => {
  it('creates an inactive referral with a code free of look-alike characters', async () => {
    const user = await signInUser(server);

    const referral = await pullReferral(user);

    expect(referral).toMatchObject({ id: user.id, active: false, activatedAt: null, referredCount: 0 });
    expect(referral.code).toMatch(/^[^0O1IL]{8}$/);
  });

  it('generates another code when the first is taken', async () => {
    const { code } = await createReferrer();
    vi.spyOn(referralCode, 'generateReferralCode').mockReturnValueOnce(code).mockReturnValueOnce('K7MP4TXA');

    const user = await signInUser(server);

    expect(await pullReferral(user)).toMatchObject({ code: 'K7MP4TXA' });
  });
});

describe('activation', () => {
  it('returns the active referral with its existing code', async () => {
    const user = await signInUser(server);
    const { code } = await pullReferral(user);

    const response = await activateReferral(user);

    expect(response.body).toMatchObject({ code, active: true, activatedAt: expect.any(String) });
  });

  it('reaches other devices in their next pull', async () => {
    const user = await signInUser(server);
    const { cursor } = await pullPage(user);

    const response = await activateReferral(user);

    expect((await pullPage(user, cursor)).records).toEqual([{ entity: 'referral', record: response.body }]);
  });

  it('raises updatedAt after the clock was set back', async () => {
    advanceClock({ minutes: 60 });
    const user = await signInUser(server);
    const { updatedAt } = await pullReferral(user);
    vi.useRealTimers();

    const response = await activateReferral(user);

    expect(Date.parse(response.body.updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
  });

  it('keeps the first activation time when repeated', async () => {
    const { referrer } = await createReferrer();
    const { activatedAt } = await pullReferral(referrer);

    const response = await activateReferral(referrer);

    expect(response.body).toMatchObject({ activatedAt });
  });

  it('leaves the referral inactive after a wrong code', async () => {
    const user = await signInUser(server);
    const code = getWrongCode(await requestCode(server, user.phone, 'referral', user.api));

    await user.api.post('/auth/verify').send({ phone: user.phone, code, purpose: 'referral' }).expect(400);

    expect(await pullReferral(user)).toMatchObject({ active: false });
  });

  it('requires the token', async () => {
    const user = await signInUser(server);
    const code = await requestCode(server, user.phone, 'referral', user.api);

    const response = await server.api
      .post('/auth/verify')
      .send({ phone: user.phone, code, purpose: 'referral' });

    expect(describeError(response)).toBe('401 unauthorized');
  });

  it('rejects a number that is tied to another active referral', async () => {
    const { referrer } = await createReferrer();
    const user = await signInUser(server);

    const response = await activateReferral(user, referrer.phone);

    expect(describeError(response)).toBe('409 referral_phone_in_use');
  });
});

describe('POST /referral/redeem', () => {
  it('counts each account that redeems the code', async () => {
    const { referrer, code } = await createReferrer();
    const users = [await signInUser(server), await signInUser(server), await signInUser(server)];

    await Promise.all(users.map((user) => redeemCode(user, code)));

    expect(await pullReferral(referrer)).toMatchObject({ referredCount: 3 });
  });

  it('ignores case and spaces', async () => {
    const { code } = await createReferrer();
    const typedCode = ` ${code.slice(0, 4)} ${code.slice(4)}\u00A0`.toLowerCase();

    const response = await redeemCode(await signInUser(server), typedCode);

    expect(response.status).toBe(204);
  });

  it('counts an account once when it repeats the request', async () => {
    const { referrer, code } = await createReferrer();
    const user = await signInUser(server);

    await Promise.all([redeemCode(user, code).expect(204), redeemCode(user, code).expect(204)]);

    expect(await pullReferral(referrer)).toMatchObject({ referredCount: 1 });
  });

  it('lets two accounts redeem each other’s codes in parallel', async () => {
    const first = await createReferrer();
    const second = await createReferrer();

    const responses = await Promise.all([
      redeemCode(first.referrer, second.code),
      redeemCode(second.referrer, first.code),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('rejects a second code', async () => {
    const user = await signInUser(server);
    await redeemCode(user, (await createReferrer()).code);

    const response = await redeemCode(user, (await createReferrer()).code);

    expect(describeError(response)).toBe('409 referral_already_redeemed');
  });

  it('rejects the account’s own code', async () => {
    const { referrer, code } = await createReferrer();

    const response = await redeemCode(referrer, code);

    expect(describeError(response)).toBe('400 referral_own_code');
  });

  it('rejects an inactive code', async () => {
    const { code } = await pullReferral(await signInUser(server));

    const response = await redeemCode(await signInUser(server), code);

    expect(describeError(response)).toBe('400 referral_code_invalid');
  });

  it('rejects an unknown code', async () => {
    const response = await redeemCode(await signInUser(server), '%');

    expect(describeError(response)).toBe('400 referral_code_invalid');
  });
});
