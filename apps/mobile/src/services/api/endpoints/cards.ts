import { cardRoutes } from '@tendnest/shared';
import { reads } from '../reads';
import { writes } from '../writes';

export const useCards = reads(cardRoutes.list, { shows: ['money'] });
export const useStartCardSetup = writes(cardRoutes.startSetup, { changes: [] });
export const useCheckCardSetup = writes(cardRoutes.checkSetup, { changes: ['money'] });
export const useMakeDefaultCard = writes(cardRoutes.makeDefault, { changes: ['money'] });
export const useRemoveCard = writes(cardRoutes.remove, { changes: ['money'] });
