import { hash } from 'node:crypto';
import {
  addCard,
  agreeChange,
  completeSession,
  readSession,
  setUpPayouts,
  signInMember,
  signInOperator,
} from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import {
  authRoutes,
  conversationRoutes,
  DAY_MS,
  disputeOperatorRoutes,
  mediaPath,
  meRoutes,
  moneyOperatorRoutes,
  operatorRoutes,
  paymentRoutes,
  reportRoutes,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { about, sessionsOf } from '../../support/bookings';
import { formatOneStackForFile } from '../../support/format-1';

const stack = await formatOneStackForFile({ inPlace: true });
const [dana, theo, maya, ines] = await Promise.all(
  ['dana', 'theo', 'maya', 'ines'].map((name) => signInMember(stack, `${name}@example.com`))
);
const olive = await signInOperator(stack, 'olive@example.com');
const query = (text, values?) => stack.database.manager.query(text, values);
const sum = (items, amountOf) => items.reduce((all, item) => all + amountOf(item), 0);

test('a phone that release 1.0.0 signed in stays signed in', async () => {
  // A backup holds no tokens, so this one is put on an old login in the release's own form.
  const digest = (token) => hash('sha256', token, 'base64url');
  await query(
    `UPDATE logins SET chain_digest = $2, refresh_digest = $3
    WHERE id = (SELECT id FROM logins WHERE user_id = $1 ORDER BY access_expires_at LIMIT 1)`,
    [dana.id, digest('tnr_chain'), digest('tnr_chain.link')]
  );
  const body = { refreshToken: 'tnr_chain.link' };
  const { accessToken } = await stack.nobody.call(authRoutes.refresh, { body });
  expect(await new Visitor(stack.url, accessToken).call(meRoutes.read)).toMatchObject({
    id: dana.id,
  });
});

test('its files open whole', async () => {
  const uploads = await query("SELECT id, (sizes ->> 'full')::int AS size FROM uploads");
  expect(uploads).toHaveLength(4);
  for (const { id, size } of uploads) {
    const file = await olive.fetch(mediaPath(id, 'full'));
    expect([file.status, (await file.arrayBuffer()).byteLength]).toEqual([200, size]);
  }
});

test('its audit entries say whom they are about, and its open report has its chat', async () => {
  const { items } = await olive.call(operatorRoutes.auditLog);
  expect(items.filter(({ subjectId }) => subjectId)).toMatchObject([
    {
      action: 'session.refund',
      members: [{ id: dana.id }, { id: maya.id }],
      matter: { type: 'session' },
    },
    { action: 'ad.add', members: [], matter: { type: 'ad' } },
    { action: 'claim.verify', members: [{ displayName: 'Maya Okafor' }], matter: null },
    { action: 'claim.verify', members: [{ displayName: 'Maya Okafor' }], matter: null },
  ]);
  const [filed] = (await olive.call(reportRoutes.queue)).items;
  expect((await olive.call(conversationRoutes.ofReport, about(filed))).messages).toMatchObject([
    { text: 'I am not paying for that.', reported: true },
  ]);
});

test('a week on, its holds, dispute and debt are settled, and the weekly booking goes on', async () => {
  const payments = () =>
    stack.sandbox.books.customers.all().flatMap(({ id }) => stack.sandbox.paymentsOf(id));
  const taken = () => sum(payments(), ({ captured, refunded }) => captured - refunded);
  const sentTo = ({ id }) => sum(stack.sandbox.payoutsOf(id), ({ amount }) => amount);
  const held = payments().filter(({ status }) => status === 'requires_capture');
  const before = { taken: taken(), last: (await sessionsOf(maya)).at(-1) };
  const workNext = async (caregiver) =>
    completeSession(stack, caregiver, await readSession(dana, (await sessionsOf(caregiver))[0]));

  const [dispute] = (await olive.call(disputeOperatorRoutes.queue)).items;
  const decision = { outcome: 'split', returned: '20.00', note: 'Two of the hours were worked.' };
  await olive.call(disputeOperatorRoutes.decide, about(dispute, decision));
  await addCard(theo);
  await theo.call(paymentRoutes.retry, about((await sessionsOf(theo, 'past'))[0]));
  for (const caregiver of [maya, ines]) await setUpPayouts(caregiver);
  await workNext(maya);
  await workNext(ines);
  await agreeChange(dana, maya, (await sessionsOf(maya))[0], { scope: 'rest', durationMin: 300 });
  await workNext(maya);
  await workNext(maya);
  await stack.advance(2 * DAY_MS);

  expect(held).toHaveLength(2);
  for (const { id, reference, amount } of held) {
    const captures = payments().filter((each) => each.reference === reference && each.captured);
    expect(captures).toMatchObject([{ id, captured: amount }]);
  }
  // The two held sessions, two longer ones and the debt, less what the dispute gave back.
  expect(taken() - before.taken).toBe(2 * 6000 + 2 * 10000 + 6000 - 2000);
  expect(await theo.call(paymentRoutes.debt)).toMatchObject({ total: '0.00' });
  expect((await olive.call(moneyOperatorRoutes.concerns)).items).toEqual([]);
  expect(
    await query(`SELECT account, sum(amount)::int AS total FROM ledger_lines
      GROUP BY account HAVING sum(amount) <> 0 ORDER BY account`)
  ).toEqual([
    { account: 'collected', total: taken() },
    { account: 'fees', total: -taken() / 10 },
    { account: 'paid_out', total: -sentTo(maya) - sentTo(ines) },
  ]);
  const last = (await sessionsOf(maya)).at(-1);
  expect([last.start > before.last.start, last.amount]).toEqual([true, '100.00']);
});
