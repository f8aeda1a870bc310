import { z } from 'zod';

import { errorDetailSchema } from '../../errors.js';
import { instantSchema, uuidSchema } from '../../validation.js';
import { entitySchema, pushableEntitySchema, RECORD_SCHEMAS } from './recordSchemas.js';

export const MAX_CHANGES_PER_PUSH = 1000;
export const MAX_PUSH_BYTES = 5 * 1024 * 1024;
export const MAX_RECORDS_PER_PULL = 1000;

function createEntityUnion<Option extends z.ZodObject>(
  options: Option[],
): z.ZodDiscriminatedUnion<[Option, ...Option[]], 'entity'> {
  return z.discriminatedUnion('entity', options as [Option, ...Option[]]);
}

export const changeSchema = createEntityUnion(
  pushableEntitySchema.options.map((entity) =>
    z.object({
      id: z.guid(),
      entity: z.literal(entity),
      recordId: uuidSchema,
      op: z.enum(['upsert', 'delete']),
      payload: RECORD_SCHEMAS[entity],
      updatedAt: instantSchema,
    }),
  ),
).meta({ id: 'Change' });

/** What a push needs to be answered at all. Each change is then validated, and rejected, separately. */
export const pushEnvelopeSchema = z.object({
  changes: z.array(z.looseObject({ id: z.guid(), entity: pushableEntitySchema })).max(MAX_CHANGES_PER_PUSH),
});

const changeResultSchema = z
  .discriminatedUnion('status', [
    z.object({ id: z.guid(), status: z.literal('accepted') }),
    z.object({
      id: z.guid(),
      status: z.literal('superseded'),
      record: z.union(pushableEntitySchema.options.map((entity) => RECORD_SCHEMAS[entity])),
    }),
    z.object({ id: z.guid(), status: z.literal('rejected'), error: errorDetailSchema }),
  ])
  .meta({ id: 'ChangeResult' });

export const pushResponseSchema = z
  .object({ results: z.array(changeResultSchema), serverTime: instantSchema })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: z.string().optional().meta({ description: 'The `cursor` of the previous pull; absent at first.' }),
});

const pulledRecordSchema = createEntityUnion(
  entitySchema.options.map((entity) =>
    z.object({ entity: z.literal(entity), record: RECORD_SCHEMAS[entity] }),
  ),
).meta({ id: 'PulledRecord' });

export const pullResponseSchema = z
  .object({
    records: z.array(pulledRecordSchema).max(MAX_RECORDS_PER_PULL),
    cursor: z.string(),
    hasMore: z.boolean(),
    epoch: uuidSchema,
    serverTime: instantSchema,
  })
  .meta({ id: 'PullResponse' });

export type Change = z.infer<typeof changeSchema>;
export type ChangeEnvelope = z.infer<typeof pushEnvelopeSchema>['changes'][number];
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PulledRecord = z.infer<typeof pulledRecordSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
