import { raw, Router } from 'express';

import { type Database, runTransaction } from '../../db/database.js';
import { ApiError } from '../../errors.js';
import { requireSession } from '../../middleware/authentication.js';
import { parseInput } from '../../validation.js';
import { blockUserDeletion } from '../account/deletionLock.js';
import type { MediaStore } from './mediaStore.js';
import { MAX_IMAGE_BYTES, mediaParamsSchema } from './schemas.js';

const JPEG_CONTENT_TYPE = 'image/jpeg';
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function isJpeg(body: unknown): body is Buffer {
  return Buffer.isBuffer(body) && body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

export function createMediaRouter(database: Database, mediaStore: MediaStore): Router {
  const router = Router();
  const parseImageBody = raw({ type: JPEG_CONTENT_TYPE, limit: MAX_IMAGE_BYTES });

  router.put('/media/:key', requireSession(database), parseImageBody, async (request, response) => {
    const { userId } = response.locals.session;
    const { key } = parseInput(mediaParamsSchema, request.params);
    const image: unknown = request.body;
    if (!isJpeg(image)) {
      throw new ApiError(
        'invalid_image',
        `Request body must be a JPEG with Content-Type ${JPEG_CONTENT_TYPE}`,
      );
    }
    await runTransaction(database, async (transaction) => {
      // Otherwise a slow upload could store its image after the account's files were deleted.
      await blockUserDeletion(transaction, userId);
      await mediaStore.saveImage(userId, key, image);
    });
    response.json({ remoteKey: key });
  });

  router.get('/media/:key', requireSession(database), async (request, response) => {
    const { key } = parseInput(mediaParamsSchema, request.params);
    const image = await mediaStore.readImage(response.locals.session.userId, key);
    if (!image) {
      throw new ApiError('not_found', `No image has the key ${key}`);
    }
    response.type(JPEG_CONTENT_TYPE).send(image);
  });

  return router;
}
