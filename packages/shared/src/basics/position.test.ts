import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceInMetres, snapPosition } from './position';

const degrees = (bound) => fc.integer({ min: -bound * 1e6, max: bound * 1e6 }).map((n) => n / 1e6);
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });

test('London to Paris is 344 km', () => {
  const metres = distanceInMetres({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });
  expect(Math.round(metres / 1000)).toBe(344);
});

test('distance crosses the antimeridian', () => {
  const metres = distanceInMetres({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 });
  expect(Math.round(metres)).toBe(222);
});

test('snapping stays within the cell, and a centre stays put', () => {
  fc.assert(
    fc.property(anywhere, (position) => {
      const snapped = snapPosition(position);
      expect(distanceInMetres(position, snapped)).toBeLessThan(450);
      expect(snapPosition(snapped)).toEqual(snapped);
    }),
    { seed: 3, numRuns: 1000 }
  );
});

test('homes 300 m apart in one cell cannot be told apart', () => {
  const centre = snapPosition({ lat: 40.7, lng: -74 });
  expect(snapPosition({ ...centre, lat: centre.lat + 0.0014 })).toEqual(centre);
  expect(snapPosition({ ...centre, lat: centre.lat - 0.0014 })).toEqual(centre);
});
