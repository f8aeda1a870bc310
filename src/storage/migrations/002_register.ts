const RESET_CHECKS = 'UPDATE history_checks SET hasConflict = NULL WHERE hasConflict IS NOT NULL';

export const registerMigration = `
  CREATE TABLE places (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    address TEXT,
    placeCode TEXT,
    type TEXT NOT NULL,
    archived INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );

  CREATE TABLE horses (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    idNumber TEXT,
    microchip TEXT,
    sex TEXT NOT NULL,
    birthDate TEXT,
    breed TEXT,
    colour TEXT,
    photoKey TEXT,
    ownerDetails TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
  CREATE INDEX horses_by_microchip ON horses (microchip) WHERE deleted = 0 AND microchip IS NOT NULL;

  CREATE TABLE movements (
    id TEXT PRIMARY KEY,
    horseId TEXT NOT NULL,
    placeId TEXT NOT NULL,
    type TEXT NOT NULL,
    at TEXT NOT NULL,
    sequenceNumber INTEGER NOT NULL,
    transferId TEXT,
    counterpart TEXT,
    reason TEXT NOT NULL,
    note TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
  -- The last column of these two lets visible_movements check a movement without reading its row.
  CREATE INDEX movements_by_horse ON movements (horseId, at, sequenceNumber, id, placeId) WHERE deleted = 0;
  CREATE INDEX movements_by_place ON movements (placeId, at, sequenceNumber, id, horseId) WHERE deleted = 0;
  CREATE INDEX movements_by_transfer ON movements (transferId) WHERE transferId IS NOT NULL;
  CREATE INDEX movements_with_counterpart ON movements (at) WHERE deleted = 0 AND counterpart IS NOT NULL;

  -- Sync delivers records in any order, so a movement is hidden until its horse and place exist.
  CREATE VIEW visible_movements AS
  SELECT movements.* FROM movements
  WHERE movements.deleted = 0
    AND EXISTS (SELECT 1 FROM horses WHERE horses.id = movements.horseId AND horses.deleted = 0)
    AND EXISTS (SELECT 1 FROM places WHERE places.id = movements.placeId);

  -- Each horse that is not deleted, with the status that its latest movement gives it.
  CREATE VIEW visible_horses AS
  SELECT
    horses.*,
    latest.placeId AS lastPlaceId,
    latest.at AS lastMovementAt,
    CASE WHEN latest.type = 'entry' THEN latest.placeId END AS currentPlaceId,
    latest.reason IS 'death' AS isDeceased
  FROM horses
  LEFT JOIN movements AS latest ON latest.rowid = (
    SELECT movements.rowid FROM movements
    WHERE movements.horseId = horses.id AND movements.deleted = 0
      AND EXISTS (SELECT 1 FROM places WHERE places.id = movements.placeId)
    ORDER BY movements.at DESC, movements.sequenceNumber DESC, movements.id DESC
    LIMIT 1
  )
  WHERE horses.deleted = 0;

  -- A place deleted on one device while another recorded a movement there counts as archived.
  CREATE VIEW visible_places AS
  SELECT id, name, address, placeCode, type, (archived OR deleted) AS archived, updatedAt, 0 AS deleted
  FROM places
  WHERE places.deleted = 0
    OR EXISTS (SELECT 1 FROM visible_movements WHERE visible_movements.placeId = places.id);

  -- The result of checking a horse's whole history for conflicts. The triggers reset a result
  -- whenever its input changes, so hasConflict is either current or NULL.
  CREATE TABLE history_checks (
    horseId TEXT PRIMARY KEY,
    hasConflict INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX history_checks_by_result ON history_checks (hasConflict);
  CREATE TRIGGER horse_inserted AFTER INSERT ON horses BEGIN
    INSERT INTO history_checks (horseId) VALUES (NEW.id);
  END;
  CREATE TRIGGER movement_inserted AFTER INSERT ON movements BEGIN
    ${RESET_CHECKS} AND horseId = NEW.horseId;
  END;
  CREATE TRIGGER movement_updated AFTER UPDATE ON movements BEGIN
    ${RESET_CHECKS} AND horseId IN (OLD.horseId, NEW.horseId);
  END;
  CREATE TRIGGER place_inserted AFTER INSERT ON places BEGIN
    ${RESET_CHECKS} AND horseId IN (SELECT horseId FROM movements WHERE placeId = NEW.id AND deleted = 0);
  END;
`;
