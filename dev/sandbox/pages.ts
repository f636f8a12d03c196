import { centsToDecimal, moneyText } from '@tendnest/shared';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Payment } from './books';
import type { Sandbox } from './sandbox';
import { TEST_CARDS, type TestCard } from './test-cards';

const STYLE = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f4f4f8; color: #1c1b2e; font: 16px/1.4 system-ui, sans-serif; }
  header { padding: 10px; background: #312e81; color: #fff; font-size: 13px; text-align: center; }
  main { max-width: 440px; margin: 0 auto; padding: 20px; }
  h1 { margin: 0 0 4px; font-size: 22px; }
  p { margin: 0 0 16px; color: #504f66; }
  fieldset { margin: 0 0 16px; padding: 0; border: 1px solid #d9d8e6; border-radius: 10px; background: #fff; overflow: hidden; }
  fieldset label { display: flex; gap: 12px; align-items: center; padding: 8px 14px; cursor: pointer; }
  fieldset label + label { border-top: 1px solid #ecebf4; }
  fieldset label:has(:checked) { background: #eef0ff; }
  small { display: block; color: #504f66; font-variant-numeric: tabular-nums; }
  input { accent-color: #4338ca; font: inherit; }
  input[name=expiry] { display: block; width: 100%; margin: 4px 0 8px; padding: 12px; border: 1px solid #77768f; border-radius: 8px; }
  button { width: 100%; margin-top: 10px; padding: 14px; border: 1px solid #4338ca; border-radius: 8px; background: #4338ca; color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
  button[value=refuse] { background: none; color: #4338ca; }
  [role=alert] { color: #b91c1c; }`;

const EXPIRY = /^\s*(0?[1-9]|1[0-2])\s*\/\s*(\d\d|\d{4})\s*$/;
const CLOSED = '<p>Go back to the app and start again.</p>';

interface FormRoute {
  Params: { id: string };
  Body: URLSearchParams;
}

function show(reply: FastifyReply, title: string, content: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html><html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
    <title>${title}</title><style>${STYLE}</style>
    <header>Payment sandbox. No real money moves.</header>
    <main><h1>${title}</h1>${content}</main></html>`);
}

function cardForm({ page }: Payment, problem = ''): string {
  const wallet = page?.offersWallets ? '<button name="wallet">Use a wallet</button>' : '';
  const choices = Object.entries(TEST_CARDS).map(
    ([kind, { number, brand, behaviour }]) => `
      <label><input type="radio" name="card" value="${kind}" ${kind === 'works' ? 'checked' : ''}>
        <span>${behaviour}<small>${brand} ${number.replace(/\d{4}(?!$)/g, '$& ')}</small></span></label>`
  );
  return `<p>Choose a test card for Tendnest to keep.</p>
    <form method="post"><fieldset aria-label="Test card">${choices.join('')}</fieldset>
      <label>Expiry<input name="expiry" value="12/34" placeholder="MM/YY"></label>
      <div role="alert">${problem}</div><button>Save card</button>${wallet}</form>`;
}

function challengeForm({ amount, currency }: Payment): string {
  return `<p>Tendnest wants to hold ${moneyText(centsToDecimal(amount), currency)} on your card.</p>
    <form method="post"><button name="answer" value="approve">Approve</button>
      <button name="answer" value="refuse">Refuse</button></form>`;
}

/** The provider's card page and the bank's challenge, which people open in a browser. */
export function addPages(server: FastifyInstance, { payments, webhooks }: Sandbox): void {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_, text, done) => done(null, new URLSearchParams(String(text)))
  );

  async function sendBack(reply: FastifyReply, payment: Payment): Promise<FastifyReply> {
    await webhooks.delivered();
    return reply.redirect(`${payment.returnUrl}?status=${payment.status}`, 303);
  }

  server.all<FormRoute>('/card/:id', async ({ method, params, body }, reply) => {
    const payment = payments.find(params.id);
    if (!payments.isPageOpen(payment))
      return show(reply.status(410), 'This link has expired', CLOSED);
    if (method !== 'POST') return show(reply, 'Add a card', cardForm(payment));
    if (body.has('wallet') && payment.page?.offersWallets) {
      return sendBack(reply, payments.change(payment, { status: 'succeeded' }));
    }
    const kind = body.get('card') as TestCard;
    const [, month, year] = EXPIRY.exec(body.get('expiry') ?? '') ?? [];
    if (!month || !year || !Object.hasOwn(TEST_CARDS, kind)) {
      return show(
        reply.status(400),
        'Add a card',
        cardForm(payment, 'Choose a card, and enter its expiry as MM/YY.')
      );
    }
    return sendBack(reply, payments.saveCard(payment, { kind, month, year }));
  });

  server.all<FormRoute>('/challenge/:id', async ({ method, params, body }, reply) => {
    const payment = payments.find(params.id);
    if (payment.status !== 'requires_customer_action' && !payments.isPageOpen(payment))
      return show(reply.status(410), 'This request has ended', CLOSED);
    if (method !== 'POST') return show(reply, 'Is this you?', challengeForm(payment));
    payments.answerChallenge(payment, body.get('answer') === 'approve');
    return sendBack(reply, payment);
  });
}
