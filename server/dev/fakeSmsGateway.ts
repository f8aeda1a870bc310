import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import type { SmsGateway, SmsMessage } from '../src/modules/auth/smsGateway.js';

const MAX_STORED_MESSAGES = 500;

interface SentMessage extends SmsMessage {
  readonly id: string;
  readonly sentAt: string;
}

export interface FakeSmsGateway extends SmsGateway {
  /** Oldest first; for every number when `to` is undefined. */
  listMessages(to?: string): SentMessage[];
}

export function createFakeSmsGateway(onMessage?: (message: SmsMessage) => void): FakeSmsGateway {
  let messages: SentMessage[] = [];
  return {
    sendMessage(message) {
      const sentMessage = { id: randomUUID(), ...message, sentAt: new Date().toISOString() };
      messages = [...messages, sentMessage].slice(-MAX_STORED_MESSAGES);
      onMessage?.(message);
      return Promise.resolve();
    },
    listMessages: (to) => messages.filter((message) => to === undefined || message.to === to),
  };
}

export function createSmsInboxRouter(smsGateway: FakeSmsGateway): Router {
  return Router().get('/dev/sms', ({ query }, response) => {
    // An unescaped `+` in a query string is decoded as a space.
    const to = typeof query.to === 'string' ? query.to.replace(/^ /, '+') : undefined;
    response.set('Cache-Control', 'no-store').json({ messages: smsGateway.listMessages(to) });
  });
}
