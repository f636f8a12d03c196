import type { ScreensOf } from '@/navigation';
import { CancelSessionScreen } from './screens/CancelSessionScreen';
import { ConfirmPayScreen } from './screens/ConfirmPayScreen';

export type BookingsScreens = {
  ConfirmPay: { bookingId: string };
  CancelSession: { sessionId: string };
};

export const bookingsScreens: ScreensOf<BookingsScreens> = {
  ConfirmPay: ConfirmPayScreen,
  CancelSession: CancelSessionScreen,
};
