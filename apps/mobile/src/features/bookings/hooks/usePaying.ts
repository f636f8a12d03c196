import type { BookingToConfirm, PaymentOutcome } from '@tendnest/shared';
import { useState } from 'react';
import { haptics, isUnanswered, messageOf } from '@/services';
import { useAuthoriseBooking, useRecheckBooking } from '@/services/api/endpoints/bookings';

const UNKNOWN: PaymentOutcome = { status: 'unknown', reason: null, challengeUrl: null };

interface Paying {
  outcome: PaymentOutcome;
  busy: boolean;
  /** Why the last request was not carried out. */
  problem?: string;
  pay: (cardId?: string) => Promise<void>;
  checkAgain: () => Promise<void>;
}

export function usePaying({ id, payment, heldNow: expectedCost }: BookingToConfirm): Paying {
  const authorise = useAuthoriseBooking();
  const recheck = useRecheckBooking();
  const [failure, setFailure] = useState<unknown>();
  // With no reply, the server may have made an attempt that the last read knows nothing of.
  const [wasUnanswered, setWasUnanswered] = useState(false);
  const params = { id };

  const follow = async (request: Promise<{ booking: BookingToConfirm }>): Promise<void> => {
    setFailure(undefined);
    try {
      const { booking } = await request;
      setWasUnanswered(false);
      if (booking.status === 'confirmed') haptics.success();
    } catch (error) {
      if (isUnanswered(error)) setWasUnanswered(true);
      else setFailure(error);
    }
  };

  return {
    outcome: wasUnanswered ? UNKNOWN : payment,
    busy: authorise.isPending || recheck.isPending,
    problem: failure ? messageOf(failure) : undefined,
    pay: (cardId) => follow(authorise.mutateAsync({ params, body: { cardId, expectedCost } })),
    checkAgain: () => follow(recheck.mutateAsync({ params })),
  };
}
