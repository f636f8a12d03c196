import type { CaregiverSummary } from '@tendnest/shared';
import { snakeCase } from 'change-case';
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
  ratingAvg: 'c.rating_avg',
  ratingCount: 'c.rating_count',
  verifiedExperience: 'c.verified_experience',
  verifiedMonths: 'c.verified_months',
  verifiedCertifications: 'c.verified_certifications',
  pendingVerification: 'c.pending_verification',
  hasVideo: 'c.video_id IS NOT NULL',
} satisfies Record<keyof CaregiverSummary, string>);

const BLANK_SUMMARY = Object.fromEntries(SOURCES.map(([field]) => [field, null]));

/** Selects a `CaregiverSummary` from `caregivers c JOIN users u`. */
export const summaryColumns = raw(
  SOURCES.map(([field, source]) => `${source} AS ${snakeCase(field)}`).join(', ')
);

/** The same summary as one JSON value. */
export const summaryJson = raw(
  `json_build_object(${SOURCES.map(([field, source]) => `'${field}', ${source}`).join(', ')})`
);

/** The same summary without its field names, which are most of its bytes. */
export const summaryValues = raw(
  `json_build_array(${SOURCES.map(([, source]) => source).join(', ')})`
);

export function summaryFrom(values: unknown[]): CaregiverSummary {
  const summary: Record<string, unknown> = { ...BLANK_SUMMARY };
  SOURCES.forEach(([field], index) => (summary[field] = values[index]));
  return summary as CaregiverSummary;
}
