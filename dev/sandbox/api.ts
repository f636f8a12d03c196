import type { FastifyInstance, HTTPMethods } from 'fastify';
import { z } from 'zod';
import { known, ProtocolError } from './errors';
import type { Mishap, Operation } from './mishaps';
import type { Sandbox } from './sandbox';
import { TEST_BANK_ACCOUNTS } from './test-cards';
import { methodOnWire, payoutOnWire, requests } from './wire';

interface Incoming {
  id: string;
  body: unknown;
  mishap: Mishap | undefined;
}
type Endpoint = [`${HTTPMethods} /${string}`, Operation, (incoming: Incoming) => object];

function read<Shape>(schema: z.ZodType<Shape>, body: unknown): Shape {
  const { data, error } = schema.safeParse(body);
  if (error) throw new ProtocolError('invalidBody', z.prettifyError(error));
  return data;
}

function vaultEndpoints({ vault }: Sandbox): Endpoint[] {
  return [
    [
      'POST /customers',
      'other',
      ({ body }) => {
        const customer = read(requests.customer, body);
        vault.addCustomer(customer.customer_id);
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
      ({ id }) => ({ customer_payment_methods: vault.methodsOf(id).map(methodOnWire) }),
    ],
    [
      'POST /payment_methods',
      'other',
      ({ body }) => {
        const { customer_id: customerId, bank_transfer_data: account } = read(
          requests.bankAccount,
          body
        );
        const closed = account.bank_account_number === TEST_BANK_ACCOUNTS.closed;
        return methodOnWire(vault.addMethod(customerId, { bank: { closed } }));
      },
    ],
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

function moneyEndpoints({ books, payments, transfers }: Sandbox): Endpoint[] {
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
      ({ id, mishap }) => payments.onWire(payments.cancel(id, mishap)),
    ],
    [
      'POST /refunds',
      'refund',
      ({ body, mishap }) => transfers.refund(read(requests.refund, body), mishap),
    ],
    ['GET /refunds/:id', 'retrieve', ({ id }) => transfers.findRefund(id)],
    [
      'POST /payouts/create',
      'payout',
      ({ body, mishap }) => payoutOnWire(transfers.payOut(read(requests.payout, body), mishap)),
    ],
    ['GET /payouts/:id', 'retrieve', ({ id }) => payoutOnWire(known(books.payouts.get(id)))],
  ];
}

const cardSetup = z.object({ payment_link: z.literal(true) });

/** The part of Hyperswitch's REST API that Tendnest uses. */
export function addApi(server: FastifyInstance, sandbox: Sandbox): void {
  for (const [route, operation, answer] of [
    ...vaultEndpoints(sandbox),
    ...moneyEndpoints(sandbox),
  ]) {
    const [method, url] = route.split(' ') as [HTTPMethods, string];
    server.route<{ Params: { id: string } }>({
      method,
      url,
      async handler({ headers, params, body, socket }) {
        if (sandbox.down) return void socket.destroy();
        if (headers['api-key'] !== sandbox.apiKey) throw new ProtocolError('wrongKey');
        const mishap = sandbox.mishaps.take(
          cardSetup.safeParse(body).success ? 'other' : operation
        );
        if (mishap === 'locked') throw new ProtocolError('locked');
        if (mishap === 'dropRequest') return void socket.destroy();
        if (mishap === 'dropReply' || mishap === 'arriveLate') socket.destroy();
        if (mishap === 'stall' || mishap === 'arriveLate') await sandbox.mishaps.untilResumed();
        return answer({ id: params.id, body, mishap });
      },
    });
  }
}
