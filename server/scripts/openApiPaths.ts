import { z } from 'zod';
import type {
  ZodOpenApiPathsObject,
  ZodOpenApiRequestBodyObject,
  ZodOpenApiResponseObject,
  ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { type ErrorCode, errorResponseSchema, STATUS_BY_ERROR_CODE } from '../src/errors.js';
import {
  accountStatusQuerySchema,
  accountStatusResponseSchema,
  deleteAccountRequestSchema,
} from '../src/modules/account/schemas.js';
import { codeRequestSchema, signInResponseSchema, verifyRequestSchema } from '../src/modules/auth/schemas.js';
import { mediaParamsSchema, uploadResponseSchema } from '../src/modules/media/schemas.js';
import { deviceRequestSchema } from '../src/modules/push/schemas.js';
import { redeemRequestSchema } from '../src/modules/referral/schemas.js';
import { RECORD_SCHEMAS } from '../src/modules/sync/recordSchemas.js';
import {
  changeSchema,
  MAX_CHANGES_PER_PUSH,
  pullQuerySchema,
  pullResponseSchema,
  pushResponseSchema,
} from '../src/modules/sync/schemas.js';

const BODY_ERROR_CODES: readonly ErrorCode[] = ['invalid_request', 'payload_too_large'];
const OPTIONAL_BEARER_TOKEN: Record<string, string[]>[] = [{}, { bearerToken: [] }];
const JPEG_CONTENT = { 'image/jpeg': { schema: z.string().meta({ format: 'binary' }) } };
const retryAfterHeaders = z.object({ 'Retry-After': z.string().meta({ description: 'Seconds to wait.' }) });

function describeBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeResponse(description: string, schema: z.ZodType): ZodOpenApiResponseObject {
  return { description, content: { 'application/json': { schema } } };
}

/** Returns one response per HTTP status, whose description lists its error codes. */
function describeErrors(...routeCodes: ErrorCode[]): ZodOpenApiResponsesObject {
  const codes: ErrorCode[] = [...routeCodes, 'internal_error'];
  const statuses = new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]));
  return Object.fromEntries(
    [...statuses].map((status) => {
      const description = codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', ');
      const headers = status === 429 ? retryAfterHeaders : undefined;
      return [status, { ...describeResponse(description, errorResponseSchema), headers }];
    }),
  );
}

