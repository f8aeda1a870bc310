import { buildArrayIndexSql } from './arrayIndex';

const PLANNED_ACTS_BY_HORSE = buildArrayIndexSql({
  name: 'planned_acts_by_horse',
  table: 'planned_acts',
  arrayColumn: 'horseIds',
  elementColumn: 'horseId',
  includedColumns: ['status', 'dueAt', 'title'],
});

export const plannerMigration = `
  CREATE TABLE planned_acts (
    id TEXT PRIMARY KEY,
    horseIds TEXT NOT NULL,
    category TEXT NOT NULL,
    careKind TEXT,
    title TEXT NOT NULL,
    dueAt TEXT NOT NULL,
    remindMinutes INTEGER NOT NULL,
    repeatUnit TEXT,
    repeatEvery INTEGER,
    status TEXT NOT NULL,
    doneCareActId TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
  CREATE INDEX open_acts_by_time ON planned_acts (dueAt) WHERE deleted = 0 AND status = 'planned';
  CREATE INDEX finished_acts_by_time ON planned_acts (dueAt) WHERE deleted = 0 AND status != 'planned';
  CREATE INDEX open_acts_by_reminder_time
  ON planned_acts (strftime('%Y-%m-%dT%H:%M:%fZ', dueAt, '-' || remindMinutes || ' minutes'), id)
  WHERE deleted = 0 AND status = 'planned';

  ${PLANNED_ACTS_BY_HORSE}
  -- Covers the query of each horse's next act.
  CREATE INDEX open_acts_by_horse ON planned_acts_by_horse (horseId, dueAt, title) WHERE status = 'planned';

  -- Starts from the few death movements, instead of reading the latest movement of every horse.
  CREATE INDEX death_movements ON movements (horseId) WHERE deleted = 0 AND reason = 'death';
  CREATE VIEW deceased_horse_ids AS
  SELECT death.horseId AS id FROM movements AS death INDEXED BY death_movements
  WHERE death.deleted = 0 AND death.reason = 'death'
    AND (SELECT isDeceased FROM visible_horses WHERE visible_horses.id = death.horseId);

  -- Horses are hidden rather than removed from horseIds, so undoing a death restores the horse's plans.
  CREATE VIEW planned_act_horses AS
  SELECT acts.id AS plannedActId, horses.id, horses.name, horses.colour, horses.photoKey
  FROM planned_acts AS acts, json_each(acts.horseIds) AS member
  CROSS JOIN horses ON horses.id = member.value
  WHERE horses.deleted = 0
    AND (acts.status != 'planned' OR NOT EXISTS (SELECT 1 FROM deceased_horse_ids WHERE id = horses.id));

  CREATE VIEW visible_planned_acts AS
  SELECT * FROM planned_acts
  WHERE deleted = 0 AND EXISTS (SELECT 1 FROM planned_act_horses WHERE plannedActId = planned_acts.id);
`;
