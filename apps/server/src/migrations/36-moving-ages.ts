import { sqlMigration } from './sql-migration';

export const movingAges = sqlMigration(
  'MovingAges1799280000036',
  `
  ALTER TABLE dependants ADD age_from date, ADD age_in_months boolean NOT NULL DEFAULT false;
  -- An id begins with the millisecond at which its row was added.
  UPDATE dependants SET age_from =
    to_timestamp(('x' || left(replace(id::text, '-', ''), 12))::bit(48)::bigint / 1000)
      AT TIME ZONE 'UTC' - make_interval(years => age_years);
  ALTER TABLE dependants DROP age_years;
  `
);
