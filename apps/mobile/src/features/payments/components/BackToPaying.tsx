import { withFallback, type SessionReceipt } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { openTab, useStack } from '@/navigation';

/** Leads from a first payment that did not go through to the booking or request that it was for. */
export function BackToPaying({ receipt }: { receipt: SessionReceipt }): ReactElement | null {
  const stack = useStack();
  if (!receipt.unconfirmed) return null;
  const { type, id } = receipt.unconfirmed;
  const onPress = withFallback(
    {
      booking: () => stack.navigate('ConfirmPay', { bookingId: id }, { pop: true }),
      quick_care: () => stack.navigate('QuickCareWaiting', { jobId: id }, { pop: true }),
      booking_request: () => stack.navigate('BookingRequest', { requestId: id }, { pop: true }),
    },
    () => openTab('Home')
  )[type];
  return receipt.status === 'voided' ? (
    <Notice tone="info" title="This care wasn't booked" action={{ label: 'Start again', onPress }}>
      It ended before a payment went through, and you weren't charged.
    </Notice>
  ) : (
    <Notice
      tone="warning"
      title="This care isn't booked yet"
      action={{ label: 'Finish paying', onPress }}
    >
      The payment hasn't gone through. Try again, or use another card.
    </Notice>
  );
}
