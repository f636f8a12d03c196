import type { MoneyConcernKind, Tone } from '@tendnest/shared';

interface Remedy {
  tone: Tone;
  /** What the button that tries it again is called, if there is one. */
  retry?: string;
  /** Shown first, where that button gives back money that nobody has yet decided to. */
  refundWarning?: string;
  advice: string;
}

export const REMEDIES: Record<MoneyConcernKind, Remedy> = {
  debt: {
    tone: 'error',
    retry: 'Charge again',
    advice:
      'The client has been asked to settle it in the app. Charge their card again only if they say it will now work.',
  },
  stuck: {
    tone: 'warning',
    retry: 'Ask the provider now',
    advice:
      "The server keeps asking by itself. Look the id up at the provider, where it may be waiting for a review. A refund can stay pending there for good: close it from the processor's own records.",
  },
  failed_release: {
    tone: 'warning',
    retry: 'Mark as seen',
    advice:
      "The hold stays on the client's card until it lapses. Cancel it in the processor's own dashboard to free the money sooner.",
  },
  unexpected_capture: {
    tone: 'error',
    retry: 'Refund it',
    refundWarning: "The caregiver gets none of it. This can't be undone.",
    advice:
      'Find out who captured this, and whether the care took place. Nothing is refunded by itself.',
  },
  failed_refund: {
    tone: 'error',
    retry: 'Send again',
    advice:
      "Put right the cause at the provider and send it again, or refund it in the processor's dashboard and record that it arrived. The session's earnings wait until then.",
  },
  failed_payout: {
    tone: 'error',
    retry: 'Send again',
    advice:
      'The money is back in their balance, and goes out once they enter new bank details. Send it again if the fault was not with their account.',
  },
  blocked_payout: {
    tone: 'error',
    retry: 'Try again',
    advice:
      'The fault is at the provider, so the caregiver has not been asked to change anything. Run "tendnest payments check" to find the setting, put it right and try again.',
  },
  doubtful_payout: {
    tone: 'warning',
    advice:
      "The money may have left, whatever the provider says. Find the transfer in the processor's own dashboard, and record what became of it. It is not sent again until you do.",
  },
  withheld: {
    tone: 'violet',
    advice:
      'Release it if they earned it, or refund the sessions to their families. Reinstating them does not release it, and nor does deleting their account.',
  },
  unclaimed: {
    tone: 'warning',
    advice:
      'It is still theirs. Pay it by hand if they come forward, or hand it over as the law on unclaimed money requires. Then record that here.',
  },
  chargeback: {
    tone: 'violet',
    retry: 'Ask the provider now',
    advice:
      "The booking's check-in and check-out times are your evidence. The earnings stay frozen until the bank decides.",
  },
  unknown_amount: {
    tone: 'error',
    advice:
      "Find the payment in the processor's own dashboard, and enter what it took. Nothing is booked or charged for this session until you do.",
  },
  unknown_payment: {
    tone: 'error',
    retry: 'Give it back',
    refundWarning: "Nothing is left of it to pay a caregiver with. This can't be undone.",
    advice:
      "Give it back, and the family can book again. If the care took place, pay the caregiver by hand and record that instead. The provider has the payer's email address.",
  },
  unknown_payout: {
    tone: 'warning',
    advice:
      'It paid for care that the restore lost, whose payment is listed here too. Enter both in your own accounts, and record that here.',
  },
  difference: {
    tone: 'info',
    retry: 'Mark as seen',
    advice:
      'Find out who changed this at the provider. If the two still differ, it comes back here.',
  },
};
