-- Up Migration

CREATE TABLE warning_subscriptions (
  device_id uuid PRIMARY KEY,
  push_token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  -- These types cannot hold a location more precise than 0.01 degrees.
  lat_rounded numeric(4, 2) NOT NULL,
  lon_rounded numeric(5, 2) NOT NULL,
  updated_at timestamptz NOT NULL,
  -- Every position that rounds to the stored one. In hundredths of a degree its corners are exact.
  cell polygon GENERATED ALWAYS AS (
    polygon(box(
      point(lon_rounded * 100 - 0.5, lat_rounded * 100 - 0.5),
      point(lon_rounded * 100 + 0.5, lat_rounded * 100 + 0.5)
    ))
  ) STORED
);

CREATE INDEX warning_subscriptions_cell_index ON warning_subscriptions USING gist (cell);

-- The latest version of each warning event.
CREATE TABLE warnings (
  event_key text PRIMARY KEY,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  threat_level smallint NOT NULL,
  -- A Warning. jsonb would reject some strings that JSON allows, such as "\u0000".
  content json NOT NULL
);

-- Both the queue of notifications to send and the record of those already sent.
CREATE TABLE warning_deliveries (
  device_id uuid NOT NULL REFERENCES warning_subscriptions ON DELETE CASCADE,
  event_key text NOT NULL REFERENCES warnings ON DELETE CASCADE,
  platform text NOT NULL,
  -- The lowest value is sent first.
  priority smallint NOT NULL,
  -- The highest level queued for this device so far.
  threat_level smallint NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  -- NULL after the provider has accepted or permanently refused the push.
  next_attempt_at timestamptz,
  PRIMARY KEY (device_id, event_key)
);

CREATE INDEX warning_deliveries_event_index ON warning_deliveries (event_key);
CREATE INDEX warning_deliveries_queue_index ON warning_deliveries (platform, priority, next_attempt_at)
  WHERE next_attempt_at IS NOT NULL;

-- Prevents a delayed PUT from recreating a deleted subscription.
CREATE TABLE deleted_device_ids (
  device_id_sha256 bytea PRIMARY KEY,
  deleted_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE deleted_device_ids, warning_deliveries, warnings, warning_subscriptions;
