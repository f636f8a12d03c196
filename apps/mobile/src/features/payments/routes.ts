import type { ScreensOf } from '@/navigation';

export type PaymentsScreens = {
  Cards: undefined;
  PaymentHistory: undefined;
  Receipt: { sessionId: string };
};

export const paymentsScreens: ScreensOf<PaymentsScreens> = {};
