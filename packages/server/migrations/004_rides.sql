-- Lets a ride repeat its bike's owner_id under a foreign key.
CREATE UNIQUE INDEX bikes_id_and_owner_index ON bikes (id, owner_id);

CREATE TABLE rides (
  bike_id uuid NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL CHECK (ended_at > started_at),
  distance_km double precision NOT NULL CHECK (distance_km > 0),
  moving_duration_seconds double precision NOT NULL CHECK (moving_duration_seconds >= 0),
  avg_kmh double precision NOT NULL CHECK (avg_kmh >= 0),
  max_kmh double precision NOT NULL CHECK (max_kmh >= 0),
  kcal integer NOT NULL CHECK (kcal >= 0),
  co2_kg double precision NOT NULL CHECK (co2_kg >= 0),
  -- Both are fixed when the ride is first recorded.
  weight_kg double precision NOT NULL CHECK (weight_kg > 0),
  co2_kg_per_km double precision NOT NULL CHECK (co2_kg_per_km >= 0),
  polyline text NOT NULL,
  PRIMARY KEY (bike_id, id),
  FOREIGN KEY (bike_id, owner_id) REFERENCES bikes (id, owner_id) ON DELETE CASCADE
);
CREATE INDEX rides_id_index ON rides (id);
CREATE INDEX rides_bike_start_index ON rides (bike_id, started_at, id);
CREATE INDEX rides_owner_start_index ON rides (owner_id, started_at, id);

-- Positions in these intervals belong to no ride, so that a resent ride stays deleted.
CREATE TABLE deleted_rides (
  bike_id uuid NOT NULL REFERENCES bikes ON DELETE CASCADE,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL CHECK (ended_at > started_at),
  PRIMARY KEY (bike_id, ended_at)
);

-- Intervals of positions whose rides must be computed at due_at.
-- Ingest only inserts here, so it never waits for the ride job's row locks.
CREATE TABLE pending_ride_updates (
  bike_id uuid NOT NULL REFERENCES bikes ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL CHECK (ended_at >= started_at),
  due_at timestamptz NOT NULL,
  PRIMARY KEY (bike_id, id)
);
CREATE INDEX pending_ride_updates_due_index ON pending_ride_updates (due_at);
