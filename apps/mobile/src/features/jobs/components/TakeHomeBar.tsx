import type { JobQuote } from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { PriceBar } from '@/components';
import { useMoney } from '@/services';

export function TakeHomeBar({
  quote: { week, caregiverTotal },
  children,
}: {
  quote: JobQuote;
  children: ReactNode;
}): ReactElement {
  const { money } = useMoney();
  return (
    <PriceBar
      price={money(week?.caregiverAmount ?? caregiverTotal)}
      caption={week ? 'take-home a week' : 'take-home'}
    >
      {children}
    </PriceBar>
  );
}
