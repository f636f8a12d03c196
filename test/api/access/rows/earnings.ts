import { any, at, CAREGIVER, open, operators } from '../row';

export default function rows({ things }) {
  const { past } = things;
  const reason = { reason: 'A reason that is long enough.' };
  const verdict = { ...reason, outcome: 'arrived' };
  const days = { query: { from: '2027-03-01', to: '2027-03-31' } };
  const payoutLink = { params: { token: things.payoutLink.url.split('/').at(-1) } };
  return {
    'GET /payout-setup/:token': open(payoutLink),
    'POST /payout-setup/:token': open(payoutLink),
    'POST /webhooks/payments': open(),
    'GET /earnings': any(CAREGIVER),
    'GET /earnings/sessions': any(CAREGIVER),
    'GET /payouts': any(CAREGIVER),
    'POST /payout-setup-links': any(CAREGIVER),
    'GET /operator/money/concerns': operators(),
    'POST /operator/money/concerns/:id/retry': operators(at(past)),
    'POST /operator/money/concerns/:id/write-off': operators(at(past, reason)),
    'POST /operator/money/concerns/:id/keep': operators(at(past, reason)),
    'POST /operator/money/concerns/:id/settle': operators(at(past, reason)),
    'POST /operator/money/concerns/:id/release': operators(at(past, { ...reason, amount: '1.00' })),
    'POST /operator/money/concerns/:id/captured-amount': operators(
      at(past, { ...reason, amount: '1.00' })
    ),
    'GET /operator/money/pause': operators(),
    'GET /operator/money/payouts': operators(),
    'POST /operator/money/payouts/:id/outcome': operators(at(past, verdict)),
    'POST /operator/money/refunds/:id/outcome': operators(at(past, verdict)),
    'GET /operator/money/ledger': operators(days),
    'GET /operator/money/ledger.csv': operators(days),
  };
}
