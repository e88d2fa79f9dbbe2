-- Up Migration

CREATE TABLE places (
  id text PRIMARY KEY,
  -- One record of a places file.
  record jsonb NOT NULL,
  -- True when the operator imported the record, which stops the seed from replacing it.
  is_imported boolean NOT NULL
);

-- The operator's status of a place, with the lake level at that time.
CREATE TABLE place_statuses (
  place_id text PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  value text NOT NULL CHECK (value IN ('open', 'closed')),
  set_at timestamptz NOT NULL,
  level_ft double precision
);

-- Down Migration

DROP TABLE place_statuses, places;
