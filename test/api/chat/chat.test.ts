import { randomUUID } from 'node:crypto';
import {
  applyTo,
  blockPerson,
  deleteAccount,
  invite,
  newCaregiver,
  newClient,
  openSocket,
  postJob,
  readUpTo,
  samplePhoto,
  sendMessage,
  setUsualWeek,
  upload,
} from '@tendnest/dev/cast';
import {
  chatRoutes,
  DAY_MS,
  HOUR_MS,
  markMessagesReadRequest,
  messagesReadEvent,
  MINUTE_MS,
  newMessageEvent,
  sendMessageRequest,
  shifted,
} from '@tendnest/shared';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

const jobOf = (client) => postJob(client, { start: shifted(stack.clock.now(), 3 * DAY_MS) });
const threadWith = async (member, { id }) =>
  (await member.call(chatRoutes.thread, { params: { personId: id } })).thread;
const historyWith = (member, { id }, query = {}) =>
  member.call(chatRoutes.history, { params: { personId: id }, query });
const textsWith = async (member, other) =>
  (await historyWith(member, other, { limit: 100 })).items.map(({ text }) => text).reverse();
const draftTo = ({ id }, text) => ({ localId: randomUUID(), recipientId: id, text });

async function pairInTouch() {
  const [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
  await invite(client, await jobOf(client), caregiver);
  return { client, caregiver };
}

async function socketOf(member) {
  const socket = await openSocket(member);
  onTestFinished(() => socket.close());
  return socket;
}

async function sendPhoto(sender, recipient) {
  const { id } = await upload(sender, 'chat_image', await samplePhoto({ width: 400, height: 300 }));
  return sendMessage(sender, recipient, '', id);
}

describe('threads', () => {
  it('opens one per pair, and only once there is an application or invitation', async () => {
    const [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
    expect(await threadWith(client, caregiver)).toBeNull();
    await expect(sendMessage(client, caregiver, 'Hello')).rejects.toMatchObject({ status: 404 });
    await expect(sendMessage(caregiver, client, 'Hello')).rejects.toMatchObject({ status: 404 });

    await setUsualWeek(caregiver);
    await applyTo(caregiver, await jobOf(client));
    expect(await threadWith(caregiver, client)).toMatchObject({
      person: { id: client.id },
      canSend: true,
      lastMessage: null,
    });

    await invite(client, await jobOf(client), caregiver);
    expect((await client.call(chatRoutes.threads)).items).toMatchObject([
      { person: { id: caregiver.id } },
    ]);
  });

  it('lists the latest first, page by page', async () => {
    const { client, caregiver: first } = await pairInTouch();
    const [second, third] = await Promise.all([newCaregiver(stack), newCaregiver(stack)]);
    const job = await jobOf(client);
    await invite(client, job, second);
    await invite(client, job, third);
    await stack.advance(MINUTE_MS);
    await sendMessage(first, client, 'I am free that day');

    const top = await client.call(chatRoutes.threads, { query: { limit: 2 } });
    const rest = await client.call(chatRoutes.threads, { query: { cursor: top.nextCursor } });
    expect([...top.items, ...rest.items].map(({ person }) => person.id)).toEqual([
      first.id,
      third.id,
      second.id,
    ]);
    expect(top.items.map(({ unread }) => unread)).toEqual([1, 0]);
    expect(top.items[0].lastMessage.text).toBe('I am free that day');
  });

  it('shows a third person nothing', async () => {
    const { client, caregiver } = await pairInTouch();
    await sendMessage(client, caregiver, 'The key is under the pot');
    const other = await newClient(stack);
    expect(await textsWith(other, caregiver)).toEqual([]);
    expect(await textsWith(other, client)).toEqual([]);
  });
});

describe('sending', () => {
  it('delivers one message sent four times once', async () => {
    const { client, caregiver } = await pairInTouch();
    const [mine, theirs] = await Promise.all([socketOf(client), socketOf(caregiver)]);
    const draft = draftTo(caregiver, 'See you at six');

    const answers = await Promise.all([1, 2, 3].map(() => mine.ask(sendMessageRequest, draft)));
    answers.push(await mine.ask(sendMessageRequest, draft));
    await mine.ask(sendMessageRequest, draftTo(caregiver, 'Bye'));

    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect(await textsWith(caregiver, client)).toEqual(['See you at six', 'Bye']);
    await expect
      .poll(() => theirs.heard(newMessageEvent).map(({ text }) => text))
      .toEqual(['See you at six', 'Bye']);
  });

  it('numbers simultaneous messages without gaps, and pages through them all', async () => {
    const { client, caregiver } = await pairInTouch();
    const [mine, theirs] = await Promise.all([socketOf(client), socketOf(caregiver)]);
    await Promise.all(
      Array.from({ length: 6 }).flatMap(() => [
        mine.ask(sendMessageRequest, draftTo(caregiver, 'Ping')),
        theirs.ask(sendMessageRequest, draftTo(client, 'Pong')),
      ])
    );

    const newest = await historyWith(client, caregiver, { limit: 7 });
    await sendMessage(caregiver, client, 'Arrives between the pages');
    const oldest = await historyWith(client, caregiver, { cursor: newest.nextCursor });
    expect([...newest.items, ...oldest.items].map(({ position }) => position)).toEqual([
      12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1,
    ]);
    expect(oldest.nextCursor).toBeNull();
  });

  it('keeps text as typed, and names what is wrong with the rest', async () => {
    const { client, caregiver } = await pairInTouch();
    for (const text of ['<b>Tom</b> & "Zoë"\n100%', '🧸'.repeat(2000)]) {
      expect(await sendMessage(client, caregiver, text)).toMatchObject({ text });
    }
    await expect(sendMessage(client, caregiver, '  \n')).rejects.toThrow(
      'Write a message or add a photo'
    );
    await expect(sendMessage(client, caregiver, 'a'.repeat(2001))).rejects.toThrow(
      'Use 2,000 characters or fewer'
    );
    await expect(sendMessage(client, caregiver, '', randomUUID())).rejects.toMatchObject({
      code: 'upload_gone',
    });
  });

  it('refuses a socket whose token has lapsed', async () => {
    const { client, caregiver } = await pairInTouch();
    const mine = await socketOf(client);
    await stack.advance(HOUR_MS);
    await expect(mine.ask(sendMessageRequest, draftTo(caregiver, 'Late'))).rejects.toMatchObject({
      status: 401,
    });
  });

  it('serves a photo to the pair alone', async () => {
    const { client, caregiver } = await pairInTouch();
    const { image } = await sendPhoto(client, caregiver);
    expect(image).toMatchObject({ width: 400, height: 300 });

    const viewers = [client, caregiver, await newCaregiver(stack), stack.nobody];
    for (const url of [image.url, image.cardUrl]) {
      const replies = await Promise.all(viewers.map((viewer) => viewer.fetch(url)));
      expect(replies.map(({ ok }) => ok)).toEqual([true, true, false, false]);
    }
  });
});

describe('reading', () => {
  it('tells the sender how far the other has read', async () => {
    const { client, caregiver } = await pairInTouch();
    const mine = await socketOf(client);
    const first = await sendMessage(client, caregiver, 'One');
    await sendMessage(client, caregiver, 'Two');
    await readUpTo(caregiver, first);

    await expect
      .poll(() => mine.heard(messagesReadEvent))
      .toMatchObject([{ recipientId: caregiver.id, upTo: 1 }]);
    expect((await historyWith(client, caregiver)).items.map(({ readAt }) => readAt)).toEqual([
      null,
      stack.clock.now().toISOString(),
    ]);
  });

  it('keeps unread counts equal to a recount through any sends and reads', async () => {
    const { client, caregiver } = await pairInTouch();
    const people = [client, caregiver];
    const sockets = await Promise.all(people.map(socketOf));
    const unread = [[], []];
    let sent = 0;

    const step = fc.asyncProperty(
      fc.nat(1),
      fc.option(fc.integer({ min: -2, max: 6 }), { freq: 2 }),
      async (me, behind) => {
        const other = people[1 - me];
        if (behind === null) {
          await sockets[me].ask(sendMessageRequest, draftTo(other, 'Hello'));
          unread[1 - me].push((sent += 1));
        } else {
          const upTo = Math.max(1, sent - behind);
          await sockets[me].ask(markMessagesReadRequest, { senderId: other.id, upTo });
          unread[me] = unread[me].filter((position) => position > upTo);
        }
        for (const side of [0, 1]) {
          expect(await people[side].call(chatRoutes.unread)).toEqual({
            count: unread[side].length,
          });
          expect((await threadWith(people[side], people[1 - side])).unread).toBe(
            unread[side].length
          );
        }
      }
    );
    await fc.assert(step, { seed: 7, numRuns: 40, endOnFailure: true });
  });
});

describe('when people part', () => {
  it('closes the chat both ways after a block, and keeps it readable', async () => {
    const { client, caregiver } = await pairInTouch();
    const theirs = await socketOf(caregiver);
    const draft = draftTo(client, 'Sent before the block');
    const { id } = await theirs.ask(sendMessageRequest, draft);
    await blockPerson(client, caregiver.id);

    for (const [one, other] of [
      [client, caregiver],
      [caregiver, client],
    ]) {
      await expect(sendMessage(one, other, 'Hello?')).rejects.toMatchObject({
        code: 'chat_closed',
      });
      expect(await threadWith(one, other)).toMatchObject({ canSend: false });
      expect(await textsWith(one, other)).toEqual(['Sent before the block']);
    }
    expect(await theirs.ask(sendMessageRequest, draft)).toMatchObject({ id });
  });

  it("erases a deleted member's words and photos, and keeps the other's", async () => {
    const { client, caregiver } = await pairInTouch();
    await sendMessage(client, caregiver, 'We live at 12 Alder Street');
    const { image } = await sendPhoto(client, caregiver);
    await sendMessage(caregiver, client, 'Thank you');
    await deleteAccount(client);

    expect((await historyWith(caregiver, client)).items).toMatchObject([
      { text: 'Thank you', removed: false },
      { text: '', image: null, removed: true },
      { text: '', image: null, removed: true },
    ]);
    expect(await threadWith(caregiver, client)).toMatchObject({
      person: { displayName: 'Former member' },
      canSend: false,
      unread: 0,
    });
    expect((await caregiver.fetch(image.url)).status).toBe(404);
  });
});
