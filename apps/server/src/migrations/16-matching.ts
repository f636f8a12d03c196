import { sqlMigration } from './sql-migration';

export const matching = sqlMigration(
  'Matching1799280000016',
  `
  CREATE FUNCTION metres_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS int
  IMMUTABLE PARALLEL SAFE
  RETURN round(2 * 6371000 * asin(sqrt(least(1,
    sin(radians(lat2 - lat1) / 2) ^ 2
    + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2))));

  -- How many degrees a circle reaches north, and east, of its centre, with 5 m to spare.
  CREATE FUNCTION lat_span(metres int) RETURNS float8 IMMUTABLE PARALLEL SAFE
  RETURN degrees((metres + 5) / 6371000::float8);

  CREATE FUNCTION lng_span(lat float8, metres int) RETURNS float8 IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN abs(lat) + lat_span(metres + 1) >= 90 THEN 360
    ELSE asind(sind(lat_span(metres)) / cosd(lat)) END;

  -- An area is one degree of latitude by one of longitude.
  CREATE FUNCTION area_at(lat float8, lng float8) RETURNS int IMMUTABLE PARALLEL SAFE
  RETURN (floor(lat)::int + 90) * 360 + (floor(lng)::int + 540) % 360;

  -- "east" is the centre's longitude counted from each area's western edge, so it never wraps.
  CREATE FUNCTION areas_within(lat float8, lng float8, metres int)
  RETURNS TABLE (area int, east float8) LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE ROWS 2 AS $$
  DECLARE
    westmost int := floor(lng - least(lng_span(lat, metres), 180));
    eastmost int := least(floor(lng + lng_span(lat, metres)), westmost + 359);
  BEGIN
    FOR south IN greatest(floor(lat - lat_span(metres)), -90) .. least(floor(lat + lat_span(metres)), 89) LOOP
      FOR west IN westmost .. eastmost LOOP
        area := area_at(south, west);
        east := lng - west;
        RETURN NEXT;
      END LOOP;
    END LOOP;
  END $$;

  -- One bit for each three hours of the week that these minutes touch.
  CREATE FUNCTION week_blocks(minutes int4multirange) RETURNS bigint
  LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
  DECLARE
    bits bigint := 0;
    block int;
  BEGIN
    WHILE NOT isempty(minutes) LOOP
      block := lower(minutes) / 180;
      bits := bits | (1::bigint << block);
      minutes := minutes * int4multirange(int4range((block + 1) * 180, NULL));
    END LOOP;
    RETURN bits;
  END $$;

  -- A row for each area that a listed caregiver travels to and each type of care they offer, so
  -- that a search reads one stretch of one index.
  CREATE TABLE search_entries (
    caregiver_id uuid NOT NULL,
    x float8 NOT NULL,
    y float8 NOT NULL,
    z float8 NOT NULL,
    reach float8 NOT NULL,
    traits bigint NOT NULL,
    week_blocks bigint NOT NULL,
    area int NOT NULL,
    east real NOT NULL,
    rating_key int NOT NULL,
    hourly_rate int NOT NULL,
    care smallint NOT NULL,
    band smallint NOT NULL,
    merit smallint NOT NULL,
    star_tenths smallint NOT NULL,
    time_zone text NOT NULL,
    PRIMARY KEY (caregiver_id, area, care),
    CHECK (hourly_rate > 0 AND rating_key < 0 AND merit >= 0)
  ) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
  -- Every row meets all three conditions. A query states one of them to choose its index, since a
  -- plan made without the search's values cannot tell them apart.
  CREATE INDEX search_by_rate ON search_entries (area, care, hourly_rate, caregiver_id)
    INCLUDE (star_tenths, traits, week_blocks, x, y, z, reach, time_zone) WHERE hourly_rate > 0;
  CREATE INDEX search_by_rating ON search_entries (area, care, rating_key, caregiver_id)
    INCLUDE (hourly_rate, traits, week_blocks, x, y, z, reach, star_tenths, time_zone) WHERE rating_key < 0;
  CREATE INDEX search_by_position ON search_entries (area, care, band, east, merit)
    INCLUDE (star_tenths, traits, week_blocks, x, y, z, reach, hourly_rate, caregiver_id, time_zone)
    WHERE merit >= 0;

  -- What a listed caregiver's card shows, as the text of a JSON array.
  CREATE TABLE search_cards (
    caregiver_id uuid NOT NULL,
    card text NOT NULL,
    PRIMARY KEY (caregiver_id) INCLUDE (card)
  ) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

  CREATE TABLE favourites (
    client_id uuid NOT NULL REFERENCES users,
    caregiver_id uuid NOT NULL REFERENCES caregivers,
    id uuid NOT NULL,
    PRIMARY KEY (client_id, caregiver_id)
  );
  CREATE INDEX favourites_of_caregiver ON favourites (caregiver_id);

  CREATE INDEX jobs_in_feed
    ON jobs (area_at(area_lat, area_lng), urgent, id, area_lat, area_lng)
    WHERE status = 'open';
  `
);
