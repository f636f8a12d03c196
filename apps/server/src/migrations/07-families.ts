import { sqlMigration } from './sql-migration';

export const families = sqlMigration(
  'Families1799280000007',
  `
  CREATE TABLE client_profiles (
    user_id uuid PRIMARY KEY REFERENCES users,
    care_types text[] NOT NULL,
    street text NOT NULL,
    town text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    -- The position snapped to about 500 m, from which every distance before a booking is measured.
    area_lat double precision NOT NULL,
    area_lng double precision NOT NULL,
    time_zone text NOT NULL,
    languages text[] NOT NULL,
    wants_non_smoker boolean NOT NULL,
    wants_car boolean NOT NULL,
    budget_per_hour integer CHECK (budget_per_hour > 0)
  );

  CREATE TABLE dependants (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('child', 'pet', 'elder')),
    age_years integer CHECK (age_years >= 0),
    notes text NOT NULL
  );
  CREATE INDEX dependants_of_client ON dependants (client_id, id);
  `
);
