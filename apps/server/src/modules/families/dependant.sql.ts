import { MONTHS_AS_BABY, type DependantKind } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { utcDayOf } from './age.rules';

// All of these read the `dependants` rows called `d`.

/** Whole months, or NULL where no age was given. */
function monthsOld(now: Date): Sql {
  const age = sql`age(${utcDayOf(now)}::timestamp, d.age_from::timestamp)`;
  return sql`(12 * date_part('year', ${age}) + date_part('month', ${age}))::int`;
}

function listJson(fields: Sql, now: Date, which: Sql): Sql {
  const months = monthsOld(now);
  return sql`to_json(ARRAY(SELECT json_build_object(${fields}, 'ageYears', ${months} / 12,
    'ageMonths', CASE WHEN d.age_in_months AND ${months} < ${raw(`${MONTHS_AS_BABY}`)} THEN ${months} END
  ) FROM dependants d WHERE ${which} ORDER BY d.id))`;
}

/** A `DependantOutline` for each that meets the condition. */
export function dependantOutlinesAt(now: Date, which: Sql): Sql {
  return listJson(sql`'kind', d.kind`, now, which);
}

/** The same in full. */
export function dependantListAt(now: Date, which: Sql): Sql {
  return listJson(
    sql`'id', d.id, 'name', d.name, 'kind', d.kind, 'notes', d.notes,
      'allergies', d.allergies, 'medicines', d.medicines,
      'species', d.species, 'vetName', d.vet_name, 'vetPhone', d.vet_phone`,
    now,
    which
  );
}

/** An array, with repeats, of each `Proof` that suits a client's dependants, or those of one kind. */
export function suitedProofs(clientId: string, now: Date, kind?: DependantKind): Sql {
  const isUnder = (years: 1 | 4): Sql =>
    sql`d.age_from > ${utcDayOf(now)}::date - ${raw(`interval '${years} years'`)}`;
  return sql`ARRAY(
    SELECT unnest(CASE
      WHEN d.kind = 'pet' THEN '{pet_first_aid}'::text[]
      WHEN d.kind = 'elder' THEN '{personal_care, nursing}'
      WHEN d.age_from IS NULL THEN '{child_cpr}'
      WHEN ${isUnder(1)} THEN '{infants, child_cpr}'
      WHEN ${isUnder(4)} THEN '{toddlers, child_cpr}'
      ELSE '{school_age, child_cpr}' END)
    FROM dependants d WHERE d.client_id = ${clientId} AND d.kind = coalesce(${kind}, d.kind))`;
}
