import { HOUR_MS, serviceRoutes } from '@tendnest/shared';
import { reads } from '../hooks';

export const useDeployment = reads(serviceRoutes.deployment, { offline: true, staleTime: HOUR_MS });
