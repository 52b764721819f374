-- Up Migration

CREATE TABLE strikes (
  -- Nanoseconds since the Unix epoch.
  time_ns bigint NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  PRIMARY KEY (time_ns, lat, lon)
);

-- Down Migration

DROP TABLE strikes;
