import * as cast from '@tendnest/dev/cast';
import { caregiverRoutes, chatRoutes, DAY_MS, HOUR_MS, MINUTE_MS } from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { reachablePair } from '../../support/alerts';
import { hoursAhead, newPair, noticesOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const chatOf = (member, { id }) => member.call(chatRoutes.thread, { params: { personId: id } });

describe('an enquiry', () => {
  test('opens the thread with no job, and is mailed once without its words', async () => {
    const { client, caregiver } = await reachablePair(stack);
    await Promise.all([1, 2].map(() => cast.enquire(client, caregiver, 'Juniper is four.')));
    await stack.advance(5 * MINUTE_MS);
    expect(caregiver.subjects()).toEqual([`${client.displayName} sent you an enquiry`]);
    await stack.advance(HOUR_MS);
    expect(caregiver.mails()).toMatchObject([{ text: expect.not.stringContaining('Juniper') }]);
    await cast.sendMessage(caregiver, client, 'A lovely age.');
    expect(await chatOf(client, caregiver)).toMatchObject({
      thread: { unread: 1, canSend: true },
      underWay: null,
    });
    await cast.deleteAccount(client);
    expect(await stack.database.manager.query('SELECT FROM unread_chats')).toEqual([]);
  });

  test('goes only from a client to a listed caregiver, and never across a block', async () => {
    const [{ client, caregiver }, other] = [await newPair(stack), await newPair(stack)];
    await expect(cast.enquire(caregiver, client)).rejects.toMatchObject({ status: 404 });
    await cast.blockPerson(client, other.caregiver.id);
    await expect(cast.enquire(client, other.caregiver)).rejects.toMatchObject({ status: 404 });
    await caregiver.call(caregiverRoutes.change, { body: { paused: true } });
    for (const person of [caregiver, other.client]) {
      await expect(cast.enquire(client, person)).rejects.toMatchObject({ code: 'not_taking_work' });
    }
    expect((await client.call(chatRoutes.threads)).items).toEqual([]);
  });

  test('is refused after twenty in a day, while open chats go on', async () => {
    const client = await cast.newClient(stack);
    const [last, ...twenty] = await Promise.all(
      Array.from({ length: 21 }, () => cast.newCaregiver(stack))
    );
    for (const caregiver of twenty) await cast.enquire(client, caregiver);
    await expect(cast.enquire(client, last)).rejects.toThrow('20 new caregivers a day');
    expect((await chatOf(last, client)).thread).toBeNull();
    expect(await cast.enquire(client, twenty[0])).toMatchObject({ position: 2 });
    await stack.advance(DAY_MS);
    expect(await cast.enquire(client, last)).toMatchObject({ position: 1 });
  }, 60_000);
});

test('chat unread for ten minutes sends one notice, and another only after it is read', async () => {
  const { client, caregiver } = await reachablePair(stack);
  await cast.readUpTo(caregiver, await cast.enquire(client, caregiver));
  const write = () => cast.sendMessage(caregiver, client, 'Is it 14 Alder Lane?');
  await write();
  await stack.advance(10 * MINUTE_MS - 1);
  expect([client.mails(), caregiver.mails()]).toEqual([[], []]);
  await stack.advance(1);
  expect(client.subjects()).toEqual([`${caregiver.displayName} sent you a message`]);
  const second = await write();
  await stack.advance(DAY_MS);
  expect(client.mails()).toMatchObject([{ text: expect.not.stringContaining('Alder') }]);

  await cast.readUpTo(client, second);
  expect(await noticesOf(client, 'chat_unread')).toMatchObject([{ read: true }]);
  await write();
  await stack.advance(HOUR_MS);
  expect([client.mails().length, client.texts().length]).toEqual([2, 0]);
});

test.each([0, 10])(
  'a message removed unread after %i minutes leaves no notice, and silences no later one',
  async (minutes) => {
    const { client, caregiver } = await newPair(stack);
    const unreadNotices = async () =>
      (await noticesOf(client, 'chat_unread')).filter(({ read }) => !read);
    await cast.enquire(client, caregiver);
    const { id } = await cast.sendMessage(caregiver, client, 'Pay me in cash.');
    await stack.advance(minutes * MINUTE_MS);
    await cast.removeReported(
      await cast.newOperator(stack),
      await cast.report(client, 'message', id)
    );
    await stack.advance(10 * MINUTE_MS);
    expect(await unreadNotices()).toEqual([]);
    await cast.sendMessage(caregiver, client, 'Sorry. Is Friday still on?');
    await stack.advance(10 * MINUTE_MS);
    expect(await unreadNotices()).toHaveLength(1);
  }
);

test("a thread shows the pair's next session, or else the job that awaits an answer", async () => {
  const [{ client, caregiver }, other] = [await newPair(stack), await newPair(stack)];
  const book = (who, hours) => cast.bookSession(client, who, { start: hoursAhead(stack, hours) });
  const job = await cast.postJob(client, { start: hoursAhead(stack, 30) });
  await cast.invite(client, job, caregiver);
  await book(other.caregiver, 40);
  expect((await chatOf(client, caregiver)).underWay).toMatchObject({
    kind: 'invitation',
    id: job.id,
  });
  const [later, next] = [await book(caregiver, 90), await book(caregiver, 60)];
  expect((await chatOf(caregiver, client)).underWay).toMatchObject({
    kind: 'session',
    id: next.id,
  });
  await cast.cancelSession(client, next);
  expect((await chatOf(client, caregiver)).underWay.id).toBe(later.id);
});
