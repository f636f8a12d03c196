import { sqlMigration } from './sql-migration';

export const caregivers = sqlMigration(
  'Caregivers1799280000008',
  `
  CREATE TABLE caregivers (
    id uuid PRIMARY KEY REFERENCES users,
    headline text NOT NULL DEFAULT '',
    bio text NOT NULL DEFAULT '',
    personality text[] NOT NULL DEFAULT '{}',
    care_types text[] NOT NULL DEFAULT '{}',
    years_experience int NOT NULL DEFAULT 0,
    hourly_rate int NOT NULL DEFAULT 0,
    languages text[] NOT NULL DEFAULT '{}',
    non_smoker boolean NOT NULL DEFAULT false,
    has_car boolean NOT NULL DEFAULT false,
    lat double precision,
    lng double precision,
    town text NOT NULL DEFAULT '',
    time_zone text NOT NULL DEFAULT 'UTC',
    radius_km int NOT NULL DEFAULT 10 CHECK (radius_km BETWEEN 1 AND 50),
    photo_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_ids) <= 6),
    photo_placeholder text,
    video_id uuid,
    paused boolean NOT NULL DEFAULT false,
    complete boolean NOT NULL DEFAULT false,
    account_active boolean NOT NULL DEFAULT true,
    listed boolean NOT NULL GENERATED ALWAYS AS (complete AND account_active AND NOT paused) STORED,
    verified_experience boolean NOT NULL DEFAULT false,
    verified_months int NOT NULL DEFAULT 0,
    verified_certifications int NOT NULL DEFAULT 0,
    pending_verification boolean NOT NULL DEFAULT false,
    fully_verified boolean NOT NULL
      GENERATED ALWAYS AS (verified_experience AND NOT pending_verification) STORED,
    rating_avg double precision,
    rating_count int NOT NULL DEFAULT 0,
    ranking_score double precision NOT NULL
  );

  CREATE TABLE caregiver_claims (
    id uuid PRIMARY KEY,
    caregiver_id uuid NOT NULL REFERENCES caregivers,
    kind text NOT NULL CHECK (kind IN ('experience', 'certification')),
    status text NOT NULL CHECK (status IN ('submitted', 'verified', 'rejected', 'expired')),
    version int NOT NULL,
    title text NOT NULL,
    care_type text,
    details text NOT NULL DEFAULT '',
    start_month text,
    end_month text CHECK (end_month >= start_month),
    referee jsonb,
    issuer text NOT NULL DEFAULT '',
    expires_on date,
    evidence_id uuid,
    priority boolean NOT NULL DEFAULT false,
    submitted_at timestamptz NOT NULL,
    checked_by text,
    checked_on date,
    rejection_reason text,
    warn_at timestamptz,
    expire_at timestamptz,
    CHECK (referee IS NOT NULL OR evidence_id IS NOT NULL),
    CHECK ((status = 'verified') = (checked_by IS NOT NULL AND checked_on IS NOT NULL))
  );
  CREATE INDEX claims_of_caregiver ON caregiver_claims (caregiver_id);
  CREATE INDEX claims_in_queue ON caregiver_claims ((NOT priority), submitted_at, id)
    WHERE status = 'submitted';
  CREATE INDEX claims_to_warn ON caregiver_claims (warn_at) WHERE warn_at IS NOT NULL;
  CREATE INDEX claims_to_expire ON caregiver_claims (expire_at) WHERE expire_at IS NOT NULL;
  `
);
