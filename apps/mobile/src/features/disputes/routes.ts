import type { ScreensOf } from '@/navigation';

export type DisputesScreens = {
  Dispute: { sessionId: string };
};

export const disputesScreens: ScreensOf<DisputesScreens> = {};
