import { cardRoutes } from '@tendnest/shared';
import { reads, writes } from '../hooks';

export const useCards = reads(cardRoutes.list);
export const useStartCardSetup = writes(cardRoutes.startSetup, { refreshes: [] });
export const useCheckCardSetup = writes(cardRoutes.checkSetup);
export const useMakeDefaultCard = writes(cardRoutes.makeDefault);
export const useRemoveCard = writes(cardRoutes.remove);
