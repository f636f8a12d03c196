import { sqlMigration } from './sql-migration';

export const media = sqlMigration(
  'Media1799280000003',
  `
  CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    -- A member, or the operator who made an ad.
    owner_id uuid NOT NULL,
    purpose text NOT NULL,
    kind text NOT NULL,
    state text NOT NULL CHECK (state IN ('loose', 'attached', 'released')),
    width int NOT NULL,
    height int NOT NULL,
    placeholder text NOT NULL,
    duration_seconds real NOT NULL,
    sizes jsonb NOT NULL,
    viewer_ids uuid[] NOT NULL DEFAULT '{}',
    held_for uuid[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    discard_at timestamptz,
    convert_at timestamptz
  );
  CREATE INDEX uploads_of_owner ON uploads (owner_id);
  CREATE INDEX uploads_to_discard ON uploads (discard_at) WHERE discard_at IS NOT NULL;
  CREATE INDEX uploads_to_convert ON uploads (convert_at) WHERE convert_at IS NOT NULL;
  `
);
