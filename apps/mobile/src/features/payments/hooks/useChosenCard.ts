import { useState } from 'react';
import { useCards } from '@/services/api/endpoints/cards';

export interface ChosenCard {
  cardId: string | undefined;
  choose: (cardId: string) => void;
  /** The cards have loaded, and there are none. */
  isMissing: boolean;
}

/** The card to pay with: `currentId` or the default, until another is picked or one is added. */
export function useChosenCard(currentId?: string): ChosenCard {
  const cards = useCards().data?.items;
  const [pick, setPick] = useState<{ id: string; insteadOf: string | undefined }>();
  const defaultId = cards?.find(({ isDefault }) => isDefault)?.id;
  if (currentId && defaultId && !pick) setPick({ id: currentId, insteadOf: defaultId });
  const picked = cards?.find(({ id }) => id === pick?.id && pick.insteadOf === defaultId);
  return {
    cardId: picked?.id ?? defaultId,
    choose: (id) => setPick({ id, insteadOf: defaultId }),
    isMissing: cards?.length === 0,
  };
}
