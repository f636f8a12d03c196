import {
  paymentStatusNames,
  type PaymentOutcome,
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

interface Props {
  payment: PaymentSummary;
  outcome?: PaymentOutcome;
}

export function PaymentPill({ payment, outcome }: Props): ReactElement {
  if (outcome?.status === 'challenge') return <Pill label="Needs approval" tone="warning" />;
  if (outcome?.status === 'unknown') return <Pill label="Waiting for your bank" tone="warning" />;
  const { status, refundedAmount } = payment;
  if (status === 'captured' && Number(refundedAmount) > 0) {
    return <Pill label="Partly refunded" tone={TONES.refunded} />;
  }
  return <Pill label={paymentStatusNames[status]} tone={TONES[status]} />;
}
