import { EARTH_RADIUS_M } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';

// Positions are unit vectors, so testing a radius takes three multiplications and no trigonometry.

const RADIUS = raw(`${EARTH_RADIUS_M}::float8`);

/** The `NEARNESS` of a point just beyond this radius. */
export function reachOf(metres: Sql): Sql {
  return sql`cos((${metres} + 0.5::float8) / ${RADIUS})`;
}

/** Selects x, y, z and `reach`. */
export function circleColumns(lat: Sql, lng: Sql, metres: Sql): Sql {
  return sql`
    cosd(${lat}) * cosd(${lng}) AS x, cosd(${lat}) * sind(${lng}) AS y, sind(${lat}) AS z,
    ${reachOf(metres)} AS reach`;
}

/** Bands run east to west, about 2 km wide. */
export function bandAt(lat: Sql): Sql {
  return sql`floor((${lat}) * 50)::int`;
}

/** The cosine of the angle between entry `e` and the position in `ask`. */
export const NEARNESS = sql`(e.x * ask.x + e.y * ask.y + e.z * ask.z)`;
export const METRES_AWAY = sql`(${RADIUS} * acos(least(${NEARNESS}, 1)))::int`;
