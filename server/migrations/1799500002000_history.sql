-- Up Migration

-- The mean of each series per America/Chicago day. `revision` counts the changes to a row.
CREATE TABLE daily_means (
  series text NOT NULL,
  day_start timestamptz NOT NULL,
  value double precision NOT NULL,
  reading_count integer NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  PRIMARY KEY (series, day_start)
);

-- The backfill's recent fetches, which replicas share. An interrupted fetch stays 'started'.
CREATE TABLE backfill_attempts (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  series text NOT NULL,
  window_start timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'started' CHECK (status IN ('started', 'succeeded', 'failed')),
  started_at timestamptz NOT NULL,
  retry_at timestamptz,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE backfill_attempts, daily_means;
