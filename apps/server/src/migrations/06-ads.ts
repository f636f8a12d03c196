import { sqlMigration } from './sql-migration';

export const ads = sqlMigration(
  'Ads1799280000006',
  `
  CREATE TABLE ads (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    link text NOT NULL CHECK (link LIKE 'https://%'),
    image_id uuid NOT NULL,
    running boolean NOT NULL
  );
  `
);
