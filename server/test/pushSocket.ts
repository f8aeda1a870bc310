import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';

import type { TestServer } from './testServer.js';
import type { TestUser } from './testUser.js';

export async function registerDevice(user: TestUser, pushToken: string = randomUUID()) {
  await user.api.put('/devices').send({ pushToken, platform: 'ios' }).expect(204);
  return pushToken;
}

export async function openSocket(server: TestServer, options?: ClientOptions) {
  const socket = new WebSocket(`${server.url}/push`, options);
  onTestFinished(() => socket.terminate());
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, closeCode };
}

/** Opens an authenticated socket. `messages` collects what follows the message sent on subscription. */
export async function subscribeDevice(user: TestUser, options?: ClientOptions) {
  const pushToken = await registerDevice(user);
  const { socket, closeCode } = await openSocket(user.server, options);
  socket.send(JSON.stringify({ token: user.token, pushToken }));
  await once(socket, 'message');

  const messages: unknown[] = [];
  socket.on('message', (message: Buffer) => messages.push(JSON.parse(message.toString())));
  return { socket, closeCode, messages };
}
