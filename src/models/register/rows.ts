import type { DateString, Timestamp } from '@/utils/dates';

import type { CareAct, Horse, Movement, RecordFields } from '../records';

/** What identifies a horse on every line of the register. */
export interface HorseIdentity extends Pick<Horse, 'idNumber' | 'microchip' | 'ownerDetails'> {
  readonly horseId: string;
  readonly horseName: string;
}

/** The `counterpart` of a transfer is the name of the paired movement's place. */
export type RegisterMovement = HorseIdentity &
  Pick<Movement, 'id' | 'placeId' | 'type' | 'at' | 'sequenceNumber' | 'reason' | 'counterpart' | 'note'>;

export interface RegisterStay extends HorseIdentity, Pick<Horse, 'colour' | 'photoKey'> {
  readonly placeId: string;
  readonly enteredAt: Timestamp;
}

export interface PresentHorse extends RegisterStay {
  /** Null if the horse was still at the place when the day ended. */
  readonly leftAt: Timestamp | null;
}

export interface RegisterCareAct extends HorseIdentity, Omit<RecordFields<CareAct>, 'prescriptionIds'> {
  /** The date of each linked prescription, in ascending order. */
  readonly prescriptionDates: readonly DateString[];
}
