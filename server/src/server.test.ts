import express from 'express';
import { expect, it, vi } from 'vitest';

import { openSocket } from '../test/pushSocket.js';
import { startTestServer } from '../test/testServer.js';
import { createLogger } from './logger.js';
import { CLOSE_TIMEOUT_MS } from './modules/push/pushServer.js';
import { startServer } from './server.js';

const server = await startTestServer();

it('stops when a push socket does not answer the close frame', async () => {
  const options = { database: server.database, logger: createLogger('silent'), port: 0, host: '127.0.0.1' };
  const { port, stopServer } = await startServer(express(), options);
  const { socket } = await openSocket({ ...server, url: `http://127.0.0.1:${port}` });
  socket.pause();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  const completion = stopServer();
  vi.advanceTimersByTime(CLOSE_TIMEOUT_MS);

  await expect(completion).resolves.toBeUndefined();
});
