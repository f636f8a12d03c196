import { sqlMigration } from './sql-migration';

export const provenClaims = sqlMigration(
  'ProvenClaims1799280000034',
  `
  ALTER TABLE caregiver_claims
    DROP CONSTRAINT caregiver_claims_kind_check,
    ADD CONSTRAINT caregiver_claims_kind_check CHECK (
      kind IN ('experience', 'certification', 'identity', 'background_report', 'cover_photo')),
    DROP CONSTRAINT caregiver_claims_check1,
    ADD CONSTRAINT claims_have_evidence CHECK (
      referee IS NOT NULL OR evidence_id IS NOT NULL OR kind IN ('identity', 'background_report')),
    ADD certificate_type text,
    ADD tags text[] NOT NULL DEFAULT '{}',
    ADD issued_on date,
    ADD selfie_id uuid,
    ADD scan_request text,
    ADD taken_back boolean NOT NULL DEFAULT false,
    ADD needs_review boolean NOT NULL DEFAULT false,
    ADD reference_digest text UNIQUE,
    ADD reference_asked_at timestamptz,
    ADD reference_answer jsonb,
    ADD words_shown boolean NOT NULL DEFAULT false,
    ADD erase_files_at timestamptz;
  CREATE UNIQUE INDEX claims_held_once ON caregiver_claims (caregiver_id, kind)
    WHERE kind NOT IN ('experience', 'certification');
  CREATE INDEX claims_to_review ON caregiver_claims (id) WHERE needs_review;
  CREATE INDEX claims_with_files_to_erase ON caregiver_claims (erase_files_at)
    WHERE erase_files_at IS NOT NULL;

  ALTER TABLE caregivers
    ADD verified_certificate_types text[] NOT NULL DEFAULT '{}',
    ADD verified_tag_months jsonb NOT NULL DEFAULT '{}',
    ADD verified_care_types text[] NOT NULL DEFAULT '{}',
    ADD identity_verified boolean NOT NULL DEFAULT false,
    ADD background_report_verified boolean NOT NULL DEFAULT false,
    ADD approved_photo_id uuid;

  UPDATE caregiver_claims SET needs_review = true WHERE status = 'verified';
  UPDATE caregivers c SET verified_care_types = ARRAY(
    SELECT DISTINCT care_type FROM caregiver_claims
    WHERE caregiver_id = c.id AND kind = 'experience' AND status = 'verified')
  WHERE verified_experience;
  `
);
