import { readFileSync } from 'node:fs';

import { Ajv2020 } from 'ajv/dist/2020.js';
import ajvFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { assert } from 'vitest';

interface Operation {
  readonly security?: unknown[];
  readonly requestBody?: { content: object };
  readonly responses: Record<string, { content?: object }>;
}

type HttpMethod = 'get' | 'post' | 'put';

const document: { paths: Record<string, Record<string, Operation>> } = JSON.parse(
  readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'),
);

const ajv = ajvFormats.default(new Ajv2020({ strict: false })).addSchema(document, 'openapi');

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    method: method as HttpMethod,
    path,
  })),
);

export function assertResponseMatchesOpenApi({ request, status, type, body }: Response) {
  const path = new URL(request.url).pathname.replace(/^\/media\/.+/, '/media/{key}');
  const method = request.method.toLowerCase();
  const label = `${request.method} ${path} ${status}`;

  const operation = OPERATIONS.find((candidate) => candidate.path === path && candidate.method === method);
  const documentedResponse = operation?.responses[status];
  assert(documentedResponse, `${label} is not in openapi.json`);
  assert.equal(type, Object.keys(documentedResponse.content ?? {}).join(), `Content-Type of ${label}`);

  if (type === 'application/json') {
    const segments = ['paths', path, method, 'responses', String(status), 'content', type, 'schema'];
    const pointer = segments.map((segment) => encodeURIComponent(segment.replaceAll('/', '~1'))).join('/');
    assert(ajv.validate(`openapi#/${pointer}`, body), `${label}: ${ajv.errorsText()}`);
  }
}
