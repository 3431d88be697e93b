ALTER TABLE bikes
  ADD speed_alert_enabled boolean NOT NULL DEFAULT true,
  ADD fall_alert_enabled boolean NOT NULL DEFAULT true,
  ADD moved_alert_enabled boolean NOT NULL DEFAULT true,
  ADD geofence_alert_enabled boolean NOT NULL DEFAULT true,
  ADD moved_alert_suppressed_until timestamptz,
  -- Maintained by the triggers on alerts, so that reading it does not scan them.
  ADD unread_alert_count integer NOT NULL DEFAULT 0 CHECK (unread_alert_count >= 0);

CREATE TABLE geofences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  bike_id uuid NOT NULL REFERENCES bikes ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  radius_m integer NOT NULL CHECK (radius_m BETWEEN 50 AND 5000),
  notify_enter boolean NOT NULL,
  notify_exit boolean NOT NULL,
  -- Null until the bike has a fix.
  last_inside boolean
);
CREATE INDEX geofences_bike_index ON geofences (bike_id);

-- The identity of every event that a tracker has reported, so that a resent event is evaluated once.
CREATE TABLE sensor_events (
  bike_id uuid NOT NULL REFERENCES bikes ON DELETE CASCADE,
  ts timestamptz NOT NULL,
  type text NOT NULL CHECK (type IN ('fall', 'moved')),
  PRIMARY KEY (bike_id, ts, type)
);

-- One row holds an Alert and its TrackerEvent.
CREATE TABLE alerts (
  bike_id uuid NOT NULL REFERENCES bikes ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Orders the alerts that have the same sent_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  sent_at timestamptz NOT NULL,
  read boolean NOT NULL DEFAULT false,
  acknowledged boolean NOT NULL DEFAULT false,
  type text NOT NULL CHECK (type IN ('speed', 'fall', 'moved', 'geofence_enter', 'geofence_exit')),
  ts timestamptz NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lon double precision CHECK (lon BETWEEN -180 AND 180),
  speed_kmh double precision,
  -- Not a foreign key, because an alert outlives its geofence.
  geofence_id uuid,
  geofence_name text,
  PRIMARY KEY (bike_id, id),
  CHECK ((lat IS NULL) = (lon IS NULL)),
  CHECK ((geofence_name IS NOT NULL) = (type IN ('geofence_enter', 'geofence_exit')))
);
CREATE INDEX alerts_inbox_index ON alerts (bike_id, sent_at, sequence_number);
CREATE INDEX alerts_fall_index ON alerts (bike_id, ts) WHERE type = 'fall';

CREATE FUNCTION update_unread_alert_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE bikes SET unread_alert_count = unread_alert_count + delta
    FROM (SELECT bike_id, count(*) AS delta FROM new_alerts WHERE NOT read GROUP BY bike_id) AS changes
    WHERE bikes.id = bike_id;
  ELSIF TG_OP = 'DELETE' THEN
    UPDATE bikes SET unread_alert_count = unread_alert_count - delta
    FROM (SELECT bike_id, count(*) AS delta FROM old_alerts WHERE NOT read GROUP BY bike_id) AS changes
    WHERE bikes.id = bike_id;
  ELSE
    UPDATE bikes SET unread_alert_count = unread_alert_count + delta
    FROM (
      SELECT bike_id, sum(row_delta) AS delta
      FROM (
        SELECT bike_id, 1 AS row_delta FROM new_alerts WHERE NOT read
        UNION ALL
        SELECT bike_id, -1 FROM old_alerts WHERE NOT read
      ) AS unread_rows
      GROUP BY bike_id
    ) AS changes
    WHERE bikes.id = bike_id AND delta <> 0;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER alerts_inserted AFTER INSERT ON alerts
  REFERENCING NEW TABLE AS new_alerts
  FOR EACH STATEMENT EXECUTE FUNCTION update_unread_alert_counts();
CREATE TRIGGER alerts_updated AFTER UPDATE ON alerts
  REFERENCING OLD TABLE AS old_alerts NEW TABLE AS new_alerts
  FOR EACH STATEMENT EXECUTE FUNCTION update_unread_alert_counts();
CREATE TRIGGER alerts_deleted AFTER DELETE ON alerts
  REFERENCING OLD TABLE AS old_alerts
  FOR EACH STATEMENT EXECUTE FUNCTION update_unread_alert_counts();

-- A row is deleted when the mail server accepts its email, or when the alert no longer needs one.
CREATE TABLE pending_alert_emails (
  bike_id uuid NOT NULL,
  alert_id uuid NOT NULL,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (bike_id, alert_id),
  FOREIGN KEY (bike_id, alert_id) REFERENCES alerts ON DELETE CASCADE
);
CREATE INDEX pending_alert_emails_due_index ON pending_alert_emails (due_at);

ALTER TABLE users ADD next_alert_email_at timestamptz NOT NULL DEFAULT '-infinity';

-- Each server process listens on this channel and closes the session's push connections.
CREATE FUNCTION notify_session_deleted() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('session_deleted', json_build_object('id', OLD.id, 'userId', OLD.user_id)::text);
  RETURN NULL;
END $$;

CREATE TRIGGER session_deleted AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_session_deleted();
