-- Up Migration

-- No column refers to a device, because contact would link its anonymous ID to a person.
CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('bug', 'suggestion')),
  message text NOT NULL,
  contact text,
  app_version text NOT NULL,
  sent_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration

DROP TABLE feedback;
