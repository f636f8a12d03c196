import { sqlMigration } from './sql-migration';

export const platform = sqlMigration(
  'Platform1799280000000',
  `
  CREATE EXTENSION IF NOT EXISTS btree_gist;
  CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
  CREATE EXTENSION IF NOT EXISTS pg_trgm;

  CREATE UNLOGGED TABLE rate_limits (
    key text PRIMARY KEY,
    spent bigint NOT NULL,
    resets_at timestamptz NOT NULL
  );

  -- The shape that @socket.io/postgres-adapter asks for.
  CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial UNIQUE,
    created_at timestamptz DEFAULT now(),
    payload bytea
  );
  `
);
