import type { ScreensOf } from '@/navigation';
import { BookingRequestScreen } from './screens/BookingRequestScreen';

export type RequestsScreens = {
  BookingRequest: { requestId: string };
};

export const requestsScreens: ScreensOf<RequestsScreens> = {
  BookingRequest: BookingRequestScreen,
};
