import {
  paymentStatusNames,
  type PaymentStatus,
  type PaymentSummary,
  type Tone,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Pill } from '@/components';

const TONES: Record<PaymentStatus, Tone> = {
  scheduled: 'neutral',
  authorised: 'info',
  captured: 'success',
  refunded: 'violet',
  failed: 'error',
  voided: 'neutral',
};

export function PaymentPill({ payment }: { payment: PaymentSummary }): ReactElement {
  const { status, refundedAmount } = payment;
  if (status === 'captured' && Number(refundedAmount) > 0) {
    return <Pill label="Partly refunded" tone={TONES.refunded} />;
  }
  return <Pill label={paymentStatusNames[status]} tone={TONES[status]} />;
}
