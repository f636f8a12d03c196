import { sqlMigration } from './sql-migration';

export const places = sqlMigration(
  'Places1799280000004',
  `
  -- The id is a digest of the name and area, so importing a file again adds nothing.
  CREATE TABLE streets (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    town text NOT NULL,
    region text NOT NULL,
    postcode text NOT NULL,
    country text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    words tsvector NOT NULL
  );
  CREATE INDEX streets_by_word ON streets USING gin (words) WITH (fastupdate = off);

  CREATE TABLE street_words (word text COLLATE "C" PRIMARY KEY);

  CREATE TABLE doors (
    street_id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    number_key text COLLATE "C" NOT NULL,
    number text NOT NULL,
    PRIMARY KEY (street_id, number_key)
  );
  `
);
