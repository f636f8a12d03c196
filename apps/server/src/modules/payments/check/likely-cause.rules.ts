const NEEDS_PROCESSOR_WEBHOOK =
  "If it stays unfinished, the processor's own webhook is not reaching Hyperswitch.";

const USUAL_CAUSES = {
  'Save a card':
    'The processor must be connected for cards and listed under zero_mandates. The card page needs payment_link.sdk_url and a public base_url.',
  'Hold an amount': 'The processor must allow manual capture, and payments on a saved card.',
  'Capture part of it': `The processor must allow partial capture. ${NEEDS_PROCESSOR_WEBHOOK}`,
  'Void another hold': `The processor must allow voids. ${NEEDS_PROCESSOR_WEBHOOK}`,
  'Refund part of the capture': `The processor's balance must cover it. ${NEEDS_PROCESSOR_WEBHOOK}`,
  'Receive a webhook':
    "`tendnest serve` must be running on this database. The profile's webhook address must be PUBLIC_URL/webhooks/payments, on a public IP address, and PAYMENTS_WEBHOOK_KEY must be its payment_response_hash_key.",
  'Save a bank account': 'Hyperswitch needs a vault that it can reach: see its [locker] settings.',
  'Pay out':
    'The profile needs a payout processor that pays this kind of account, and has a funded balance.',
};
export type CheckStep = keyof typeof USUAL_CAUSES;

const TELLING_WORDS: [RegExp, string][] = [
  [/did not answer|could not be read/, "PAYMENTS_URL must be the address of Hyperswitch's API."],
  [/IR_01/, 'PAYMENTS_API_KEY must be a secret API key of this merchant.'],
  [/Deprecated route/, "Turn should_call_pm_modular_service off in Hyperswitch's configuration."],
  [
    /Payouts are disabled/,
    "Payouts are switched off. Set payouts.should_allow_payouts to true in Hyperswitch's configuration service.",
  ],
  [
    /IR_16.*amount/i,
    "Check payouts.min_amount and payouts.max_amount in Hyperswitch's configuration service.",
  ],
  [/profile/i, "PAYMENTS_PROFILE_ID must name one of the merchant's business profiles."],
];

export function likelyCause(step: CheckStep, providerWords: string): string {
  return TELLING_WORDS.find(([words]) => words.test(providerWords))?.[1] ?? USUAL_CAUSES[step];
}
