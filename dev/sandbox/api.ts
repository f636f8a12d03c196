import type { FastifyInstance, HTTPMethods } from 'fastify';
import { z } from 'zod';
import { read, type Endpoint } from './endpoint';
import { ProtocolError } from './errors';
import { listEndpoints } from './list-api';
import { payoutEndpoints } from './payout-api';
import type { Sandbox } from './sandbox';
import { methodOnWire, requests } from './wire';

function vaultEndpoints({ vault }: Sandbox): Endpoint[] {
  return [
    [
      'POST /customers',
      'other',
      ({ body }) => {
        const customer = read(requests.customer, body);
        vault.addCustomer(customer.customer_id, { name: customer.name, email: customer.email });
        return customer;
      },
    ],
    [
      'DELETE /customers/:id',
      'other',
      ({ id }) => {
        vault.eraseCustomer(id);
        return { customer_id: id, customer_deleted: true };
      },
    ],
    [
      'GET /customers/:id/payment_methods',
      'other',
      // As with `payments.requires_cvv` off, saved cards are left out.
      ({ id }) => ({
        customer_payment_methods: vault
          .methodsOf(id)
          .filter(({ card }) => !card)
          .map(methodOnWire),
      }),
    ],
    ['GET /payment_methods/:id', 'other', ({ id }) => methodOnWire(vault.method(id))],
    [
      'DELETE /payment_methods/:id',
      'other',
      ({ id }) => {
        vault.removeMethod(id);
        return { payment_method_id: id, deleted: true };
      },
    ],
  ];
}

function cardEndpoints({ payments, transfers }: Sandbox): Endpoint[] {
  return [
    [
      'POST /payments',
      'authorise',
      ({ body, mishap }) => payments.onWire(payments.create(read(requests.payment, body), mishap)),
    ],
    ['GET /payments/:id', 'retrieve', ({ id }) => payments.onWire(payments.find(id))],
    [
      'POST /payments/:id/capture',
      'capture',
      ({ id, body, mishap }) =>
        payments.onWire(
          payments.capture(id, read(requests.capture, body).amount_to_capture, mishap)
        ),
    ],
    [
      'POST /payments/:id/cancel',
      'void',
      ({ id, body, mishap }) =>
        payments.onWire(
          payments.cancel(id, read(requests.cancel, body).cancellation_reason, mishap)
        ),
    ],
    [
      'POST /refunds',
      'refund',
      ({ body, mishap }) => transfers.refund(read(requests.refund, body), mishap),
    ],
    ['GET /refunds/:id', 'retrieve', ({ id }) => transfers.findRefund(id)],
  ];
}

// Making a page asks nothing of a bank.
const pageRequest = z.object({ payment_link: z.literal(true) });

/** The part of Hyperswitch's REST API that Tendnest uses. */
export function addApi(server: FastifyInstance, sandbox: Sandbox): void {
  for (const [route, operation, answer] of [
    ...vaultEndpoints(sandbox),
    ...cardEndpoints(sandbox),
    ...payoutEndpoints(sandbox),
    ...listEndpoints(sandbox),
  ]) {
    const [method, url] = route.split(' ') as [HTTPMethods, string];
    server.route<{ Params: { id: string } }>({
      method,
      url,
      async handler({ headers, params, query, body, socket }) {
        if (sandbox.down) return void socket.destroy();
        if (headers['api-key'] !== sandbox.apiKey) throw new ProtocolError('wrongKey');
        const mishap = sandbox.mishaps.take(
          pageRequest.safeParse(body).success ? 'other' : operation
        );
        if (mishap === 'locked') throw new ProtocolError('locked');
        if (mishap === 'dropRequest') return void socket.destroy();
        if (mishap === 'dropReply' || mishap === 'arriveLate') socket.destroy();
        if (mishap === 'stall' || mishap === 'arriveLate') await sandbox.mishaps.untilResumed();
        return answer({ id: params.id, query, body, mishap });
      },
    });
  }
}
