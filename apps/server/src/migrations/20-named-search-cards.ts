import { sqlMigration } from './sql-migration';

export const namedSearchCards = sqlMigration(
  'NamedSearchCards1799280000020',
  `
  UPDATE search_cards SET card = json_build_object(
    'summary', (
      SELECT json_object_agg(field, card::json -> 0 -> (place::int - 1))
      FROM unnest(ARRAY[
        'id', 'displayName', 'photoUrl', 'photoPlaceholder', 'headline', 'town', 'careTypes',
        'yearsExperience', 'hourlyRate', 'ratingAvg', 'ratingCount', 'verifiedExperience',
        'verifiedMonths', 'verifiedCertifications', 'pendingVerification', 'hasVideo'
      ]) WITH ORDINALITY AS fields (field, place)),
    'lat', card::json -> 1, 'lng', card::json -> 2, 'languages', card::json -> 3,
    'nonSmoker', card::json -> 4, 'hasCar', card::json -> 5);
  `
);
