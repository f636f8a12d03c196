import { bookingRoutes, type BookingToConfirm } from '@tendnest/shared';
import { amend, type Amendment } from '../amendments';
import { reads } from '../reads';
import { writes } from '../writes';

const changes = ['sessions', 'jobs', 'money'] as const;
const PAYING = {
  changes,
  fromReply: ({ booking }: { booking: BookingToConfirm }): Amendment[] => [
    amend(bookingRoutes.read, () => booking, { params: { id: booking.id } }),
  ],
};

export const useConfirmation = reads(bookingRoutes.read, { shows: changes, fresh: 'once' });
export const useAuthoriseBooking = writes(bookingRoutes.authorise, {
  ...PAYING,
  showsUnknown: true,
});
export const useRecheckBooking = writes(bookingRoutes.recheck, PAYING);
export const useAbandonBooking = writes(bookingRoutes.abandon, { changes });
