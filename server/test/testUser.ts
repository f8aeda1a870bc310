import type { SignInResponse } from '../src/modules/auth/schemas.js';
import type { Entity } from '../src/modules/sync/recordSchemas.js';
import type { PullResponse, PushResponse } from '../src/modules/sync/schemas.js';
import { createApiClient } from './apiClient.js';
import { buildJpeg } from './builders.js';
import type { TestServer } from './testServer.js';

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+32471${String(phoneCount).padStart(6, '0')}`;
}

/** Requests a code and reads it from the SMS. */
export async function requestCode(server: TestServer, phone: string, purpose = 'sign_in', api = server.api) {
  await api.post('/auth/code').send({ phone, purpose }).expect(204);
  return String(server.smsGateway.listMessages(phone).at(-1)?.text.slice(0, 6));
}

export function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

/** Creates an account, or another session when `phone` already has one. */
export async function signInUser(server: TestServer, phone = generatePhone()) {
  const code = await requestCode(server, phone);
  const response = await server.api.post('/auth/verify').send({ phone, code }).expect(200);
  const { token, user, isNew, epoch } = response.body as SignInResponse;
  return { id: user.id, phone, token, isNew, epoch, server, api: createApiClient(server.url, token) };
}

export async function pushChanges(user: TestUser, changes: unknown[]) {
  const response = await user.api.post('/sync/push').send({ changes }).expect(200);
  return (response.body as PushResponse).results;
}

export async function pullPage(user: TestUser, since?: string) {
  const response = await user.api.get('/sync/pull').query({ since }).expect(200);
  return response.body as PullResponse;
}

export async function pullRecords(user: TestUser, entity: Entity) {
  const { records } = await pullPage(user);
  return records.filter((pulled) => pulled.entity === entity).map(({ record }) => record);
}

export function uploadImage(user: TestUser, key: string, image = buildJpeg()) {
  return user.api.put(`/media/${key}`).type('image/jpeg').send(image);
}

export async function activateReferral(user: TestUser, phone = user.phone) {
  const code = await requestCode(user.server, phone, 'referral', user.api);
  return user.api.post('/auth/verify').send({ phone, code, purpose: 'referral' });
}

export async function deleteAccount(user: TestUser) {
  const code = await requestCode(user.server, user.phone, 'account_deletion', user.api);
  return user.api.post('/account/delete').send({ code });
}
