import { placeRoutes } from '@tendnest/shared';
import { reads } from '../hooks';

export const usePlaceSearch = reads(placeRoutes.search, { keepPrevious: true });
export const useLocality = reads(placeRoutes.locate, { keepPrevious: true, staleTime: Infinity });
