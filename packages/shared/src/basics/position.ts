import { z } from 'zod';

export const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
const GRID_ROWS = 40_000;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.output<typeof positionSchema>;

export function distanceInMetres(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function cellCentre(degrees: number, span: number, cells: number): number {
  const index = Math.min(cells - 1, Math.floor((degrees / span + 0.5) * cells));
  return ((index + 0.5) / cells - 0.5) * span;
}

/**
 * The centre of the 500 m cell around a position. Every distance before a booking is measured
 * between such centres, so no number of searches can narrow a home down further.
 */
export function snapPosition(position: Position): Position {
  const lat = cellCentre(position.lat, 180, GRID_ROWS);
  const columns = Math.ceil(2 * GRID_ROWS * Math.cos(lat * RADIANS));
  return { lat, lng: cellCentre(position.lng, 360, columns) };
}
