import { sqlMigration } from './sql-migration';

export const usualHours = sqlMigration(
  'UsualHours1799280000070',
  `
  -- The inverse of week_minutes: all of a period during which a zone's clocks show these minutes.
  CREATE FUNCTION usual_hours(minutes int4multirange, starts timestamptz, ends timestamptz, zone text)
  RETURNS tstzmultirange LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
  DECLARE
    a_sunday constant timestamptz := '1899-12-31 00:00Z';
    a_week constant interval := '168 hours';
    hours tstzmultirange := '{}';
    ahead interval;
    steady timestamptz;
    probe timestamptz;
    stride int;
  BEGIN
    WHILE starts < ends LOOP
      -- Finds the last minute before the clocks change. None changes back within the first stride.
      ahead := starts AT TIME ZONE zone - starts AT TIME ZONE 'UTC';
      steady := date_bin('1 minute', starts, a_sunday);
      stride := 16384;
      WHILE stride > 0 AND steady < ends LOOP
        probe := steady + make_interval(mins => stride);
        IF probe AT TIME ZONE zone - probe AT TIME ZONE 'UTC' = ahead THEN
          steady := probe;
        ELSE
          stride := stride / 2;
        END IF;
      END LOOP;
      steady := least(steady + interval '1 minute', ends);
      hours := hours + multirange(tstzrange(starts, steady)) * (
        SELECT coalesce(range_agg(tstzrange(
          sunday + make_interval(mins => lower(span)), sunday + make_interval(mins => upper(span)))), '{}')
        FROM generate_series(date_bin(a_week, starts, a_sunday - ahead), steady, a_week) sunday,
          unnest(minutes) span);
      starts := steady;
    END LOOP;
    RETURN hours;
  END $$;
  `
);
