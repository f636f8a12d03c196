import { distanceText } from './quantities';

/** "2.4 km", or "under 1 km": positions snapped to 500 m can say no more. */
export function roughDistanceText(metres: number): string {
  return metres < 1000 ? 'under 1 km' : distanceText(metres);
}
