-- Up Migration

-- Numeric time series from USGS and USACE, in feet, acre-feet and cubic feet per second.
CREATE TABLE readings (
  series text NOT NULL,
  observed_at timestamptz NOT NULL,
  value double precision NOT NULL,
  PRIMARY KEY (series, observed_at)
);

-- The latest parsed result of each NWS product.
CREATE TABLE weather_products (
  name text PRIMARY KEY,
  content jsonb NOT NULL
);

-- The polling schedule that replicas share.
CREATE TABLE source_polls (
  source text PRIMARY KEY,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'ok', 'error')),
  next_poll_at timestamptz NOT NULL,
  retry_after timestamptz,
  last_success_at timestamptz
);

-- Down Migration

DROP TABLE source_polls, weather_products, readings;
