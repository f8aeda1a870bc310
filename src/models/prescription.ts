import { z } from 'zod';

import type { PhotoState } from './photo';
import type { CareAct, Prescription } from './records';
import { horseIdsSchema, pastDateSchema } from './validation';

export const MAX_PAGE_COUNT = 10;

export interface PrescriptionPage {
  readonly remoteKey: string;
  readonly state: PhotoState;
}

export type LinkedCareAct = Pick<CareAct, 'id' | 'horseId' | 'kind' | 'date' | 'product'> & {
  readonly horseName: string;
};

export interface PrescriptionWithLinks extends Prescription {
  readonly pages: PrescriptionPage[];
  /** The acts that it names or that name it. */
  readonly careActs: readonly LinkedCareAct[];
}

export const pageKeysSchema = z.array(z.string()).max(MAX_PAGE_COUNT, `Use at most ${MAX_PAGE_COUNT} pages.`);

export const prescriptionFormSchema = z.object({
  horseIds: horseIdsSchema,
  pageKeys: pageKeysSchema.min(1, 'Add at least one page.'),
  date: pastDateSchema,
  careActIds: z.array(z.string()),
});

export type PrescriptionDetails = z.output<typeof prescriptionFormSchema>;

export function getPageKeys({ pages }: Pick<Prescription, 'pages'>): string[] {
  return pages.map((page) => page.remoteKey);
}

export function toPrescriptionDetails(prescription: PrescriptionWithLinks): PrescriptionDetails {
  const { horseIds, date, careActs } = prescription;
  return {
    horseIds: [...new Set([...horseIds, ...careActs.map((act) => act.horseId)])],
    pageKeys: getPageKeys(prescription),
    date,
    careActIds: careActs.map((act) => act.id),
  };
}
