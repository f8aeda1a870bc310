import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { describeError } from '../../../test/apiClient.js';
import { buildJpeg } from '../../../test/builders.js';
import { listMediaPaths, startTestServer } from '../../../test/testServer.js';
import { signInUser, uploadImage } from '../../../test/testUser.js';
import { MAX_IMAGE_BYTES } from './schemas.js';

const server = await startTestServer();
const key = randomUUID();

it('returns the bytes of an uploaded image of the maximum size', async () => {
  const user = await signInUser(server);
  const image = buildJpeg(MAX_IMAGE_BYTES);
  await uploadImage(user, key, image);

  const response = await user.api.get(`/media/${key}`);

  expect(image.equals(response.body)).toBe(true);
});

it('answers an upload with its key in lower case', async () => {
  const user = await signInUser(server);

  const response = await uploadImage(user, key.toUpperCase());

  expect(response.body).toEqual({ remoteKey: key });
});

it('keeps one whole image after parallel uploads to one key', async () => {
  const user = await signInUser(server);
  const images = [buildJpeg(2_000_000), buildJpeg(1_500_000), buildJpeg(1_000_000)];

  await Promise.all(images.map((image) => uploadImage(user, key, image).expect(200)));

  const { body } = await user.api.get(`/media/${key}`);
  expect(images.some((image) => image.equals(body))).toBe(true);
  expect(await listMediaPaths(server, user.id)).toEqual([user.id, `${user.id}/${key}.jpg`]);
});

it('answers 404 for a key that was not uploaded', async () => {
  const user = await signInUser(server);

  const response = await user.api.get(`/media/${key}`);

  expect(describeError(response)).toBe('404 not_found');
});

it.each([
  ['an oversized body', key, buildJpeg(MAX_IMAGE_BYTES + 1), '413 payload_too_large'],
  ['a body that is not a JPEG', key, Buffer.from('GIF89a'), '415 invalid_image'],
  ['an empty body', key, Buffer.alloc(0), '415 invalid_image'],
  ['a key that is not a UUID', 'page-1', buildJpeg(), '400 invalid_request'],
  ['a key with a path separator', `..%2F${key}`, buildJpeg(), '400 invalid_request'],
  ['a key with broken percent-encoding', '%E0%A4%A', buildJpeg(), '400 invalid_request'],
])('stores nothing for %s', async (_label, uploadKey, body, expectedError) => {
  const user = await signInUser(server);

  const response = await uploadImage(user, uploadKey, body);

  expect(describeError(response)).toBe(expectedError);
  expect(await listMediaPaths(server, user.id)).toEqual([]);
});

it('rejects another Content-Type', async () => {
  const user = await signInUser(server);

  const response = await user.api.put(`/media/${key}`).type('image/png').send(buildJpeg());

  expect(describeError(response)).toBe('415 invalid_image');
});
