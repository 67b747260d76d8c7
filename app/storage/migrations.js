// A database's user_version counts the steps that it has had. A released step
// never changes: add a new one.
export const MIGRATIONS = [
  // 1: lens maps, drafts and preferences
  `
  CREATE TABLE lens_maps (
    id TEXT PRIMARY KEY,
    map_key TEXT NOT NULL,
    maker TEXT NOT NULL,
    name TEXT NOT NULL,
    axis TEXT NOT NULL,
    unit TEXT NOT NULL,
    focal_length_mm REAL,
    mark_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
  -- Not unique, or a pull could be refused. Saving checks the name instead.
  CREATE INDEX lens_maps_by_key ON lens_maps (map_key);

  -- A map's marks in order. They lie apart, so that the list never reads them.
  CREATE TABLE lens_marks (
    key TEXT PRIMARY KEY REFERENCES lens_maps ON DELETE CASCADE,
    json TEXT NOT NULL
  );

  CREATE TABLE drafts (key TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE preferences (key TEXT PRIMARY KEY, json TEXT NOT NULL);
  `,

  // 2: sync and error reports
  `
  ALTER TABLE lens_maps ADD sync_state TEXT NOT NULL DEFAULT 'pending';
  ALTER TABLE lens_maps ADD remote_version INTEGER;
  ALTER TABLE lens_maps ADD refusal TEXT;
  ALTER TABLE lens_maps ADD renamed_from TEXT;

  -- What was sent and not yet answered, and the server's side of a conflict.
  CREATE TABLE outbox (
    key TEXT PRIMARY KEY REFERENCES lens_maps ON DELETE CASCADE,
    json TEXT NOT NULL
  );
  CREATE TABLE conflicts (
    key TEXT PRIMARY KEY REFERENCES lens_maps ON DELETE CASCADE,
    json TEXT NOT NULL
  );

  CREATE TABLE account (
    epoch INTEGER NOT NULL,
    user_id TEXT,
    email TEXT,
    owner_id TEXT,
    cursor INTEGER NOT NULL,
    last_sync_at TEXT
  );
  INSERT INTO account (epoch, cursor) VALUES (0, 0);

  CREATE TABLE reports (key TEXT PRIMARY KEY, json TEXT NOT NULL);
  `,

  // 3: optical curves and kit presets
  `
  ALTER TABLE lens_maps ADD curve TEXT NOT NULL DEFAULT 'linear';
  CREATE TABLE kit_presets (key TEXT PRIMARY KEY, json TEXT NOT NULL);
  `,
];
