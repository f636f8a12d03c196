import { moneyOperatorRoutes, type MoneyConcernKind } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, FormDialog, useAction, useMoney } from '@/kit';
import { REMEDIES } from './remedies';

const RESULT_TONES = { done: 'success', waiting: 'warning', failed: 'error' } as const;
const NO_FIELDS = z.object({});

interface Props {
  id: string;
  kind: MoneyConcernKind;
  amount: string;
}

export function RetryButton({ id, kind, amount }: Props): ReactElement | null {
  const money = useMoney();
  const [isAsking, setAsking] = useState(false);
  const retry = useAction(moneyOperatorRoutes.retry, ({ message, result }) => [
    message,
    RESULT_TONES[result],
  ]);
  const { retry: label, refundWarning } = REMEDIES[kind];
  if (!label) return null;
  const request = { params: { id } };
  return (
    <>
      <Button
        look="main"
        busy={retry.isPending}
        onClick={() => (refundWarning ? setAsking(true) : retry.mutate(request))}
      >
        {label}
      </Button>
      {isAsking && (
        <FormDialog
          title={`Return ${money(amount)} to the card?`}
          hint={refundWarning}
          submitLabel={`Return ${money(amount)}`}
          schema={NO_FIELDS}
          onSubmit={() => retry.mutateAsync(request)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
