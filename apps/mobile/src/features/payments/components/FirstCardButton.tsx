import type { ReactElement } from 'react';
import { Button } from '@/components';
import { useAddCard } from '../hooks/useAddCard';

/** Stands in for a paying button until there is a card to pay with. */
export function FirstCardButton(): ReactElement {
  return <Button {...useAddCard()} grow icon="card-outline" label="Add a card first" />;
}
