import type { CaregiverSummary } from '@tendnest/shared';
import { raw } from 'sql-template-tag';

const SOURCES = Object.entries({
  id: 'c.id',
  displayName: 'u.display_name',
  photoUrl: 'u.photo_url',
  photoPlaceholder: 'c.photo_placeholder',
  headline: 'c.headline',
  town: 'c.town',
  careTypes: 'c.care_types',
  yearsExperience: 'c.years_experience',
  hourlyRate: 'c.hourly_rate',
  rates: 'c.rates',
  ratingAvg: 'c.rating_avg',
  ratingCount: 'c.rating_count',
  verifiedExperience: 'c.verified_experience',
  verifiedMonths: 'c.verified_months',
  verifiedCertifications: 'c.verified_certifications',
  verifiedTagMonths: 'c.verified_tag_months',
  verifiedCertificateTypes: 'c.verified_certificate_types',
  identityVerified: 'c.identity_verified',
  backgroundReportVerified: 'c.background_report_verified',
  pendingVerification: 'c.pending_verification',
  hasVideo: 'c.video_id IS NOT NULL',
} satisfies Record<keyof CaregiverSummary, string>);

/** A `CaregiverSummary` as JSON, from `caregivers c JOIN users u`. */
export const summaryJson = raw(
  `json_build_object(${SOURCES.map(([field, source]) => `'${field}', ${source}`).join(', ')})`
);
