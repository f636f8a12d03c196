import { numberText } from './quantities';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** Each unit's length in metres, and the smaller one that serves until there are 1,000 of it. */
const UNITS = {
  km: { length: 1000, small: 'm', smallLength: 1 },
  mi: { length: 1609.344, small: 'ft', smallLength: 0.3048 },
};

const toTenths = (value: number): number => Math.round(value * 10) / 10;

const lengthText = (value: number, unit: DistanceUnit): string =>
  `${numberText(value, Number.isInteger(value) ? 0 : 1)} ${unit}`;

/** "480 m", "2.4 km" and "12 km", or "650 ft", "1.5 mi" and "12 mi". */
export function distanceText(metres: number, unit: DistanceUnit): string {
  const { length, small, smallLength } = UNITS[unit];
  const inSmall = Math.round(metres / smallLength);
  if (inSmall < 1000) return `${numberText(inSmall)} ${small}`;
  const value = metres / length;
  return lengthText(value < 10 ? toTenths(value) : Math.round(value), unit);
}

/** "2.4 km", or "under 1 km": positions snapped to 500 m can say no more. */
export function roughDistanceText(metres: number, unit: DistanceUnit): string {
  return metres < UNITS[unit].length ? `under 1 ${unit}` : distanceText(metres, unit);
}

/** A radius as the API takes it, in whole kilometres. */
export function radiusToKm(radius: number, unit: DistanceUnit): number {
  return Math.round((radius * UNITS[unit].length) / 1000);
}

/** A radius that was chosen in whole miles comes back as those, and any other to a tenth. */
export function radiusFromKm(km: number, unit: DistanceUnit): number {
  const exact = (km * 1000) / UNITS[unit].length;
  const whole = Math.round(exact);
  return radiusToKm(whole, unit) === km ? whole : toTenths(exact);
}

/** "16 km", or "10 mi". */
export function radiusText(km: number, unit: DistanceUnit): string {
  return lengthText(radiusFromKm(km, unit), unit);
}
