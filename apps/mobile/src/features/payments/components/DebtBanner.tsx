import { DEBT_STOPS_BOOKING } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { useLeadsTo, useStack } from '@/navigation';
import { useMoney } from '@/services';
import { useDebt } from '@/services/api/endpoints/payments';

/** `beside` is a receipt that is on screen, and speaks of its own debt. */
export function DebtBanner({ beside }: { beside?: string }): ReactElement | null {
  const stack = useStack();
  const { money } = useMoney();
  const { total, reference: sessionId } = useDebt().data ?? {};
  useLeadsTo(sessionId ? ['Receipt', { sessionId }] : null);
  if (!total || !sessionId || sessionId === beside) return null;
  return (
    <Notice
      tone="error"
      title={`${money(total)} is still to pay`}
      action={{ label: 'Settle now', onPress: () => stack.navigate('Receipt', { sessionId }) }}
    >
      {`${beside ? "It isn't for this session." : "It's from earlier care."} ${DEBT_STOPS_BOOKING}`}
    </Notice>
  );
}
