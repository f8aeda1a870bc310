import { and, eq, getTableColumns, gt, lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Transaction } from '../../db/database.js';
import { getOnlyRow } from '../../db/rows.js';
import * as tables from '../../db/tables/records.js';
import { type Entity, entitySchema, RECORD_SCHEMAS, type SyncRecord } from './recordSchemas.js';

type RecordTable = PgTable & Record<'userId' | 'id' | 'version', PgColumn>;

const RECORD_TABLES: Readonly<Record<Entity, RecordTable>> = {
  profile: tables.profiles,
  notificationPrefs: tables.notificationPrefs,
  place: tables.places,
  horse: tables.horses,
  movement: tables.movements,
  careAct: tables.careActs,
  prescription: tables.prescriptions,
  plannedAct: tables.plannedActs,
  referral: tables.referrals,
};

interface PageSummary {
  /** The entities that have a record in the page. */
  readonly entities: readonly Entity[];
  readonly recordCount: number;
  readonly lastVersion: number;
}

/** Selects the columns that the entity's schema names, so rows are in wire format and hold nothing private. */
async function selectRecords<Name extends Entity>(
  transaction: Transaction,
  userId: string,
  entity: Name,
  ...conditions: SQL[]
): Promise<SyncRecord<Name>[]> {
  const table: RecordTable = RECORD_TABLES[entity];
  const fields = Object.entries(getTableColumns(table)).filter(
    ([field]) => field in RECORD_SCHEMAS[entity].shape,
  );
  const rows = await transaction
    .select(Object.fromEntries(fields))
    .from(table)
    .where(and(eq(table.userId, userId), ...conditions));
  return rows as SyncRecord<Name>[];
}

export function selectRecordsById<Name extends Entity>(
  transaction: Transaction,
  userId: string,
  entity: Name,
  ids: readonly string[],
): Promise<SyncRecord<Name>[]> {
  return selectRecords(
    transaction,
    userId,
    entity,
    sql`${RECORD_TABLES[entity].id} = any(${sql.param(ids)})`,
  );
}

export function selectRecordsByVersion(
  transaction: Transaction,
  userId: string,
  entity: Entity,
  range: { readonly afterVersion: number; readonly lastVersion: number },
): Promise<SyncRecord[]> {
  const { version } = RECORD_TABLES[entity];
  return selectRecords(
    transaction,
    userId,
    entity,
    gt(version, range.afterVersion),
    lte(version, range.lastVersion),
  );
}

/** Summarises the first `pageSize` records after `afterVersion` across all tables, from their versions alone. */
export async function summarizePage(
  transaction: Transaction,
  userId: string,
  afterVersion: number,
  pageSize: number,
): Promise<PageSummary> {
  const versionQueries = entitySchema.options.map((entity) => {
    const table = RECORD_TABLES[entity];
    return sql`(select ${entity}::text as entity, ${table.version} from ${table}
      where ${table.userId} = ${userId} and ${table.version} > ${afterVersion}
      order by ${table.version} limit ${pageSize})`;
  });
  const rows = await transaction
    .select({
      entities: sql<Entity[]>`coalesce(array_agg(distinct entity), '{}')`,
      recordCount: sql`count(*)`.mapWith(Number),
      lastVersion: sql`coalesce(max(version), ${afterVersion})`.mapWith(Number),
    })
    .from(sql`(${sql.join(versionQueries, sql` union all `)} order by version limit ${pageSize}) as page`);
  return getOnlyRow(rows);
}

/**
 * Inserts or replaces `records`, whose ids must be distinct, with versions from `firstVersion` up.
 *
 * The rows are sent as one JSON parameter: building `.values()` for 1,000 rows blocks the event loop.
 */
export async function upsertRecords(
  transaction: Transaction,
  userId: string,
  entity: Entity,
  records: readonly SyncRecord[],
  firstVersion: number,
): Promise<void> {
  const table = RECORD_TABLES[entity];
  const columns = Object.entries(getTableColumns(table));
  const rows = records.map((record, index) => ({ userId, version: firstVersion + index, ...record }));
  const rowType = sql.join(
    columns.map(([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`),
    sql`, `,
  );
  await transaction
    .insert(table)
    .select(sql`select * from json_to_recordset(${JSON.stringify(rows)}) as records(${rowType})`)
    .onConflictDoUpdate({
      target: [table.userId, table.id],
      set: Object.fromEntries(
        columns.map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`]),
      ),
    });
}
