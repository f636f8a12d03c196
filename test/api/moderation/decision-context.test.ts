import {
  acceptApplicant,
  attendedSession,
  bookSession,
  checkIn,
  deleteAccount,
  newAd,
  newOperator,
  openDispute,
  openSocket,
  readSession,
  replyToReview,
  report,
  reviewSession,
  sendMessage,
  suspendMember,
} from '@tendnest/dev/cast';
import {
  conversationRoutes,
  disputeOperatorRoutes,
  memberOperatorRoutes,
  moneyOperatorRoutes,
  operatorRoutes,
  reportRoutes,
  sendMessageRequest,
  sessionRoutes,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import {
  about,
  booked,
  hoursAhead,
  minutesAfter,
  newPair,
  sessionsOf,
} from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await newOperator(stack);
const REASON = { reason: 'Looked into it.' };
const PRIVATE = { status: 409, code: 'chat_private' };

const named = ({ id, displayName }) => ({ id, displayName });
const logOf = async ({ id }) =>
  (await operator.call(operatorRoutes.auditLog, { query: { subjectId: id } })).items;

async function afterCare(card?) {
  const pair = await newPair(stack, card);
  return { ...pair, session: await attendedSession(stack, pair.client, pair.caregiver) };
}

test('a reported review names its caregiver, and a reported reply comes with its review', async () => {
  const { client, caregiver, session } = await afterCare();
  const review = await reviewSession(client, session, { stars: 1, text: 'She left him alone.' });
  await replyToReview(caregiver, review, 'That is untrue.');
  const dispute = await openDispute(client, session);
  const both = {
    review: {
      sessionId: session.id,
      stars: 1,
      text: 'She left him alone.',
      reply: 'That is untrue.',
    },
    disputeId: dispute.id,
    opensChat: false,
  };
  for (const [kind, author, counterpart] of [
    ['review', client, caregiver],
    ['reply', caregiver, client],
  ]) {
    const filed = await report(counterpart, kind, review.id);
    const people = { author: named(author), counterpart: named(counterpart) };
    expect(await operator.call(reportRoutes.read, about(filed))).toMatchObject({
      ...people,
      ...both,
    });
    const { items } = await operator.call(reportRoutes.queue, { query: { authorId: author.id } });
    expect(items).toMatchObject([people]);
    await expect(operator.call(conversationRoutes.ofReport, about(filed))).rejects.toMatchObject(
      PRIVATE
    );
  }
});

describe('a chat', () => {
  test('opens 25 messages to each side of a reported one, until the report closes', async () => {
    const { client, caregiver } = await booked(stack);
    const socket = await openSocket(client);
    const sent = [];
    for (let count = 1; count <= 56; count++) {
      const draft = { localId: `message-${count}`, recipientId: caregiver.id, text: `${count}` };
      sent.push(await socket.ask(sendMessageRequest, draft));
    }
    socket.close();
    const filed = await report(caregiver, 'message', sent[27].id);
    expect(await operator.call(reportRoutes.read, about(filed))).toMatchObject({ opensChat: true });
    expect(await logOf(client)).toEqual([]);

    const { messages, ...leftOut } = await operator.call(conversationRoutes.ofReport, about(filed));
    expect(messages.map(({ id }) => id)).toEqual(sent.slice(2, 53).map(({ id }) => id));
    expect(leftOut).toEqual({ earlier: 2, later: 3 });
    expect(messages.filter(({ reported }) => reported)).toMatchObject([
      { text: '28', senderName: client.displayName },
    ]);

    await operator.call(reportRoutes.dismiss, about(filed, REASON));
    await expect(operator.call(conversationRoutes.ofReport, about(filed))).rejects.toMatchObject(
      PRIVATE
    );
    expect(await logOf(caregiver)).toMatchObject([
      {
        action: 'chat.read',
        members: [named(client), named(caregiver)],
        matter: { type: 'report', id: filed.id },
      },
    ]);
  });

  test("opens for a dispute until it is decided, and shows nobody else's", async () => {
    const { client, caregiver, session } = await afterCare();
    const other = await newPair(stack);
    const earlier = await openDispute(
      client,
      await attendedSession(stack, client, other.caregiver)
    );
    const read = (dispute) => operator.call(conversationRoutes.ofDispute, about(dispute));
    await sendMessage(client, caregiver, 'You can go at eight.');
    const dispute = await openDispute(client, session);

    expect((await read(dispute)).messages).toMatchObject([{ text: 'You can go at eight.' }]);
    expect((await read(earlier)).messages).toEqual([]);
    expect(await operator.call(disputeOperatorRoutes.read, about(dispute))).toMatchObject({
      otherDisputes: { client: 1, caregiver: 0 },
    });
    const decision = { outcome: 'caregiver', note: 'She was told to go.' };
    await operator.call(disputeOperatorRoutes.decide, about(dispute, decision));
    await expect(read(dispute)).rejects.toMatchObject(PRIVATE);
    const matter = { type: 'dispute', id: dispute.id };
    expect(await logOf(caregiver)).toMatchObject([
      { action: 'dispute.decide', members: [named(client), named(caregiver)], matter },
      { action: 'chat.read', matter },
    ]);
  });

  test('is said on the privacy page to be readable in this way', async () => {
    const page = await (await stack.nobody.fetch('/privacy')).text();
    expect(page).toMatch(/can read part of a chat.+25 messages.+reading is logged/);
  });
});

describe('the audit log', () => {
  test('says whom and what an entry is about', async () => {
    const { client, caregiver, session } = await afterCare('captureFails');
    const concerns = await operator.call(moneyOperatorRoutes.concerns, { query: { kind: 'debt' } });
    expect(concerns.items).toMatchObject([{ sessionId: session.id }]);
    await operator.call(moneyOperatorRoutes.retry, about(concerns.items[0]));
    await suspendMember(operator, caregiver);
    expect(await logOf(caregiver)).toMatchObject([
      { summary: 'Suspended a member', members: [named(caregiver)], matter: null },
      {
        action: 'money.retry_debt',
        members: [named(client), named(caregiver)],
        matter: { type: 'session', id: session.id },
      },
    ]);
    const ad = await newAd(operator);
    expect(await logOf(ad)).toMatchObject([{ members: [], matter: { type: 'ad', id: ad.id } }]);
  });

  test("loses a member's name with their account, and all that an operator typed", async () => {
    const { client, caregiver, session } = await afterCare();
    const reason = 'Dana Whitlock rang from 207 555 0142: Juniper was ill, says Dana. Maya agrees.';
    await operator.call(sessionRoutes.refund, about(session, { amount: '10.00', reason }));
    await deleteAccount(client);
    expect(await logOf(client)).toMatchObject([
      {
        summary: "Refunded $10.00. The reason was erased with a member's account.",
        members: [{ displayName: 'Former member' }, named(caregiver)],
      },
    ]);
  });
});

describe('a suspension', () => {
  const preview = (member) => operator.call(memberOperatorRoutes.suspensionPreview, about(member));
  const suspend = (member, expectedSessions) =>
    operator.call(memberOperatorRoutes.suspend, about(member, { ...REASON, expectedSessions }));
  const statuses = async (member) => (await sessionsOf(member)).map(({ status }) => status);

  test('counts a missed session that could still begin, and asks again after a new booking', async () => {
    const { client, caregiver, session } = await booked(stack, { hours: 1 });
    await stack.travelTo(minutesAfter(session.start, 45));
    expect(await statuses(client)).toEqual(['missed']);
    expect(await preview(caregiver)).toEqual({
      sessions: 1,
      unpaid: 0,
      firstStart: session.start,
      inProgress: false,
    });

    const next = await bookSession(client, caregiver, { start: hoursAhead(stack, 24) });
    await expect(suspend(caregiver, 1)).rejects.toMatchObject({
      code: 'sessions_changed',
      message: expect.stringContaining('2 sessions'),
    });
    expect(await statuses(caregiver)).toEqual(['missed', 'scheduled']);
    await suspend(caregiver, 2);
    for (const each of [session, next])
      expect((await readSession(client, each)).status).toBe('cancelled');
  });

  test('tells of care under way, which goes on, and of a booking that awaits payment', async () => {
    const { client, caregiver, session } = await booked(stack, { hours: 1 });
    await stack.travelTo(session.start);
    await checkIn(caregiver, session);
    await acceptApplicant(client, caregiver, { start: hoursAhead(stack, 24) });
    expect(await preview(client)).toMatchObject({ sessions: 1, unpaid: 1, inProgress: true });
    await suspend(client, 1);
    expect(await preview(client)).toMatchObject({ sessions: 0, firstStart: null });
    expect(await statuses(caregiver)).toEqual(['in_progress']);
  });
});
