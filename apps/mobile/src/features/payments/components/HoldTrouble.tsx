import type { PaymentOutcome } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { toast } from '@/components';
import { useChosenCard } from '../hooks/useChosenCard';
import { PaymentOutcomePanel } from './PaymentOutcomePanel';

interface HoldWrite<Request> {
  isPending: boolean;
  mutateAsync: (request: { params: { id: string } } & Request) => Promise<unknown>;
}

interface Props {
  id: string;
  cost: string;
  payment: PaymentOutcome;
  /** For the button that tries another card. */
  label: string;
  retry: HoldWrite<{ body: { cardId?: string; expectedCost: string } }>;
  check: HoldWrite<object>;
}

/** A request's hold that was declined, awaits the bank's check, or has no known outcome yet. */
export function HoldTrouble({ id, cost, payment, label, retry, check }: Props): ReactElement {
  const card = useChosenCard();
  const [params, body] = [{ id }, { cardId: card.cardId, expectedCost: cost }];
  return (
    <PaymentOutcomePanel
      outcome={payment}
      busy={retry.isPending || check.isPending}
      card={card}
      pay={{ label, onPress: () => retry.mutateAsync({ params, body }).catch(toast.error) }}
      onCheckAgain={() => check.mutateAsync({ params }).catch(toast.error)}
    />
  );
}
