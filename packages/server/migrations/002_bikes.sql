CREATE TABLE trackers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  frame_number text NOT NULL,
  normalized_frame_number text NOT NULL UNIQUE,
  tracker_code_hash text NOT NULL,
  secret_hash text UNIQUE DEFERRABLE,
  imei text UNIQUE DEFERRABLE,
  -- A locked tracker cannot be paired until an operator releases it.
  locked boolean NOT NULL DEFAULT false,
  -- The end of the most recent pairing. Null if the tracker has had no earlier owner.
  unpaired_at timestamptz,
  -- The only data kept while the tracker is unpaired. Pairing moves both to bike_states.
  unpaired_fix json,
  unpaired_report_at timestamptz,
  CHECK (secret_hash IS NOT NULL OR imei IS NOT NULL)
);

-- One row for each pairing of a tracker with an owner.
CREATE TABLE bikes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tracker_id uuid NOT NULL REFERENCES trackers,
  nickname text NOT NULL CHECK (length(nickname) BETWEEN 1 AND 40),
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'stolen', 'unpaired')),
  paired_at timestamptz NOT NULL
);
CREATE INDEX bikes_owner_index ON bikes (owner_id);
CREATE UNIQUE INDEX bikes_paired_tracker_index ON bikes (tracker_id) WHERE state <> 'unpaired';

-- Every report rewrites its bike's row. The fillfactor leaves room for heap-only updates,
-- and json is written and read without the conversion that jsonb needs.
CREATE TABLE bike_states (
  bike_id uuid PRIMARY KEY REFERENCES bikes ON DELETE CASCADE,
  last_report_at timestamptz,
  latest_fix json,
  detection_state json
) WITH (fillfactor = 50);

CREATE TABLE positions (
  -- The two triggers below stand for REFERENCES bikes ON DELETE CASCADE. PostgreSQL checks
  -- a foreign key for each row, which would double the time to insert a backlog.
  bike_id uuid NOT NULL,
  ts timestamptz NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  speed_kmh double precision NOT NULL CHECK (speed_kmh >= 0),
  accuracy_m double precision CHECK (accuracy_m >= 0),
  battery_pct smallint CHECK (battery_pct BETWEEN 0 AND 100),
  moving boolean NOT NULL,
  PRIMARY KEY (bike_id, ts)
);

CREATE FUNCTION check_position_bike_ids() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  bike_ids uuid[] := ARRAY(SELECT DISTINCT bike_id FROM new_positions);
  -- The lock makes a concurrent deletion of the bike wait for this transaction.
  locked_bike_ids uuid[] := ARRAY(SELECT id FROM bikes WHERE id = ANY(bike_ids) FOR KEY SHARE);
BEGIN
  IF cardinality(locked_bike_ids) < cardinality(bike_ids) THEN
    RAISE foreign_key_violation USING MESSAGE = 'positions.bike_id must be the id of a row in bikes';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER positions_inserted AFTER INSERT ON positions
  REFERENCING NEW TABLE AS new_positions
  FOR EACH STATEMENT EXECUTE FUNCTION check_position_bike_ids();

CREATE FUNCTION delete_bike_positions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM positions WHERE bike_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TRIGGER bike_deleted AFTER DELETE ON bikes
  FOR EACH ROW EXECUTE FUNCTION delete_bike_positions();
