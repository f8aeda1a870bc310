import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { listServerHorseNames, saveHorseOnDevice, savePortraitOnDevice } from '@/test/accountRecords';
import { buildHorse } from '@/test/builders';
import { fillField, flushUpdates, openTab, pressButton, renderApp } from '@/test/renderApp';

import { IN_MEMORY_CODE, IN_MEMORY_REFERRAL_CODE } from '../../../dev/inMemoryApi/server';

type RenderedDevice = Awaited<ReturnType<typeof renderApp>>;

async function openSettings(prepareDevice?: (device: RenderedDevice) => unknown) {
  const device = await renderApp();
  await act(async () => prepareDevice?.(device));
  await openTab('Settings');
  return device;
}

function savePortraitOffline(device: RenderedDevice) {
  device.services.network.setConnected(false);
  return savePortraitOnDevice(device);
}

function saveRejectedHorse(device: RenderedDevice, horse = buildHorse()) {
  device.serverAccount.syncStore.rejectedRecordIds.add(horse.id);
  return saveHorseOnDevice(device, horse);
}

describe('Settings', () => {
  it('shows the edited account details', async () => {
    await openSettings();
    await pressButton(/Test Yard/);

    await fillField('Keeper number', 'BE-88 2041');
    await pressButton('Save details');

    expect(screen.getByText('Keeper number BE-88 2041')).toBeOnTheScreen();
  });

  it('counts pending changes and photos', async () => {
    await openSettings(savePortraitOffline);

    expect(screen.getByText('1 pending change')).toBeOnTheScreen();
    expect(screen.getByText('1 pending photo')).toBeOnTheScreen();
  });

  it('skips the retry delay of changes and photos on Sync now', async () => {
    const { server } = await openSettings((device) => {
      device.server.isReachable = false;
      return savePortraitOnDevice(device);
    });
    server.isReachable = true;

    await pressButton('Sync now');

    expect(screen.getByText('0 pending changes')).toBeOnTheScreen();
    expect(screen.queryByText(/pending photo/)).toBeNull();
  });
});

describe('rejected changes', () => {
  it('lists a change until its record is corrected', async () => {
    const { serverAccount } = await openSettings();
    serverAccount.syncStore.rejectedRecordIds.add(serverAccount.userId);
    await pressButton(/Test Yard/);
    await pressButton('Save details');
    await pressButton(/1 rejected change/);
    serverAccount.syncStore.rejectedRecordIds.clear();

    await pressButton('Open and fix');
    await fillField('Name', 'Les Tilleuls');
    await pressButton('Save details');

    expect(screen.getByText('Nothing to fix')).toBeOnTheScreen();
  });

  it('sends a change again as it is', async () => {
    const { serverAccount } = await openSettings(saveRejectedHorse);
    await pressButton(/1 rejected change/);
    serverAccount.syncStore.rejectedRecordIds.clear();

    await pressButton('Send again');

    expect(listServerHorseNames(serverAccount)).toEqual(['Éclair']);
  });

  it('restores and opens a record whose deletion was rejected', async () => {
    await openSettings((device) => saveRejectedHorse(device, buildHorse({ deleted: true })));
    await pressButton(/1 rejected change/);

    await pressButton('Restore and fix');

    expect(screen.getByRole('heading', { name: 'Éclair' })).toBeOnTheScreen();
  });
});

describe('sign out', () => {
  it.each([
    ['1 change and 1 photo', savePortraitOffline],
    ['1 change', saveRejectedHorse],
  ])('warns that %s would be lost', async (expectedLoss, prepareDevice) => {
    await openSettings(prepareDevice);

    await pressButton('Sign out');

    expect(screen.getByText(new RegExp(`${expectedLoss} saved only on this phone`))).toBeOnTheScreen();
  });

  it.each([
    ['Stay signed in', 'signedIn'],
    ['Discard and sign out', 'signedOut'],
  ])('leaves the session, after "%s", as %s', async (buttonName, expectedStatus) => {
    const { sessionManager } = await openSettings(savePortraitOffline);
    await pressButton('Sign out');

    await pressButton(buttonName);

    expect(sessionManager.getState().status).toBe(expectedStatus);
  });
});

describe('Referral', () => {
  async function activateReferral(prepareDevice?: (device: RenderedDevice) => unknown) {
    const device = await openSettings(prepareDevice);
    await pressButton('Referral');
    await pressButton('Activate');
    await fillField('6-digit code', IN_MEMORY_CODE);
    return device;
  }

  it('shares the code once it is active', async () => {
    const { services } = await activateReferral();

    await pressButton('Share code');

    expect(services.sharing.sharedTexts).toEqual([expect.stringContaining(IN_MEMORY_REFERRAL_CODE)]);
  });

  it('shows a new sign-up as it arrives', async () => {
    const { serverAccount, services } = await activateReferral();

    serverAccount.updateReferral({ referredCount: 1 });
    services.push.emitMessage();
    await flushUpdates();

    expect(screen.getByText('1 account')).toBeOnTheScreen();
  });

  it('explains that the number is tied to another referral', async () => {
    await activateReferral(({ server }) =>
      server.routeErrors.set('activateReferral', new ApiError('referral_phone_in_use', 409)),
    );

    expect(screen.getByText('This number is already tied to another active referral.')).toBeOnTheScreen();
  });

  it('shows the last known state offline, and says that activation needs a connection', async () => {
    await openSettings(({ services }) => services.network.setConnected(false));

    await pressButton('Referral');

    expect(screen.getByText(IN_MEMORY_REFERRAL_CODE)).toBeOnTheScreen();
    expect(screen.getByText('Activation needs a connection')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function enterDeletionCode() {
    const device = await openSettings();
    await pressButton('Delete account');
    await pressButton('Send code');
    await fillField('6-digit code', IN_MEMORY_CODE);
    return device;
  }

  it('offers the Register for an export first', async () => {
    await openSettings();
    await pressButton('Delete account');

    await pressButton('Export the register');

    expect(screen.getByRole('heading', { name: 'Register' })).toBeOnTheScreen();
  });

  it('deletes nothing when the code is only filled in', async () => {
    const { server } = await enterDeletionCode();

    expect(server.requestLog).not.toContain('deleteAccount');
  });

  it('confirms the deletion on Welcome', async () => {
    await enterDeletionCode();

    await pressButton('Delete my account');

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });
});
