import type { ScreensOf } from '@/navigation';
import { CardsScreen } from './screens/CardsScreen';
import { PaymentHistoryScreen } from './screens/PaymentHistoryScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';

export type PaymentsScreens = {
  Cards: undefined;
  PaymentHistory: undefined;
  Receipt: { sessionId: string };
};

export const paymentsScreens: ScreensOf<PaymentsScreens> = {
  Cards: CardsScreen,
  PaymentHistory: PaymentHistoryScreen,
  Receipt: ReceiptScreen,
};
