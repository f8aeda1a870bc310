export const accountMigration = `
  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    userId TEXT,
    epoch TEXT,
    cursor TEXT,
    serverOffsetMs INTEGER NOT NULL DEFAULT 0,
    lastSyncedAt TEXT,
    failureCount INTEGER NOT NULL DEFAULT 0,
    retryAt TEXT
  );
  INSERT INTO sync_state (id) VALUES (1);

  CREATE TABLE pending_changes (
    id TEXT PRIMARY KEY,
    entity TEXT NOT NULL,
    recordId TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    rejectionMessage TEXT,
    origin TEXT NOT NULL,
    UNIQUE (entity, recordId)
  );

  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    displayName TEXT NOT NULL,
    keeperNumber TEXT,
    country TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );

  CREATE TABLE referrals (
    id TEXT PRIMARY KEY,
    code TEXT NOT NULL,
    active INTEGER NOT NULL,
    activatedAt TEXT,
    referredCount INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
`;
