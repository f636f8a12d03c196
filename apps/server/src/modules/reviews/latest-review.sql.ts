import sql from 'sql-template-tag';

/** The `text` and `stars` of the latest written review that families see of `caregivers c`. */
export const latestReviewJson = sql`(
  SELECT json_build_object('text', r.text, 'stars', r.stars) FROM reviews r
  WHERE r.caregiver_id = c.id AND NOT (r.removed OR r.words_withdrawn) AND r.text <> ''
  ORDER BY r.id DESC LIMIT 1)`;
