import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { useLeadsTo, useStack } from '@/navigation';
import { useMoney } from '@/services';
import { useDebt } from '@/services/api/endpoints/payments';

export function DebtBanner(): ReactElement | null {
  const stack = useStack();
  const { money } = useMoney();
  const { total, reference: sessionId } = useDebt().data ?? {};
  useLeadsTo(sessionId ? ['Receipt', { sessionId }] : null);
  if (!total || !sessionId) return null;
  return (
    <Notice
      tone="error"
      title={`${money(total)} is still to pay`}
      action={{ label: 'Settle now', onPress: () => stack.navigate('Receipt', { sessionId }) }}
    >
      It's from an earlier session. You can book again once it's paid.
    </Notice>
  );
}
