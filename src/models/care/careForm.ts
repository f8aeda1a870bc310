import { z } from 'zod';

import { toDateString } from '@/utils/dates';

import type { CareActWithLinks, Treatment } from './careAct';
import { pageKeysSchema } from '../prescription';
import { CARE_KINDS, type CareKind } from '../records';
import { horseIdsSchema, noteSchema, optionalTextSchema, pastDateSchema } from '../validation';
import { parseWholeNumber } from '../wholeNumber';

// The server enforces the same limits.
const WITHDRAWAL_DAYS_RANGE = { min: 0, max: 9999 };
const MAX_PRESCRIPTION_COUNT = 100;

const MISSING_PRODUCT_MESSAGES: Readonly<Partial<Record<CareKind, string>>> = {
  vaccination: 'Enter the vaccine’s name.',
  deworming: 'Enter the wormer’s name.',
};

export function isProductRequired(kind: CareKind): boolean {
  return kind in MISSING_PRODUCT_MESSAGES;
}

function parseWithdrawalDays(text: string | null, context: z.RefinementCtx): number | null {
  if (text === null) return null;
  return parseWholeNumber(text, { ...WITHDRAWAL_DAYS_RANGE, field: 'withdrawalDays' }, context);
}

export const careFormSchema = z
  .object({
    horseIds: horseIdsSchema,
    kind: z.enum(CARE_KINDS),
    date: pastDateSchema,
    product: optionalTextSchema,
    batch: optionalTextSchema,
    dose: optionalTextSchema,
    practitioner: optionalTextSchema,
    notes: noteSchema,
    administrationRoute: optionalTextSchema,
    treatmentEndDate: z.string().nullable(),
    withdrawalDays: optionalTextSchema,
    /** One fewer than the limit, because saving can add a new prescription. */
    prescriptionIds: z.array(z.string()).max(MAX_PRESCRIPTION_COUNT - 1, 'Attach fewer prescriptions.'),
    /** The pages of a prescription that saving creates. */
    pageKeys: pageKeysSchema,
    /** Null gives that prescription the date of the care. */
    prescriptionDate: pastDateSchema.nullable(),
    /** The planned acts of the `CompletionOffer`s that the keeper accepted. */
    acceptedActIds: z.array(z.string()),
    /** Null unless "Schedule next" is on. */
    nextDueAt: z
      .string()
      .refine((dueAt) => Date.parse(dueAt) > Date.now(), 'Choose a time that is still ahead.')
      .nullable(),
  })
  .superRefine(({ kind, product, date, treatmentEndDate, withdrawalDays }, context) => {
    if (!product && isProductRequired(kind)) {
      context.addIssue({ code: 'custom', path: ['product'], message: MISSING_PRODUCT_MESSAGES[kind] });
    }
    if (treatmentEndDate && treatmentEndDate < date) {
      context.addIssue({
        code: 'custom',
        path: ['treatmentEndDate'],
        message: 'The treatment cannot end before it starts.',
      });
    }
    // The transform runs only for a valid form, so its issue would not be reported with the others.
    parseWithdrawalDays(withdrawalDays, context);
  })
  .transform(
    (
      { horseIds, prescriptionIds, pageKeys, prescriptionDate, acceptedActIds, nextDueAt, ...fields },
      context,
    ) => {
      const withdrawalDays = parseWithdrawalDays(fields.withdrawalDays, context);
      const treatment: Treatment = { ...fields, withdrawalDays };
      return { horseIds, prescriptionIds, pageKeys, prescriptionDate, acceptedActIds, nextDueAt, treatment };
    },
  );

export type CareFormValues = z.input<typeof careFormSchema>;
export type CareFormOutput = z.output<typeof careFormSchema>;

/** Returns the values that edit `act`, or those of an empty form. */
export function toCareFormValues(act?: CareActWithLinks): CareFormValues {
  return {
    horseIds: act ? [act.horseId] : [],
    kind: act?.kind ?? 'vaccination',
    date: act?.date ?? toDateString(new Date()),
    product: act?.product ?? '',
    batch: act?.batch ?? '',
    dose: act?.dose ?? '',
    practitioner: act?.practitioner ?? '',
    notes: act?.notes ?? '',
    administrationRoute: act?.administrationRoute ?? '',
    treatmentEndDate: act?.treatmentEndDate ?? null,
    withdrawalDays: String(act?.withdrawalDays ?? ''),
    prescriptionIds: act?.linkedPrescriptionIds ?? [],
    pageKeys: [],
    prescriptionDate: null,
    acceptedActIds: [],
    nextDueAt: null,
  };
}
