import { serviceRoutes } from '@tendnest/shared';
import { reads } from '../reads';

export const useDeployment = reads(serviceRoutes.deployment, {
  shows: [],
  fresh: 'hour',
  offline: true,
});
