import { serviceRoutes, supportRoutes } from '@tendnest/shared';
import { reads } from '../reads';

export const useDeployment = reads(serviceRoutes.deployment, {
  shows: ['deployment'],
  fresh: 'hour',
  offline: true,
});

/** The operator's own pages, or else the server's. */
export function useHelpLinks(): Record<'terms' | 'privacy' | 'support', string> {
  const links = useDeployment().data?.links;
  return {
    terms: links?.terms ?? serviceRoutes.terms.path,
    privacy: links?.privacy ?? serviceRoutes.privacy.path,
    support: links?.support ?? supportRoutes.page.path,
  };
}
