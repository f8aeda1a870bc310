import supertest, { type Response, type Test } from 'supertest';

import { assertResponseMatchesOpenApi } from './openApi.js';

/** Every response of this client is checked against openapi.json. */
export function createApiClient(url: string, token?: string) {
  const client = supertest
    .agent(url)
    .use((request: Test) => void request.expect(assertResponseMatchesOpenApi));
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

/** Returns the status and error code of a response, such as `400 wrong_code`. */
export function describeError({ status, body }: Response) {
  return `${status} ${body.error?.code}`;
}
