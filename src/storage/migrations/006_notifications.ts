export const notificationsMigration = `
  CREATE TABLE notification_prefs (
    id TEXT PRIMARY KEY,
    reminders INTEGER NOT NULL,
    sync INTEGER NOT NULL,
    referral INTEGER NOT NULL,
    defaultRemindMinutes INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );

  CREATE TABLE notifications (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    targetType TEXT,
    targetId TEXT,
    createdAt TEXT NOT NULL,
    read INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX notifications_by_time ON notifications (createdAt);

  -- The reminders whose time has passed. needsDelivery marks one that was saved too late to be scheduled.
  CREATE TABLE elapsed_reminders (
    plannedActId TEXT NOT NULL,
    fireAt TEXT NOT NULL,
    needsDelivery INTEGER NOT NULL,
    PRIMARY KEY (plannedActId, fireAt)
  ) WITHOUT ROWID;

  CREATE TABLE reminder_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    firstReconciledAt TEXT NOT NULL,
    upcomingIds TEXT NOT NULL
  );
`;
