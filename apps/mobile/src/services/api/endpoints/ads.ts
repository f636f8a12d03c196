import { adRoutes, MINUTE_MS } from '@tendnest/shared';
import { reads } from '../hooks';

export const useRunningAds = reads(adRoutes.running, { staleTime: 5 * MINUTE_MS });
