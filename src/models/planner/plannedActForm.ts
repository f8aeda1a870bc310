import { addDays, addHours, isSameDay, setHours, startOfDay, startOfHour } from 'date-fns';
import { z } from 'zod';

import { parseDateString, type DateString, type Timestamp } from '@/utils/dates';

import { PLANNED_ACT_CATEGORY_LABELS } from '../labels';
import {
  CARE_KINDS,
  PLANNED_ACT_CATEGORIES,
  REPEAT_UNITS,
  type CareKind,
  type PlannedActCategory,
} from '../records';
import { createRequiredTextSchema, horseIdsSchema } from '../validation';
import { CARE_KIND_TITLES, DEFAULT_DUE_HOUR, MAX_TITLE_LENGTH, type PlannedActDetails } from './plannedAct';
import { reminderOffsetSchema, toReminderOffsetValues } from './reminderOffset';
import { parseWholeNumber } from '../wholeNumber';

const MAX_REPEAT_EVERY = 99;

const repeatSchema = z
  .object({ unit: z.enum(REPEAT_UNITS).nullable(), every: z.string() })
  .transform(({ unit, every }, context) => ({
    repeatUnit: unit,
    repeatEvery: unit && parseWholeNumber(every, { min: 1, max: MAX_REPEAT_EVERY, field: 'every' }, context),
  }));

export const plannedActFormSchema = z
  .object({
    horseIds: horseIdsSchema,
    category: z.enum(PLANNED_ACT_CATEGORIES),
    careKind: z.enum(CARE_KINDS),
    title: createRequiredTextSchema('Enter a title.', MAX_TITLE_LENGTH),
    dueAt: z.string(),
    reminder: reminderOffsetSchema,
    repeat: repeatSchema,
  })
  .transform(({ careKind, reminder, repeat, ...fields }): PlannedActDetails => ({
    ...fields,
    ...repeat,
    careKind: fields.category === 'health' ? careKind : null,
    remindMinutes: reminder,
  }));

export type PlannedActFormValues = z.input<typeof plannedActFormSchema>;

/** What the form starts from: every field of an existing act, or the known fields of a new one. */
export type InitialPlannedAct = Pick<PlannedActDetails, 'horseIds' | 'dueAt' | 'remindMinutes'> &
  Partial<PlannedActDetails> & { readonly id?: string };

export function toPlannedActFormValues(act: InitialPlannedAct): PlannedActFormValues {
  const category = act.category ?? 'health';
  const careKind = act.careKind ?? 'vaccination';
  return {
    horseIds: act.horseIds,
    category,
    careKind,
    title: act.title ?? suggestTitle({ category, careKind }),
    dueAt: act.dueAt,
    reminder: toReminderOffsetValues(act.remindMinutes),
    repeat: { unit: act.repeatUnit ?? null, every: String(act.repeatEvery ?? 1) },
  };
}

export interface ActKind {
  readonly category: PlannedActCategory;
  readonly careKind: CareKind;
}

export function suggestTitle({ category, careKind }: ActKind): string {
  if (category === 'health') return CARE_KIND_TITLES[careKind];
  return category === 'other' ? '' : PLANNED_ACT_CATEGORY_LABELS[category];
}

/** Returns the morning of `day`, by default tomorrow, or the next full hour if `day` is today. */
export function getDefaultDueAt(day: DateString | undefined, now: Date): Timestamp {
  const date = day ? parseDateString(day) : startOfDay(addDays(now, 1));
  return (
    isSameDay(date, now) ? startOfHour(addHours(now, 1)) : setHours(date, DEFAULT_DUE_HOUR)
  ).toISOString();
}
