export const photosMigration = `
  -- The photos whose file is on this device. Never synced, so that upload progress cannot
  -- compete with an edit of the record that uses the photo.
  CREATE TABLE photos (
    key TEXT PRIMARY KEY,
    uploadState TEXT NOT NULL
  );
`;
