import { bookingRoutes, cardRoutes } from '@tendnest/shared';
import { reads } from '../reads';
import { writes } from '../writes';

// A session shows its booking's card.
const changes = ['money', 'sessions'] as const;

export const useCards = reads(cardRoutes.list, { shows: ['money'] });
export const useStartCardSetup = writes(cardRoutes.startSetup, { changes: [] });
export const useCheckCardSetup = writes(cardRoutes.checkSetup, { changes });
export const useMakeDefaultCard = writes(cardRoutes.makeDefault, { changes });
export const useChangeBookingCard = writes(bookingRoutes.changeCard, { changes });
export const useRemoveCard = writes(cardRoutes.remove, { changes });
