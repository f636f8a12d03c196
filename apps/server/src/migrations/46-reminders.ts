import { sqlMigration } from './sql-migration';

export const reminders = sqlMigration(
  'Reminders1799280000046',
  `
  CREATE TABLE job_digests (
    id uuid PRIMARY KEY REFERENCES users,
    covered_until timestamptz NOT NULL,
    due_at timestamptz
  );
  CREATE INDEX ON job_digests (due_at) WHERE due_at IS NOT NULL;

  CREATE TABLE session_reminders (
    id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    ahead text CHECK (ahead IN ('day', 'hour')),
    due_at timestamptz
  );
  CREATE INDEX ON session_reminders (due_at) WHERE due_at IS NOT NULL;

  -- However a session is booked, moved or ended, its reminders are planned afresh before the first.
  CREATE FUNCTION plan_reminders() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    planning_at timestamptz := NEW.starts_at - interval '27 hours';
  BEGIN
    UPDATE session_reminders SET ahead = NULL, due_at = planning_at WHERE id = NEW.id;
    IF NOT FOUND AND NEW.status = 'scheduled' THEN
      INSERT INTO session_reminders (id, due_at) VALUES (NEW.id, planning_at);
    END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER plan_reminders AFTER INSERT ON sessions
    FOR EACH ROW WHEN (NEW.status = 'scheduled') EXECUTE FUNCTION plan_reminders();
  CREATE TRIGGER replan_reminders AFTER UPDATE ON sessions
    FOR EACH ROW WHEN (OLD.status <> NEW.status OR OLD.starts_at <> NEW.starts_at)
    EXECUTE FUNCTION plan_reminders();

  INSERT INTO session_reminders (id, due_at)
  SELECT id, starts_at - interval '27 hours' FROM sessions WHERE status = 'scheduled';
  `
);
