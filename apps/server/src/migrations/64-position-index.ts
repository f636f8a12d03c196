import { sqlMigration } from './sql-migration';

export const positionIndex = sqlMigration(
  'PositionIndex1799280000064',
  `DROP INDEX search_by_position;
  -- As keys, stars and rate rule an entry out before it is copied from the index.
  CREATE INDEX search_by_position
    ON search_entries (area, care, band, east, merit, star_tenths, hourly_rate)
    INCLUDE (traits, week_blocks, x, y, z, reach, caregiver_id, time_zone) WHERE merit >= 0`
);
