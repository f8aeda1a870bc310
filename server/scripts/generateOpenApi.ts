import { writeFile } from 'node:fs/promises';

import { createDocument } from 'zod-openapi';

import { OPENAPI_PATHS } from './openApiPaths.js';

const document = createDocument(
  {
    openapi: '3.1.0',
    info: {
      title: 'Equistre API',
      version: '1.0.0',
      description:
        'Instants are ISO 8601 in UTC with milliseconds. Dates are `YYYY-MM-DD`, with no time zone.',
    },
    security: [{ bearerToken: [] }],
    paths: OPENAPI_PATHS,
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
  },
  {
    override: ({ jsonSchema }) => {
      // openapi-typescript would type a request field that has a default as required.
      delete jsonSchema.default;
      // Zod repeats each format as a long regular expression.
      if (jsonSchema.format) {
        delete jsonSchema.pattern;
      }
    },
  },
);

await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
