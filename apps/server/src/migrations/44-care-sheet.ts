import { sqlMigration } from './sql-migration';

export const careSheet = sqlMigration(
  'CareSheet1799280000044',
  `
  ALTER TABLE dependants
    ADD allergies text NOT NULL DEFAULT '',
    ADD medicines text NOT NULL DEFAULT '',
    ADD species text NOT NULL DEFAULT '',
    ADD vet_name text NOT NULL DEFAULT '',
    ADD vet_phone text NOT NULL DEFAULT '';

  CREATE TABLE emergency_contacts (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    relationship text NOT NULL,
    phone text NOT NULL
  );
  CREATE INDEX emergency_contacts_of_client ON emergency_contacts (client_id, id);
  `
);
