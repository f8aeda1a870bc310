import type { CareAct, RecordFields } from '../records';

/** The fields that the acts of one form share. */
export type Treatment = Omit<RecordFields<CareAct>, 'horseId' | 'prescriptionIds'>;

export interface CareActWithLinks extends CareAct {
  /** The visible prescriptions that it names or that name it. */
  readonly linkedPrescriptionIds: string[];
}

/** A product with the details of its latest use. The batch is left out, because it must be read off each pack. */
export interface RecentProduct extends Pick<CareAct, 'dose' | 'practitioner'> {
  readonly product: string;
}
