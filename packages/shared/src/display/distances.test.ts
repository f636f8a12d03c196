import { expect, test } from 'vitest';
import { distanceText, radiusFromKm, radiusText, radiusToKm, roughDistanceText } from './distances';

const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

test('miles give way to feet at close range', () => {
  const texts = [20, 200, 305, 2440, 19_900].map((metres) => distanceText(metres, 'mi'));
  expect(texts).toEqual(['66 ft', '656 ft', '0.2 mi', '1.5 mi', '12 mi']);
  expect(roughDistanceText(1500, 'mi')).toBe('under 1 mi');
});

test('a radius in whole miles survives being kept in whole kilometres', () => {
  const miles = upTo(31);
  expect(miles.map((radius) => radiusFromKm(radiusToKm(radius, 'mi'), 'mi'))).toEqual(miles);
});

test('a radius in kilometres survives being shown in miles and typed again', () => {
  const kilometres = upTo(50);
  expect(kilometres.map((km) => radiusToKm(radiusFromKm(km, 'mi'), 'mi'))).toEqual(kilometres);
  expect([15, 16].map((km) => radiusText(km, 'mi'))).toEqual(['9.3 mi', '10 mi']);
});
