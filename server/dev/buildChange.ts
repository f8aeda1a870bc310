import { randomUUID } from 'node:crypto';

import type { PushableEntity } from '../src/modules/sync/recordSchemas.js';
import type { ChangeEnvelope } from '../src/modules/sync/schemas.js';

/** Wraps a record in the upsert that a device would push. */
export function buildChange(
  entity: PushableEntity,
  payload: { id: string; updatedAt: string },
): ChangeEnvelope {
  return {
    id: randomUUID(),
    entity,
    recordId: payload.id,
    op: 'upsert',
    payload,
    updatedAt: payload.updatedAt,
  };
}
