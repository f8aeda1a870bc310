import type { DateRange } from '@/models/register/filter';
import type { RegisterCareAct } from '@/models/register/rows';
import { sortTiesByHorseName } from '@/selectors/registerOrder';
import { groupBy } from '@/utils/collections';
import type { DateString } from '@/utils/dates';

import type { SqlReader } from '../database';
import { HORSE_IDENTITY_COLUMNS } from './registerColumns';

type CareActRow = Omit<RegisterCareAct, 'prescriptionDates'> & { readonly id: string };

interface CareLogQuery extends DateRange {
  /** Null selects every horse. */
  readonly horseIds: readonly string[] | null;
}

/** Returns the care acts ordered by date, then by horse name. */
export async function listCareLog(
  reader: SqlReader,
  { horseIds, startDate, endDate }: CareLogQuery,
): Promise<RegisterCareAct[]> {
  const rows = await reader.getAll<CareActRow>(
    `SELECT act.id, act.kind, act.date, act.product, act.batch, act.dose, act.practitioner, act.notes,
            act.administrationRoute, act.treatmentEndDate, act.withdrawalDays, ${HORSE_IDENTITY_COLUMNS}
     FROM visible_care_acts AS act
     JOIN horses ON horses.id = act.horseId
     WHERE (?1 IS NULL OR act.horseId IN (SELECT value FROM json_each(?1)))
       AND (?2 IS NULL OR act.date >= ?2) AND (?3 IS NULL OR act.date <= ?3)
     ORDER BY act.date, act.id`,
    [horseIds && JSON.stringify(horseIds), startDate, endDate],
  );
  // Read once: in a correlated subquery, SQLite would evaluate this compound view for every act.
  const links = await reader.getAll<{ careActId: string; date: DateString }>(
    `SELECT DISTINCT link.careActId, prescriptions.date FROM prescription_links AS link
     CROSS JOIN prescriptions ON prescriptions.id = link.prescriptionId
     ORDER BY prescriptions.date`,
  );
  const linksByCareActId = groupBy(links, (link) => link.careActId);
  const acts = rows.map(({ id, ...act }) => ({
    ...act,
    prescriptionDates: linksByCareActId.get(id)?.map((link) => link.date) ?? [],
  }));
  return sortTiesByHorseName(acts, (act) => act.date);
}
