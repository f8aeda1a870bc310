import { randomUUID } from 'node:crypto';

import type { Change } from '@/api/apiClient';
import type { RecordByEntity, WritableEntity } from '@/models/records';

/** Returns the change that pushes `payload`. */
export function buildChange<E extends WritableEntity>(entity: E, payload: RecordByEntity[E]) {
  return {
    id: randomUUID(),
    entity,
    recordId: payload.id,
    op: payload.deleted ? 'delete' : 'upsert',
    payload,
    updatedAt: payload.updatedAt,
  } as Change;
}
