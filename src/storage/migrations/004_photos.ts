const COMMIT_PORTRAIT = 'UPDATE photos SET isDraft = 0 WHERE key = NEW.photoKey;';
const COMMIT_PAGES = `
  UPDATE photos SET isDraft = 0 WHERE key IN (SELECT value ->> 'remoteKey' FROM json_each(NEW.pages));`;

export const photosMigration = `
  -- The photos whose file is on this device. Never synced, so that upload progress cannot
  -- compete with an edit of the record that uses the photo.
  CREATE TABLE photos (
    key TEXT PRIMARY KEY,
    uploadState TEXT NOT NULL,
    isDraft INTEGER NOT NULL DEFAULT 0,
    failureCount INTEGER NOT NULL DEFAULT 0,
    retryAt TEXT
  );

  -- The photos whose download was answered with 404, because another device has yet to upload them.
  CREATE TABLE photos_not_on_server (key TEXT PRIMARY KEY);
  CREATE TRIGGER photo_inserted AFTER INSERT ON photos BEGIN
    DELETE FROM photos_not_on_server WHERE key = NEW.key;
  END;

  -- A photo is a draft until the first record that references it is stored.
  CREATE TRIGGER portrait_inserted AFTER INSERT ON horses BEGIN ${COMMIT_PORTRAIT} END;
  CREATE TRIGGER portrait_updated AFTER UPDATE ON horses BEGIN ${COMMIT_PORTRAIT} END;
  CREATE TRIGGER pages_inserted AFTER INSERT ON prescriptions BEGIN ${COMMIT_PAGES} END;
  CREATE TRIGGER pages_updated AFTER UPDATE ON prescriptions BEGIN ${COMMIT_PAGES} END;

  CREATE INDEX horses_with_photo ON horses (photoKey) WHERE photoKey IS NOT NULL;

  -- Includes deleted records, because a later edit from another device can restore them.
  CREATE VIEW photo_references AS
  SELECT photoKey AS key, NOT deleted AS isVisible FROM horses WHERE photoKey IS NOT NULL
  UNION ALL
  SELECT page.value ->> 'remoteKey', prescriptions.id IN (SELECT id FROM visible_prescriptions)
  FROM prescriptions CROSS JOIN json_each(prescriptions.pages) AS page;

  -- The form behind the photo picker or the system settings, as JSON.
  CREATE TABLE form_snapshots (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    snapshot TEXT NOT NULL
  );
`;
