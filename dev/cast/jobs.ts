import {
  applicationRoutes,
  bookingRequestRoutes,
  jobRoutes,
  type BookingRequestDetail,
  type JobApplication,
  type OwnJobDetail,
  type RouteReply,
  type RouteRequest,
} from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Client } from './families';

type JobBody = RouteRequest<typeof jobRoutes.post>['body'];

export type JobDetails = Partial<Omit<JobBody, 'start'>> & {
  /** An instant, or a time on the clocks at the address, as "2027-03-12T08:00". */
  start: Date | string;
};

/** Three hours of babysitting at 20.00, at home. A `recurrence` sets the kind to match. */
export function jobBody(client: Client, { start, ...details }: JobDetails): JobBody {
  const repeating = details.recurrence?.until ? 'recurring' : 'long_term';
  return {
    careType: 'babysitter',
    kind: details.recurrence ? repeating : 'one_off',
    title: 'Evening babysitter',
    description: 'Supper, a bath and two stories.',
    dependantIds: client.dependants.map(({ id }) => id),
    address: client.address,
    rate: '20.00',
    start: typeof start === 'string' ? start : start.toISOString(),
    durationMin: details.end ? undefined : 180,
    ...details,
  };
}

export function postJob(client: Client, details: JobDetails): Promise<OwnJobDetail> {
  return client.call(jobRoutes.post, { body: jobBody(client, details) });
}

/** Needs a caregiver with a usual week, unless they were invited. */
export function applyTo(
  caregiver: Visitor,
  { id }: { id: string },
  note = "I'd be glad to help."
): Promise<JobApplication> {
  return caregiver.call(applicationRoutes.apply, { params: { id }, body: { note } });
}

export function invite(
  client: Visitor,
  { id }: { id: string },
  caregiver: { id: string },
  note = ''
): Promise<JobApplication> {
  const body = { caregiverId: caregiver.id, note };
  return client.call(applicationRoutes.invite, { params: { id }, body });
}

/** Asks one caregiver for what `postJob` would post. The client needs a card. */
export function requestBooking(
  client: Client,
  caregiver: { id: string },
  details: JobDetails & { expectedCost?: string }
): Promise<BookingRequestDetail> {
  const body = { ...jobBody(client, details), caregiverId: caregiver.id };
  return client.call(bookingRequestRoutes.make, { body });
}

export function acceptRequest(
  caregiver: Visitor,
  { id }: { id: string }
): Promise<RouteReply<typeof bookingRequestRoutes.accept>> {
  return caregiver.call(bookingRequestRoutes.accept, { params: { id } });
}
