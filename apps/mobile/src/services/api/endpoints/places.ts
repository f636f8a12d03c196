import { placeRoutes } from '@tendnest/shared';
import { reads } from '../reads';

export const usePlaceSearch = reads(placeRoutes.search, {
  shows: [],
  fresh: 'minutes',
  keepPrevious: true,
});
export const useLocality = reads(placeRoutes.locate, {
  shows: [],
  fresh: 'hour',
  keepPrevious: true,
});
