import type { ScreensOf } from '@/navigation';

export type BookingsScreens = {
  ConfirmPay: { bookingId: string };
};

export const bookingsScreens: ScreensOf<BookingsScreens> = {};
