import type { Referral } from '@/models/records';

import type { SqlReader } from '../database';
import { selectRecords } from '../records';

/** Null until the account's first pull. */
export async function getReferral(reader: SqlReader): Promise<Referral | null> {
  const [referral] = await selectRecords(reader, 'referral', 'SELECT * FROM referrals WHERE deleted = 0');
  return referral ?? null;
}
