import { sqlMigration } from './sql-migration';

export const moderation = sqlMigration(
  'Moderation1799280000018',
  `
  CREATE TABLE reports (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    author_id uuid NOT NULL REFERENCES users,
    reporter_id uuid NOT NULL REFERENCES users CHECK (reporter_id <> author_id),
    reason text NOT NULL,
    details text NOT NULL DEFAULT '',
    text text NOT NULL DEFAULT '',
    stars int,
    media_id uuid,
    status text NOT NULL DEFAULT 'open'
      CHECK (status IN ('open', 'removed', 'dismissed', 'restored')),
    created_at timestamptz NOT NULL,
    decision text,
    decided_at timestamptz CHECK ((decided_at IS NULL) = (status = 'open'))
  );
  CREATE UNIQUE INDEX reports_one_open ON reports (subject_id, kind, reporter_id, reason)
    WHERE status = 'open';
  CREATE INDEX reports_queue ON reports ((reason <> 'unsafe'), id) WHERE status = 'open';
  CREATE INDEX reports_closed ON reports (decided_at, id) WHERE status <> 'open';
  CREATE INDEX reports_of_author ON reports (author_id, subject_id);
  CREATE INDEX reports_of_reporter ON reports (reporter_id);

  CREATE TABLE standing_reasons (
    user_id uuid PRIMARY KEY REFERENCES users,
    reason text NOT NULL
  );

  CREATE INDEX users_by_name_part ON users USING gin (display_name gin_trgm_ops);
  `
);
