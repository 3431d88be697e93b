CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which towns are compared: lower case, without accents, and with one space for each run of spaces and hyphens.
CREATE FUNCTION normalize_town(town text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN regexp_replace(lower(unaccent('unaccent', town)), '[\s-]+', ' ', 'g');

CREATE TABLE dealers (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (name <> ''),
  city text NOT NULL CHECK (city <> ''),
  normalized_city text NOT NULL GENERATED ALWAYS AS (normalize_town(city)) STORED,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  opens_at text NOT NULL,
  address text,
  phone text,
  UNIQUE (normalized_city, name, city, lat, lon)
);
