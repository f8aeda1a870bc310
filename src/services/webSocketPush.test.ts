import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ApiError } from '@/api/apiError';
import { createFakeDeviceServices } from '@/test/fakes/deviceServices';

import { createWebSocketPush } from './webSocketPush';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen = () => {};
  onmessage = () => {};
  onclose = () => {};
  readonly send = vi.fn();
  readonly close = vi.fn(() => this.onclose());

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function createPush(device = createFakeDeviceServices()) {
  const registerDevice = vi.fn().mockResolvedValue(undefined);
  const handleMessage = vi.fn();
  const push = createWebSocketPush({
    ...device,
    api: { authorize: () => ({ registerDevice }) },
    apiUrl: 'https://api.example.test/',
    platform: 'ios',
  });
  push.onMessage(handleMessage);
  return { device, push, registerDevice, handleMessage };
}

function flushPromises() {
  return vi.advanceTimersByTimeAsync(0);
}

async function createConnectedPush(device = createFakeDeviceServices()) {
  const context = createPush(device);
  context.push.register('session-token');
  await flushPromises();
  const socket = sockets.at(-1)!;
  socket.onopen();
  return { ...context, socket };
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe('connecting', () => {
  it('derives the socket address from the API address', async () => {
    const { socket } = await createConnectedPush();

    expect(socket.url).toBe('wss://api.example.test/push');
  });

  it('authenticates the socket with the push token that it registered', async () => {
    const { device, registerDevice, socket } = await createConnectedPush();

    const pushToken = device.secureStorage.items.get('pushToken');
    expect(registerDevice).toHaveBeenCalledWith({ pushToken, platform: 'ios' });
    expect(socket.send).toHaveBeenCalledWith(JSON.stringify({ token: 'session-token', pushToken }));
  });

  it('keeps the push token across restarts', async () => {
    const firstLaunch = await createConnectedPush();

    const secondLaunch = await createConnectedPush(firstLaunch.device);

    expect(secondLaunch.registerDevice.mock.calls).toEqual(firstLaunch.registerDevice.mock.calls);
  });

  it('emits connected, then records_changed for a server message', async () => {
    const { socket, handleMessage } = await createConnectedPush();

    socket.onmessage();

    expect(handleMessage.mock.calls).toEqual([[{ type: 'connected' }], [{ type: 'records_changed' }]]);
  });

  it('opens one socket when attempts overlap', async () => {
    const { device, push } = createPush();

    push.register('session-token');
    device.appState.emitForeground();
    await flushPromises();

    expect(sockets).toHaveLength(1);
  });
});

describe('reconnecting', () => {
  it('doubles the retry delay up to one minute', async () => {
    const { push, registerDevice } = createPush();
    const attemptSeconds: number[] = [];
    vi.setSystemTime(0);
    registerDevice.mockImplementation(async () => {
      attemptSeconds.push(Date.now() / 1000);
      throw new ApiError('unreachable');
    });

    push.register('session-token');
    await vi.advanceTimersByTimeAsync(183_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it.each([
    { connectionMs: 100, expectedSocketCount: 2 },
    { connectionMs: 30_000, expectedSocketCount: 3 },
  ])('resets the delay only after a stable connection ($connectionMs ms)', async (testCase) => {
    const { socket } = await createConnectedPush();
    socket.onclose();
    await vi.advanceTimersByTimeAsync(1000 + testCase.connectionMs);

    sockets[1]?.onclose();
    await vi.advanceTimersByTimeAsync(1000);

    expect(sockets).toHaveLength(testCase.expectedSocketCount);
  });

  it('makes no attempt while offline', async () => {
    const { device, push, registerDevice } = createPush();
    device.network.setConnected(false);

    push.register('session-token');
    await vi.runAllTimersAsync();

    expect(registerDevice).not.toHaveBeenCalled();
  });

  it('reconnects without delay when the network returns', async () => {
    const { device } = await createConnectedPush();
    device.network.setConnected(false);

    device.network.setConnected(true);
    await flushPromises();

    expect(sockets).toHaveLength(2);
  });

  it('replaces the socket on foreground', async () => {
    const { device, socket } = await createConnectedPush();

    device.appState.emitForeground();
    await vi.runAllTimersAsync();

    expect(socket.close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  it('stops retrying when the session token is revoked', async () => {
    const { push, registerDevice } = createPush();
    registerDevice.mockRejectedValue(new ApiError('unauthorized', 401));

    push.register('session-token');
    await vi.runAllTimersAsync();

    expect(registerDevice).toHaveBeenCalledOnce();
  });
});

describe('unregister', () => {
  it('closes the socket and does not reconnect', async () => {
    const { device, push, socket } = await createConnectedPush();

    push.unregister();
    device.appState.emitForeground();
    await vi.runAllTimersAsync();

    expect(socket.close).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);
  });

  it('closes a connecting socket without sending the token', async () => {
    const { push } = createPush();
    push.register('session-token');
    await flushPromises();

    push.unregister();
    sockets[0]?.onopen();

    expect(sockets[0]?.close).toHaveBeenCalled();
    expect(sockets[0]?.send).not.toHaveBeenCalled();
  });
});
