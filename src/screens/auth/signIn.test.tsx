import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { getProfile, saveProfile } from '@/storage/repositories/profile';
import { saveHorseOnDevice } from '@/test/accountRecords';
import { buildHorse } from '@/test/builders';
import { fillField, flushUpdates, pressButton, renderApp, renderDevice } from '@/test/renderApp';
import {
  closeTestDevice,
  createTestDevice,
  relaunchTestDevice,
  signInTestDevice,
  TEST_PHONE,
} from '@/test/testAccount';

import { IN_MEMORY_CODE } from '../../../dev/inMemoryApi/server';

async function requestCode(device = createTestDevice()) {
  await renderDevice(device);
  await fillField('Phone number', '06 12 34 56 78');
  await pressButton('Send code');
  return device;
}

describe('Welcome', () => {
  it('sends the code to a national number in the chosen country', async () => {
    await renderDevice(createTestDevice());
    await pressButton('Country: FR +33');
    await fillField('Search countries', 'belg');
    await pressButton(/Belgium/, 'radio');

    await fillField('Phone number', '0470 12 34 56');
    await pressButton('Send code');

    expect(screen.getByText('+32 470 12 34 56')).toBeOnTheScreen();
  });

  it('switches the country for a pasted international number', async () => {
    await renderDevice(createTestDevice());

    await fillField('Phone number', '+32 470/12.34.56');

    expect(screen.getByRole('button', { name: 'Country: BE +32' })).toBeOnTheScreen();
  });

  it.each([
    ['Sign-in needs a connection', new ApiError('unreachable')],
    ['Too many codes requested. Wait 15 minutes, then try again.', new ApiError('rate_limited', 429, 841)],
    ['We couldn’t send the text message. Try again in a few minutes.', new ApiError('sms_unavailable', 502)],
  ])('shows "%s"', async (expectedMessage, error) => {
    const device = createTestDevice();
    device.server.routeErrors.set('requestSignInCode', error);

    await requestCode(device);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  async function renderExpiredSession() {
    const device = await renderApp();
    device.serverAccount.tokens.clear();
    await act(() => device.account.sync.syncNow());
    await flushUpdates();
    return device;
  }

  it('is explained, with its number filled in', async () => {
    await renderExpiredSession();

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('6 12 34 56 78');
  });

  it('can be removed from the device after a confirmation', async () => {
    const { services } = await renderExpiredSession();

    await pressButton('Remove my data from this phone');
    await pressButton('Remove data');

    expect(services.databases.listNames()).toEqual([]);
  });
});

describe('code entry', () => {
  it.each([
    ['Wrong code. Check the text message and try again.', new ApiError('wrong_code', 400)],
    ['Code expired. Ask for a new one.', new ApiError('code_expired', 400)],
    ['Too many tries. Wait 10 minutes, then try again.', new ApiError('too_many_attempts', 429, 600)],
  ])('shows "%s" and clears the code', async (expectedMessage, error) => {
    const { server } = await requestCode();
    server.routeErrors.set('signIn', error);

    await fillField('6-digit code', '111111');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('submits the same code again after a lost connection', async () => {
    const { server } = await requestCode();
    server.isReachable = false;
    await fillField('6-digit code', IN_MEMORY_CODE);
    server.isReachable = true;

    await pressButton('Continue');

    expect(screen.getByText('Set up your profile')).toBeOnTheScreen();
  });

  it('resends the code once every 30 seconds', async () => {
    const { server } = await requestCode();
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton('Resend code');

    expect(server.requestLog).toEqual(['requestSignInCode', 'requestSignInCode']);
    expect(screen.getByText('Resend in 30 s')).toBeOnTheScreen();
  });

  it('returns to the typed number on Change number', async () => {
    await requestCode();

    await pressButton('Change number');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('06 12 34 56 78');
  });
});

describe('Profile setup', () => {
  async function renderProfileSetup() {
    const device = await signInTestDevice();
    await renderDevice(device);
    await fillField('Name', 'Les Tilleuls');
    return device;
  }

  it('saves the profile with the number’s country, then opens Places', async () => {
    const { database } = await renderProfileSetup();

    await pressButton('Continue');

    expect(await database.read(getProfile)).toMatchObject({ displayName: 'Les Tilleuls', country: 'FR' });
    expect(screen.getByText('Add your first holding place')).toBeOnTheScreen();
  });

  it('opens again after quitting', async () => {
    const device = await signInTestDevice();

    await renderDevice(await relaunchTestDevice(device));

    expect(screen.getByText('Set up your profile')).toBeOnTheScreen();
  });

  it('shows an unknown referral code as a field error and saves nothing', async () => {
    const { database, server } = await renderProfileSetup();
    server.routeErrors.set('redeemReferralCode', new ApiError('referral_code_invalid', 400));
    await fillField('Referral code', 'k7mh 4txa');

    await pressButton('Continue');

    expect(screen.getByHintText('That referral code is unknown or not active yet.')).toHaveDisplayValue(
      'k7mh 4txa',
    );
    expect(await database.read(getProfile)).toBeNull();
  });
});

describe('first sync', () => {
  async function createSecondDevice() {
    const deviceA = await signInTestDevice();
    await deviceA.database.write((transaction) =>
      saveProfile(transaction, { displayName: 'Les Tilleuls', keeperNumber: null, country: 'FR' }),
    );
    await saveHorseOnDevice(deviceA, { name: 'Bijou' });
    await closeTestDevice(deviceA);
    return createTestDevice(deviceA.server);
  }

  async function renderFailedSync() {
    const device = await requestCode(await createSecondDevice());
    device.server.routeErrors.set('pullRecords', new ApiError('internal_error', 500));
    await fillField('6-digit code', IN_MEMORY_CODE);
    return device;
  }

  it('counts the records until the last page has arrived', async () => {
    const { server } = await requestCode(await createSecondDevice());
    const { syncStore } = server.accountsByPhone.get(TEST_PHONE)!;
    for (let index = 0; index < 1000; index += 1)
      syncStore.putRecord({ entity: 'horse', record: buildHorse() });
    const firstPage = await syncStore.pullRecords(null);
    jest
      .spyOn(syncStore, 'pullRecords')
      .mockResolvedValueOnce(firstPage)
      .mockReturnValue(new Promise(() => undefined));

    await fillField('6-digit code', IN_MEMORY_CODE);

    expect(screen.getByText('1000 records so far')).toBeOnTheScreen();
  });

  it('opens Horses when a retry succeeds', async () => {
    const { server } = await renderFailedSync();
    server.routeErrors.clear();

    await pressButton('Retry');

    expect(screen.getByText('Bijou')).toBeOnTheScreen();
  });

  it('says that it is waiting while offline', async () => {
    const { services } = await renderFailedSync();

    await act(async () => services.network.setConnected(false));

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('can be left by signing out', async () => {
    await renderFailedSync();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });
});
