import cors from 'cors';
import express, { type Express } from 'express';

import { type AppDependencies, createApp } from '../src/app.js';
import { createSmsInboxRouter, type FakeSmsGateway } from './fakeSmsGateway.js';

/** Adds the SMS inbox to the production app, and CORS for the browser preview, which is on another port. */
export function createDevApp(
  dependencies: AppDependencies & { readonly smsGateway: FakeSmsGateway },
): Express {
  return express()
    .use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }))
    .use(createSmsInboxRouter(dependencies.smsGateway))
    .use(createApp(dependencies));
}
