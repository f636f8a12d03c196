import { adRoutes } from '@tendnest/shared';
import { reads } from '../reads';

export const useRunningAds = reads(adRoutes.running, { shows: [], fresh: 'minutes' });
