import { buildArrayIndexSql } from './arrayIndex';

const CARE_ACTS_BY_PRESCRIPTION = buildArrayIndexSql({
  name: 'care_acts_by_prescription',
  table: 'care_acts',
  arrayColumn: 'prescriptionIds',
  elementColumn: 'prescriptionId',
});

const PRESCRIPTIONS_BY_HORSE = buildArrayIndexSql({
  name: 'prescriptions_by_horse',
  table: 'prescriptions',
  arrayColumn: 'horseIds',
  elementColumn: 'horseId',
});

export const careMigration = `
  CREATE TABLE care_acts (
    id TEXT PRIMARY KEY,
    horseId TEXT NOT NULL,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    product TEXT,
    batch TEXT,
    dose TEXT,
    practitioner TEXT,
    notes TEXT,
    prescriptionIds TEXT NOT NULL,
    administrationRoute TEXT,
    treatmentEndDate TEXT,
    withdrawalDays INTEGER,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
  CREATE INDEX care_acts_by_horse ON care_acts (horseId, date) WHERE deleted = 0;
  CREATE INDEX care_acts_by_kind ON care_acts (kind, date) WHERE deleted = 0;
  ${CARE_ACTS_BY_PRESCRIPTION}
  CREATE INDEX prescription_ids_by_care_act ON care_acts_by_prescription (id);

  CREATE TABLE prescriptions (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    horseIds TEXT NOT NULL,
    careActId TEXT,
    pages TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
  CREATE INDEX prescriptions_by_care_act ON prescriptions (careActId) WHERE careActId IS NOT NULL;
  ${PRESCRIPTIONS_BY_HORSE}

  CREATE VIEW visible_care_acts AS
  SELECT care_acts.* FROM care_acts
  WHERE care_acts.deleted = 0
    AND EXISTS (SELECT 1 FROM horses WHERE horses.id = care_acts.horseId AND horses.deleted = 0);

  -- A prescription stays for as long as one of its horses does.
  CREATE VIEW visible_prescriptions AS
  SELECT prescriptions.* FROM prescriptions
  WHERE prescriptions.deleted = 0
    AND EXISTS (
      SELECT 1 FROM json_each(prescriptions.horseIds) AS link
      CROSS JOIN horses ON horses.id = link.value AND horses.deleted = 0
    );

  -- A care act and a prescription are linked when either names the other.
  CREATE VIEW prescription_links AS
  SELECT act.id AS careActId, prescription.id AS prescriptionId
  FROM visible_care_acts AS act
  JOIN visible_prescriptions AS prescription ON prescription.careActId = act.id
  UNION ALL
  SELECT act.id, prescription.id
  FROM care_acts_by_prescription AS link
  JOIN visible_care_acts AS act ON act.id = link.id
  JOIN visible_prescriptions AS prescription ON prescription.id = link.prescriptionId
  WHERE prescription.careActId IS NOT act.id;
`;
