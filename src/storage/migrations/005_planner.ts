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
  -- Covers the query of each horse's next act.
  CREATE INDEX open_acts_by_time ON planned_acts (dueAt, title, horseIds)
  WHERE deleted = 0 AND status = 'planned';
  CREATE INDEX finished_acts_by_time ON planned_acts (dueAt) WHERE deleted = 0 AND status != 'planned';

  -- Starts from the few death movements, instead of reading the latest movement of every horse.
  CREATE INDEX death_movements ON movements (horseId) WHERE deleted = 0 AND reason = 'death';
  CREATE VIEW deceased_horse_ids AS
  SELECT id FROM visible_horses
  WHERE isDeceased AND id IN (SELECT horseId FROM movements WHERE deleted = 0 AND reason = 'death');

  -- Horses are hidden rather than removed from horseIds, so undoing a death restores the horse's plans.
  CREATE VIEW planned_act_horses AS
  SELECT acts.id AS plannedActId, horses.id, horses.name, horses.colour, horses.photoKey
  FROM planned_acts AS acts, json_each(acts.horseIds) AS member
  CROSS JOIN horses ON horses.id = member.value
  WHERE horses.deleted = 0 AND (acts.status != 'planned' OR horses.id NOT IN deceased_horse_ids);

  CREATE VIEW visible_planned_acts AS
  SELECT * FROM planned_acts
  WHERE deleted = 0 AND EXISTS (SELECT 1 FROM planned_act_horses WHERE plannedActId = planned_acts.id);

  -- The successors that this device deleted by reopening their predecessor, as of that deletion.
  CREATE TABLE revoked_successors (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    predecessorId TEXT NOT NULL
  );
`;
