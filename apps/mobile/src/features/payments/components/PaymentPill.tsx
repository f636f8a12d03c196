import { accountStatus, type PaymentOutcome, type PaymentSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Pill } from '@/components';

interface Props {
  payment: PaymentSummary;
  outcome?: PaymentOutcome;
}

export function PaymentPill({ payment, outcome }: Props): ReactElement {
  if (outcome?.status === 'unknown') return <Pill label="Waiting for your bank" tone="warning" />;
  return <Pill {...accountStatus(payment.account)} />;
}