export const OPENAPI_PATHS: ZodOpenApiPathsObject = {
  '/auth/code': {
    post: {
      operationId: 'requestCode',
      summary: 'Send a 6-digit code by SMS',
      description:
        'The code expires after 5 minutes and replaces the previous one of that purpose. `purpose` defaults to ' +
        '`sign_in`; the others need the bearer token, and `account_deletion` needs the number of the account.',
      security: OPTIONAL_BEARER_TOKEN,
      requestBody: describeBody(codeRequestSchema),
      responses: {
        204: { description: 'The code was sent.' },
        ...describeErrors(
          ...BODY_ERROR_CODES,
          'invalid_phone',
          'unauthorized',
          'phone_mismatch',
          'too_many_attempts',
          'rate_limited',
          'sms_unavailable',
        ),
      },
    },
  },
  '/auth/verify': {
    post: {
      operationId: 'verifyCode',
      summary: 'Sign in, or activate the referral',
      description:
        'The fifth wrong code is answered `too_many_attempts` and locks the number for 10 minutes. A code that ' +
        'was already used, or never sent for this purpose, is answered `code_expired`.',
      security: OPTIONAL_BEARER_TOKEN,
      requestBody: describeBody(verifyRequestSchema),
      responses: {
        200: describeResponse(
          'The session for `sign_in`; the activated referral for `referral`.',
          z.union([signInResponseSchema, RECORD_SCHEMAS.referral]),
        ),
        ...describeErrors(
          ...BODY_ERROR_CODES,
          'invalid_phone',
          'wrong_code',
          'code_expired',
          'unauthorized',
          'referral_phone_in_use',
          'too_many_attempts',
        ),
      },
    },
  },
  '/auth/sign-out': {
    post: {
      operationId: 'signOut',
      summary: 'Revoke the token and its device',
      responses: { 204: { description: 'The token is revoked.' }, ...describeErrors('unauthorized') },
    },
  },
  '/sync/push': {
    post: {
      operationId: 'pushChanges',
      summary: 'Apply up to 1,000 changes (5 MB) in order, in one transaction',
      description:
        'The later `updatedAt` wins and a tie goes to the stored copy, so a replay is `superseded`. A change ' +
        'without a valid `id` and `entity` fails the request. Any other invalid change is `rejected` with ' +
        '`invalid_change`, and the others are applied. `recordId` and `updatedAt` must equal those of the ' +
        'payload. The id of `profile` and `notificationPrefs` is the id of the user.',
      requestBody: describeBody(z.object({ changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH) })),
      responses: {
        200: describeResponse('One result per change, in request order.', pushResponseSchema),
        ...describeErrors(...BODY_ERROR_CODES, 'unauthorized'),
      },
    },
  },
  '/sync/pull': {
    get: {
      operationId: 'pullRecords',
      summary: 'List the records written after a cursor, deleted ones included',
      description:
        'After `epoch_changed`, a device re-sends its records and images, then pulls without a cursor.',
      requestParams: { query: pullQuerySchema },
      responses: {
        200: describeResponse('One page of records.', pullResponseSchema),
        ...describeErrors('invalid_request', 'invalid_cursor', 'unauthorized', 'epoch_changed'),
      },
    },
  },
  '/media/{key}': {
    put: {
      operationId: 'uploadImage',
      summary: 'Store a JPEG of up to 10 MB; idempotent',
      requestParams: { path: mediaParamsSchema },
      requestBody: { required: true, content: JPEG_CONTENT },
      responses: {
        200: describeResponse('The image is stored.', uploadResponseSchema),
        ...describeErrors(...BODY_ERROR_CODES, 'unauthorized', 'invalid_image'),
      },
    },
    get: {
      operationId: 'downloadImage',
      summary: 'Read an image of this account',
      requestParams: { path: mediaParamsSchema },
      responses: {
        200: { description: 'The image.', content: JPEG_CONTENT },
        ...describeErrors('invalid_request', 'unauthorized', 'not_found'),
      },
    },
  },
  '/referral/redeem': {
    post: {
      operationId: 'redeemReferralCode',
      summary: 'Count this account as referred by the owner of an active code',
      description: 'Repeating the same code succeeds without counting again.',
      requestBody: describeBody(redeemRequestSchema),
      responses: {
        204: { description: 'The account is counted.' },
        ...describeErrors(
          ...BODY_ERROR_CODES,
          'unauthorized',
          'referral_code_invalid',
          'referral_own_code',
          'referral_already_redeemed',
        ),
      },
    },
  },
  '/devices': {
    put: {
      operationId: 'registerDevice',
      summary: 'Register the device of this session for push',
      requestBody: describeBody(deviceRequestSchema),
      responses: {
        204: { description: 'The device is registered.' },
        ...describeErrors(...BODY_ERROR_CODES, 'unauthorized'),
      },
    },
  },
  '/push': {
    get: {
      operationId: 'openPushSocket',
      summary: 'Open the push WebSocket',
      description:
        'After `PUT /devices`, the client sends `{"token", "pushToken"}` within 10 seconds. The server sends ' +
        '`{"type": "records_changed"}` once the socket is subscribed, then after each write by another session ' +
        'or by the server. It closes with 1008 when the credentials are late, invalid or revoked, and with 1012 ' +
        'when the client should reconnect.',
      security: [],
      responses: { 101: { description: 'Switching to the WebSocket protocol.' } },
    },
  },
  '/account/delete': {
    post: {
      operationId: 'deleteAccount',
      summary: 'Delete the account with its records, images and tokens',
      description: '`code` is a code of purpose `account_deletion`.',
      requestBody: describeBody(deleteAccountRequestSchema),
      responses: {
        204: { description: 'The account is deleted.' },
        ...describeErrors(
          ...BODY_ERROR_CODES,
          'wrong_code',
          'code_expired',
          'unauthorized',
          'too_many_attempts',
        ),
      },
    },
  },
  '/account/status': {
    get: {
      operationId: 'getAccountStatus',
      summary: 'Check whether the account of a user id was deleted',
      description: '`isDeleted` is false for an unknown id, such as one that a restored backup lacks.',
      security: [],
      requestParams: { query: accountStatusQuerySchema },
      responses: {
        200: describeResponse('The status of the account.', accountStatusResponseSchema),
        ...describeErrors('invalid_request'),
      },
    },
  },
  '/health': {
    get: {
      operationId: 'checkHealth',
      summary: 'Check that the server reaches its database',
      security: [],
      responses: {
        200: describeResponse('The server is ready.', z.object({ status: z.literal('ok') })),
        ...describeErrors('database_unavailable'),
      },
    },
  },
};
