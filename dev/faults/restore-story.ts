import { HOUR_MS, moneyOperatorRoutes, centsToDecimal } from '@tendnest/shared';
import { bookSession } from '../cast';
import { recordSession, SessionActs } from './session-acts';
import { concernsOf, passTo } from './wind-down';
import { newPair, type World } from './world';

/** The operator works through what reconciling has listed, from the processor's own records. */
async function closeUnknowns(world: World): Promise<void> {
  const { operator, sandbox } = world;
  for (const { id } of await concernsOf(world, 'unknown_payment'))
    await operator.call(moneyOperatorRoutes.retry, { params: { id } });
  for (const { id, providerId } of await concernsOf(world, 'unknown_amount')) {
    const amount = centsToDecimal(sandbox.payments.find(String(providerId)).captured);
    const body = { amount, reason: 'As the processor shows it.' };
    await operator.call(moneyOperatorRoutes.recordCapture, { params: { id }, body });
  }
}

/**
 * The whole database goes back 16 hours, in which money moved in every way. It comes last and
 * alone, since it would take from any other story what the servers had acknowledged.
 */
export async function playRestore(world: World): Promise<void> {
  const { record, sandbox, fleet, database, timeline, tendnest } = world;
  const pair = await newPair(world);
  const began = timeline.now;
  const goTo = (hour: number): Promise<void> => passTo(world, began + hour * HOUR_MS);
  async function book(hour: number): Promise<SessionActs> {
    const start = began + hour * HOUR_MS;
    const shown = await bookSession(pair.client, pair.caregiver, { start: new Date(start) });
    const { id, bookingId } = shown;
    const session = recordSession(world, pair, {
      id,
      bookingId,
      start,
      end: start + 3 * HOUR_MS,
      rate: 2000,
    });
    session.confirmed = true;
    return new SessionActs(world, pair, session, shown);
  }
  async function attend(acts: SessionActs): Promise<void> {
    await passTo(world, acts.session.start);
    await acts.checkIn();
    await passTo(world, acts.session.end);
    await acts.checkOut();
    await passTo(world, acts.session.end);
  }
  const books = (): string =>
    JSON.stringify([sandbox.books.payments.all(), sandbox.books.payouts.all()]);

  const heldMeanwhile = await book(104);
  await attend(await book(1));
  await goTo(42);
  const [worked, ...cancelled] = [await book(44), await book(64), await book(82)];
  await tendnest('backup', 'backup');

  for (const acts of cancelled) await acts.cancel('client');
  await attend(worked);
  await worked.refund(1000);
  record.sessions.delete((await book(90)).session.id);
  await goTo(58);
  const booksAtRestore = books();

  await fleet.restart(async () => {
    await database.manager.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    await tendnest('restore', 'backup');
  });
  await goTo(59);
  await tendnest('payments', 'reconcile');
  await goTo(60);
  if (books() !== booksAtRestore)
    record.findings.push(['wrongOutcomes', 1, 'a restore moved money']);

  await closeUnknowns(world);
  await attend(heldMeanwhile);
  await goTo(160);
}
