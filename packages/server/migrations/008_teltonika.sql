-- The reporting intervals that a Teltonika device has confirmed. They are null from the moment a
-- command is sent until it is confirmed. A device without a row has never been sent a command.
-- The key is the IMEI, because the setting stays with the device when an import gives a tracker another one.
CREATE TABLE teltonika_intervals (
  imei text PRIMARY KEY,
  moving_interval_seconds integer CHECK (moving_interval_seconds > 0),
  parked_interval_seconds integer CHECK (parked_interval_seconds > 0),
  CHECK ((moving_interval_seconds IS NULL) = (parked_interval_seconds IS NULL))
);
