import * as cast from '@tendnest/dev/cast';
import { memberFileRoutes, meRoutes, operatorRoutes, supportRoutes } from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { makeReachable } from '../../support/alerts';
import { about, inboxOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await cast.newOperator(stack, { name: 'Olive Marsh' });

const profileOf = (member) => operator.call(memberFileRoutes.profile, about(member));
const notesOn = async (member) =>
  (await operator.call(memberFileRoutes.notes, about(member))).items;
const loggedOn = async ({ id }) =>
  (await operator.call(operatorRoutes.auditLog, { query: { subjectId: id } })).items.map(
    ({ action }) => action
  );
const queue = async (view) => (await operator.call(supportRoutes.queue, { query: { view } })).items;

async function lastMailTo({ email }) {
  await stack.settle();
  return stack.inbox.messagesTo(email).at(-1);
}

test("a caregiver's profile shows even while it is hidden, and a family's names no home or child", async () => {
  const caregiver = await cast.newCaregiver(stack, { headline: 'Calm with twins' });
  await cast.suspendMember(operator, caregiver);
  expect(await profileOf(caregiver)).toMatchObject({
    caregiver: { headline: 'Calm with twins', listed: false, photos: [{}] },
    family: null,
  });

  const child = { name: 'Juniper', kind: 'child', ageYears: 4, notes: 'Carries an epipen.' };
  const client = await cast.newClient(stack, { dependants: [child] });
  const profile = await profileOf(client);
  expect(profile).toMatchObject({ caregiver: null, family: { dependants: [{ ageYears: 4 }] } });
  for (const secret of [child.name, child.notes, client.address.street]) {
    expect(JSON.stringify(profile)).not.toContain(secret);
  }
  expect(await profileOf(await cast.newMember(stack))).toEqual({ caregiver: null, family: null });
});

test('notes are signed and logged, the member hears nothing, and removing one twice logs once', async () => {
  const client = await cast.newClient(stack);
  const mistaken = await cast.keepNote(operator, client, 'Meant for someone else.');
  await cast.keepNote(operator, client, 'Prefers mail.');
  await expect(cast.keepNote(operator, client, '  ')).rejects.toMatchObject({ status: 400 });
  expect(await notesOn(client)).toMatchObject([
    { text: 'Prefers mail.', operatorName: 'Olive Marsh' },
    mistaken,
  ]);
  await Promise.all([1, 2].map(() => operator.call(memberFileRoutes.removeNote, about(mistaken))));
  expect(await notesOn(client)).toMatchObject([{ text: 'Prefers mail.' }]);
  expect(await loggedOn(client)).toEqual(['member.remove_note', 'member.note', 'member.note']);
  expect(await inboxOf(client)).toEqual([]);
});

describe('a letter', () => {
  const words = 'Your job “Evenings” has no applicant. Shall we help?';

  test('reaches the app and the mailbox whole, and the reply comes to the queue with it', async () => {
    const client = await makeReachable(stack, await cast.newClient(stack));
    await client.call(meRoutes.change, { body: { alertsByMail: false } });
    const letter = await cast.writeToMember(operator, client, words);
    await stack.settle();
    expect(client.mails()).toMatchObject([
      { subject: 'A message from Tendnest', text: expect.stringContaining(words) },
    ]);
    expect(client.texts()).toEqual([]);
    expect((await inboxOf(client))[0]).toMatchObject({
      subject: { type: 'support' },
      urgent: false,
    });
    expect([await queue('open'), await queue('closed')]).toEqual([[], []]);

    const stranger = await cast.newClient(stack);
    await expect(cast.replyToSupport(stranger, letter, 'Yes.')).rejects.toMatchObject({
      status: 404,
    });
    const reply = await cast.replyToSupport(client, letter, 'Yes.');
    expect(await cast.replyToSupport(client, letter, 'Yes.')).toEqual(reply);
    expect(await queue('open')).toMatchObject([{ text: 'Yes.', inReplyTo: words }]);
    const another = await cast.writeToMember(operator, client, 'May we ring you?');
    const sameWords = await cast.replyToSupport(client, another, 'Yes.');
    await stack.settle();
    await cast.answerSupport(operator, reply, 'We have asked three sitters.');
    expect((await lastMailTo(client)).text).toContain('We have asked three sitters.');

    const exchange = [
      { ...sameWords, inReplyTo: 'May we ring you?', closedAt: null },
      another,
      { letter: false, text: 'Yes.', answer: 'We have asked three sitters.' },
      { letter: true, answer: words },
    ];
    expect((await client.call(supportRoutes.mine)).items).toMatchObject(exchange);
    expect((await operator.call(supportRoutes.ofMember, about(client))).items).toMatchObject(
      exchange
    );
    expect(await loggedOn(client)).toEqual(['support.close', 'member.write', 'member.write']);
  });

  test('tells an unconfirmed address only that there is news', async () => {
    const client = await cast.newClient(stack);
    await stack.settle();
    await cast.writeToMember(operator, client, words);
    const { subject, text } = await lastMailTo(client);
    expect(subject).toBe('You have an update in Tendnest');
    expect(text).not.toContain('Evenings');
  });

  test('is mailed to a suspended member with a way to answer, or refused if nothing reaches them', async () => {
    const [confirmed, unconfirmed] = [await cast.newClient(stack), await cast.newClient(stack)];
    await cast.confirmEmail(stack, confirmed);
    const asked = await cast.writeToSupport(confirmed);
    for (const member of [confirmed, unconfirmed]) await cast.suspendMember(operator, member);
    await stack.settle();

    await cast.writeToMember(operator, confirmed, words);
    const { text } = await lastMailTo(confirmed);
    expect(text).toContain(words);
    expect(text).toContain(`${stack.url}/support`);
    await cast.answerSupport(operator, asked, 'Yes, under Statements.');
    expect((await lastMailTo(confirmed)).text).toContain('Yes, under Statements.');

    await expect(cast.writeToMember(operator, unconfirmed, words)).rejects.toMatchObject({
      code: 'member_unreachable',
    });
    await cast.keepNote(operator, unconfirmed, 'Could not be reached.');
    expect(await loggedOn(unconfirmed)).toEqual(['member.note', 'member.suspend']);
  });
});

test('a deleted member has no profile, notes or letters, and takes no more', async () => {
  const caregiver = await cast.newCaregiver(stack);
  const writeBoth = () =>
    [cast.keepNote, cast.writeToMember].map((write) => write(operator, caregiver, 'Hello.'));
  await Promise.all(writeBoth());
  await cast.deleteAccount(caregiver);
  expect(await Promise.allSettled(writeBoth())).toMatchObject([
    { reason: { status: 404 } },
    { reason: { status: 404 } },
  ]);
  expect(await profileOf(caregiver)).toEqual({ caregiver: null, family: null });
  expect(await notesOn(caregiver)).toEqual([]);
  expect((await operator.call(supportRoutes.ofMember, about(caregiver))).items).toEqual([]);
});
