import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkService } from './network';

jest.mock('expo-network');

function subscribeToNetwork() {
  const network = createNetworkService();
  const listener = jest.fn();
  network.onChange(listener);
  const [emitNativeState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  return { network, listener, emitNativeState };
}

it('counts a network without internet access as connected', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await createNetworkService().isConnected()).toBe(true);
});

it('notifies only when the connection state changes', () => {
  const { listener, emitNativeState } = subscribeToNetwork();

  [true, false, false, true, true].forEach((isConnected) => emitNativeState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports a reconnection after a launch without a connection', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const { network, listener, emitNativeState } = subscribeToNetwork();
  await network.isConnected();

  emitNativeState({ isConnected: true });

  expect(listener).toHaveBeenLastCalledWith(true);
});
