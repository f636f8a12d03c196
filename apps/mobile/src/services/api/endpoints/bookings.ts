import { bookingRoutes } from '@tendnest/shared';
import { reads, writes } from '../hooks';

export const useConfirmation = reads(bookingRoutes.read);
export const useAuthoriseBooking = writes(bookingRoutes.authorise);
export const useRecheckBooking = writes(bookingRoutes.recheck);
export const useAbandonBooking = writes(bookingRoutes.abandon);
