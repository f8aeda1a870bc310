import { formatIssues } from '../../validation.js';
import type { PushableEntity } from './recordSchemas.js';
import { type Change, type ChangeEnvelope, type ChangeResult, changeSchema } from './schemas.js';

/** An account has one record of each, whose id is the user's. */
const SINGLETON_ENTITIES: readonly PushableEntity[] = ['profile', 'notificationPrefs'];

type RejectedResult = Extract<ChangeResult, { status: 'rejected' }>;

function rejectChange({ id }: ChangeEnvelope, message: string): RejectedResult {
  return { id, status: 'rejected', error: { code: 'invalid_change', message } };
}

/** Checks the shape of one change. No rule spans records, because two offline devices may both be right. */
export function validateChange(envelope: ChangeEnvelope, userId: string): Change | RejectedResult {
  const { data: change, error } = changeSchema.safeParse(envelope);
  if (error) {
    return rejectChange(envelope, formatIssues(error));
  }
  const { entity, recordId, op, payload, updatedAt } = change;
  if (payload.id !== recordId || payload.updatedAt !== updatedAt) {
    return rejectChange(envelope, 'recordId and updatedAt must equal payload.id and payload.updatedAt');
  }
  if (SINGLETON_ENTITIES.includes(entity) && recordId !== userId) {
    return rejectChange(envelope, `recordId must be the id of the user for entity ${entity}`);
  }
  return op === 'delete' ? { ...change, payload: { ...payload, deleted: true } } : change;
}
