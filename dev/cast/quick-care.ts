import {
  quickCareRoutes,
  type QuickCareRequest,
  type RouteReply,
  type RouteRequest,
} from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Client } from './families';

/** Two hours of babysitting at 25.00, now, from anyone who is free. The client needs a card. */
export function requestQuickCare(
  client: Client,
  details: Partial<RouteRequest<typeof quickCareRoutes.request>['body']> = {}
): Promise<QuickCareRequest> {
  return client.call(quickCareRoutes.request, {
    body: {
      careType: 'babysitter',
      description: 'I have been called in to work.',
      dependantIds: client.dependants.map(({ id }) => id),
      address: client.address,
      rate: '25.00',
      durationMin: 120,
      verifiedOnly: false,
      ...details,
    },
  });
}

export function acceptQuickCare(
  caregiver: Visitor,
  { id }: { id: string },
  arrivalMin = 15
): Promise<RouteReply<typeof quickCareRoutes.accept>> {
  return caregiver.call(quickCareRoutes.accept, { params: { id }, body: { arrivalMin } });
}
