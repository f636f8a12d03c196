import { z } from 'zod';
import type { Dated } from './books';
import { read, type Endpoint } from './endpoint';
import { payoutOnWire } from './payout-wire';
import type { Sandbox } from './sandbox';
import { createdOnWire, disputeOnWire, refundOnWire } from './wire';

const time = z.iso.datetime({ offset: true }).transform(Date.parse).optional();
const limit = z.coerce.number().int().min(1).max(100).default(10);

// Payments and payouts have no offset, so they can be paged only by time.
const paymentQuery = z.strictObject({ limit, 'created.gte': time, 'created.lte': time });
const byTime = z.strictObject({ limit, start_time: time, end_time: time });
const byOffset = byTime.extend({ offset: z.coerce.number().int().min(0).optional() });

const LEFT_OUT_OF_LISTS = {
  amount_received: null,
  cancellation_reason: null,
  refunds: null,
  disputes: null,
};

/** Newest first. Both ends of the range are included. */
function pageOf<Entry extends Dated>(
  entries: Entry[],
  { start_time: start = 0, end_time: end = Infinity, offset = 0, limit }: z.output<typeof byOffset>
): Entry[] {
  return entries
    .filter(({ createdAt = 0 }) => createdAt >= start && createdAt <= end)
    .sort((a, b) => (b.createdAt ?? 0) - (a.createdAt ?? 0))
    .slice(offset, offset + limit);
}

export function listEndpoints({ books, payments }: Sandbox): Endpoint[] {
  return [
    [
      'GET /payments/list',
      'retrieve',
      ({ query }) => {
        const asked = read(paymentQuery, query);
        const range = { start_time: asked['created.gte'], end_time: asked['created.lte'] };
        const data = pageOf(books.payments.all(), { ...asked, ...range }).map((payment) => ({
          ...payments.onWire(payment),
          ...LEFT_OUT_OF_LISTS,
        }));
        return { size: data.length, data };
      },
    ],
    [
      'GET /payouts/list',
      'retrieve',
      ({ query }) => {
        const data = pageOf(books.payouts.all(), read(byTime, query)).map((payout) => ({
          ...payoutOnWire(payout),
          customer_id: payout.customerId,
          created: createdOnWire(payout),
        }));
        return { size: data.length, data };
      },
    ],
    [
      'POST /refunds/list',
      'retrieve',
      ({ body }) => {
        const all = books.payments
          .all()
          .flatMap((payment) => payment.refunds.map((each) => ({ ...each, payment })));
        const data = pageOf(all, read(byOffset, body)).map((each) =>
          refundOnWire(each, each.payment)
        );
        return { count: data.length, data };
      },
    ],
    [
      'GET /disputes/list',
      'retrieve',
      ({ query }) => {
        const all = books.payments
          .all()
          .flatMap((payment) => payment.disputes.map((each) => ({ ...each, payment })));
        return pageOf(all, read(byOffset, query)).map((each) => disputeOnWire(each, each.payment));
      },
    ],
    [
      'GET /customers/list_with_count',
      'retrieve',
      ({ query }) => ({
        data: pageOf(books.customers.all(), read(byOffset, query)).map(({ id }) => ({
          customer_id: id,
        })),
      }),
    ],
  ];
}
