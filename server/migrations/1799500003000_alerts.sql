-- Up Migration

-- One row per install. platform is null when a rule arrived before the registration.
CREATE TABLE devices (
  anon_id uuid PRIMARY KEY,
  push_token text,
  platform text CHECK (platform IN ('ios', 'android'))
);

-- A hash index, because a token can exceed the size limit of a B-tree entry.
CREATE INDEX devices_push_token_index ON devices USING hash (push_token);

CREATE TABLE alert_rules (
  id uuid PRIMARY KEY,
  anon_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('above', 'below', 'change24h')),
  threshold_ft numeric(5, 2) NOT NULL,
  enabled boolean NOT NULL DEFAULT true,
  armed boolean NOT NULL DEFAULT true,
  last_fired_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX alert_rules_anon_id_index ON alert_rules (anon_id);

-- Down Migration

DROP TABLE alert_rules, devices;
