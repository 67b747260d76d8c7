-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Goes up with each stored map. It is that map's version and the sync cursor.
  version integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz NOT NULL,
  tries integer NOT NULL,
  -- When each code of the last day was sent, newest first.
  sent_at timestamptz[] NOT NULL
);
CREATE INDEX ON sign_in_codes (expires_at);

CREATE TABLE lens_maps (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version integer NOT NULL,
  -- A hash of maker, name and axis. NULL once the map is deleted.
  live_key text,
  body json NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, version),
  UNIQUE (user_id, live_key)
);

-- json, unlike text and jsonb, takes a NUL character: it stays an escape.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  received_at timestamptz NOT NULL,
  body json NOT NULL
);
CREATE INDEX ON reports (received_at);
