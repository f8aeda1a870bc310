import type { CareActWithLinks, RecentProduct } from '@/models/care/careAct';
import type { CareKind } from '@/models/records';
import type { SqlValue } from '@/services/sqlite';
import { groupBy } from '@/utils/collections';
import { foldText } from '@/utils/text';

import type { SqlReader, Transaction } from '../database';
import { deleteRecords, selectRecords } from '../records';

const MAX_RECENT_ACT_COUNT = 2000;
const MAX_RECENT_PRODUCT_COUNT = 6;

async function selectCareActs(
  reader: SqlReader,
  clauses: string,
  params: SqlValue[],
): Promise<CareActWithLinks[]> {
  const acts = await selectRecords(reader, 'careAct', `SELECT * FROM visible_care_acts ${clauses}`, params);
  const links = await reader.getAll<{ careActId: string; prescriptionId: string }>(
    'SELECT * FROM prescription_links WHERE careActId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(acts.map((act) => act.id))],
  );
  const linksByActId = groupBy(links, (link) => link.careActId);
  return acts.map((act) => ({
    ...act,
    linkedPrescriptionIds: linksByActId.get(act.id)?.map((link) => link.prescriptionId) ?? [],
  }));
}

export async function getCareAct(reader: SqlReader, careActId: string): Promise<CareActWithLinks | null> {
  const [act] = await selectCareActs(reader, 'WHERE id = ?', [careActId]);
  return act ?? null;
}

/** Returns a horse's care history, latest first. */
export function listCareActs(reader: SqlReader, horseId: string): Promise<CareActWithLinks[]> {
  return selectCareActs(reader, 'WHERE horseId = ? ORDER BY date DESC, updatedAt DESC', [horseId]);
}

/** Returns the products last used for `kind`, latest first. Spellings that differ in case or accents count once. */
export async function listRecentProducts(reader: SqlReader, kind: CareKind): Promise<RecentProduct[]> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await reader.getAll<RecentProduct>(
    `SELECT product, dose, practitioner FROM (
       SELECT product, dose, practitioner, max(date || updatedAt) AS lastUse FROM (
         SELECT * FROM visible_care_acts WHERE kind = ? AND product IS NOT NULL
         ORDER BY date DESC LIMIT ${MAX_RECENT_ACT_COUNT}
       )
       GROUP BY product
     )
     ORDER BY lastUse DESC LIMIT ${MAX_RECENT_PRODUCT_COUNT}`,
    [kind],
  );
  return [...groupBy(rows, (row) => foldText(row.product)).values()].flatMap((spellings) =>
    spellings.slice(0, 1),
  );
}

export function deleteCareAct(transaction: Transaction, careActId: string): Promise<void> {
  return deleteRecords(transaction, 'careAct', [careActId]);
}
