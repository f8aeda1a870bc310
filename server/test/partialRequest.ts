import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import type { TestUser } from './testUser.js';

interface PartialRequestOptions {
  readonly method: string;
  readonly path: string;
  readonly contentType: string;
  readonly body: Buffer;
}

/** Sends all but the last byte of a request, and resolves when the server has authenticated it. */
export async function sendPartialRequest(
  user: TestUser,
  { method, path, contentType, body }: PartialRequestOptions,
) {
  const headers = {
    Authorization: `Bearer ${user.token}`,
    'Content-Type': contentType,
    'Content-Length': body.length,
  };
  const request = createRequest(`${user.server.url}${path}`, { method, headers });
  request.write(body.subarray(0, -1));
  // The session lookup is the request's only query before its body is complete.
  await once(user.server.database.$client, 'release');

  async function completeRequest() {
    const [response] = await once(request.end(body.subarray(-1)), 'response');
    request.destroy();
    return { status: response.statusCode };
  }

  async function abortRequest() {
    await once(request.destroy(), 'error');
  }

  return { completeRequest, abortRequest };
}
