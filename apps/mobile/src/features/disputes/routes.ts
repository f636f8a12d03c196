import type { ScreensOf } from '@/navigation';
import { DisputeScreen } from './screens/DisputeScreen';

export type DisputesScreens = {
  Dispute: { sessionId: string };
};

export const disputesScreens: ScreensOf<DisputesScreens> = { Dispute: DisputeScreen };
