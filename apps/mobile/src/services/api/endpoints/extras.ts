import { extraRoutes, type ExtraStatus } from '@tendnest/shared';
import { amend, type Amendment } from '../amendments';
import { reads } from '../reads';
import { writes } from '../writes';

const changes = ['sessions', 'money'] as const;

const fromReply = ({ id, status }: { id: string; status: ExtraStatus }): Amendment[] => [
  amend(extraRoutes.ofSession, (shown) => ({
    ...shown,
    items: shown.items.map((extra) => (extra.id === id ? { ...extra, status } : extra)),
  })),
];

export const useExtras = reads(extraRoutes.ofSession, {
  shows: ['sessions', 'money', 'reviews', 'people'],
  about: 'id',
});
export const useAskForExtra = writes(extraRoutes.ask, { changes });
export const useApproveExtra = writes(extraRoutes.approve, { changes, fromReply });
export const useDeclineExtra = writes(extraRoutes.decline, { changes, fromReply });
export const useSettleUp = writes(extraRoutes.settleUp, { changes });
