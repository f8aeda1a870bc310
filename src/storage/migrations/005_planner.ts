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
  CREATE INDEX planned_acts_by_status ON planned_acts (status, dueAt) WHERE deleted = 0;
`;
