import {
  addPhone,
  applyTo,
  attendedSession,
  blockPerson,
  bookSession,
  confirmEmail,
  deleteAccount,
  newCaregiver,
  newClient,
  newOperator,
  postJob,
  readSession,
  removeReported,
  replyToReview,
  report,
  reviewSession,
  samplePhoto,
  sampleVideo,
  sendMessage,
  setUsualWeek,
  suspendMember,
  upload,
} from '@tendnest/dev/cast';
import {
  applicationRoutes,
  caregiverRoutes,
  chatRoutes,
  DAY_MS,
  mediaPath,
  memberOperatorRoutes,
  meRoutes,
  operatorRoutes,
  reportRoutes,
  reviewRoutes,
  searchRoutes,
  shifted,
} from '@tendnest/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { about, inboxOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await newOperator(stack);
let client;
let caregiver;

beforeEach(async () => {
  [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
  await setUsualWeek(caregiver);
});

const tomorrow = () => shifted(stack.clock.now(), DAY_MS);
const read = (filed) => operator.call(reportRoutes.read, about(filed));
const decide = (route, subject) =>
  operator.call(route, { ...about(subject), body: { reason: 'Looked into it.' } });
const logged = async ({ id }) =>
  (await operator.call(operatorRoutes.auditLog, { query: { subjectId: id } })).items.map(
    ({ summary }) => summary
  );

async function isListed() {
  const { items } = await client.call(searchRoutes.caregivers, { query: { limit: 100 } });
  return items.some(({ id }) => id === caregiver.id);
}

async function fileStatus(visitor, id) {
  await stack.settle();
  return (await visitor.fetch(mediaPath(id, 'full'))).status;
}

async function messageFromCaregiver(text, imageId) {
  await applyTo(caregiver, await postJob(client, { start: tomorrow() }));
  return sendMessage(caregiver, client, text, imageId);
}

describe('the queue', () => {
  test('safety comes first, then the oldest, and a repeated report is one report', async () => {
    const first = await report(client, 'profile', caregiver.id, { details: 'Rude.' });
    const second = await report(client, 'profile', caregiver.id, { reason: 'spam' });
    const urgent = await report(client, 'profile', caregiver.id, { reason: 'unsafe' });
    await report(client, 'profile', caregiver.id, { details: 'Rude.' });
    await report(client, 'profile', caregiver.id, { details: 'And again today.' });
    async function paged(view, cursor) {
      const { items, nextCursor } = await operator.call(reportRoutes.queue, {
        query: { view, authorId: caregiver.id, limit: 1, cursor },
      });
      return [...items, ...(nextCursor ? await paged(view, nextCursor) : [])];
    }
    expect(await paged('open')).toMatchObject([urgent, first, second]);
    expect(await read(first)).toMatchObject({
      details: 'Rude.\n\nAnd again today.',
      openReports: 3,
    });

    await decide(reportRoutes.dismiss, first);
    await decide(reportRoutes.dismiss, second);
    expect(await paged('open')).toMatchObject([urgent]);
    expect(await paged('closed')).toMatchObject([second, first]);
    expect(await isListed()).toBe(true);
    expect(await inboxOf(caregiver)).toEqual([]);
  });

  test('two operators deciding at once make one decision', async () => {
    const [photo] = (await caregiver.call(caregiverRoutes.mine)).photos;
    const filed = [
      await report(client, 'photo', photo.id),
      await report(await newClient(stack), 'photo', photo.id),
    ];
    const outcomes = await Promise.allSettled(filed.map((each) => removeReported(operator, each)));
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['report_changed']);
    expect(await logged(caregiver)).toEqual(['Removed a reported photo']);
    expect((await caregiver.call(caregiverRoutes.mine)).photos).toEqual([]);
    expect(await fileStatus(operator, photo.id)).toBe(404);
  });

  test('a block does not prevent a report, and "something else" needs words', async () => {
    const message = await messageFromCaregiver('Hello');
    await blockPerson(caregiver, client.id);
    await expect(report(client, 'message', message.id, { reason: 'other' })).rejects.toHaveProperty(
      'fields.details'
    );
    expect(await read(await report(client, 'message', message.id))).toMatchObject({
      text: 'Hello',
    });
  });

  test('a member can send 50 reports a day', async () => {
    const outcomes = await Promise.allSettled(
      Array.from({ length: 51 }, () => report(client, 'profile', caregiver.id))
    );
    expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429]);
  });
});

describe('removal', () => {
  test("a profile's words go, and the operator sees them as reported and as they are", async () => {
    await caregiver.call(caregiverRoutes.change, { body: { headline: 'Pay me in cash for less' } });
    const filed = await report(client, 'profile', caregiver.id);
    await caregiver.call(caregiverRoutes.change, { body: { headline: 'Ask me about discounts' } });
    const { text, currentText } = await read(filed);
    expect(text).toContain('Pay me in cash');
    expect(currentText).toContain('Ask me about discounts');

    await removeReported(operator, filed, 'spam');
    expect(await isListed()).toBe(false);
    expect(await inboxOf(caregiver)).toMatchObject([
      { title: 'We removed your headline and bio', body: 'Spam or a scam. It breaks our rules.' },
    ]);
    expect(await inboxOf(client)).toMatchObject([{ kind: 'report_closed' }]);
    await expect(decide(reportRoutes.restore, filed)).rejects.toMatchObject({
      code: 'gone_for_good',
    });
    await expect(
      removeReported(operator, await report(caregiver, 'profile', client.id))
    ).rejects.toMatchObject({ code: 'nothing_to_remove' });
  });

  test('a video goes', async () => {
    const filmed = await newCaregiver(stack, { video: await sampleVideo() });
    const { video } = await filmed.call(caregiverRoutes.mine);
    await removeReported(operator, await report(client, 'video', video.id));
    expect(await client.call(caregiverRoutes.profile, about(filmed))).toMatchObject({
      video: null,
    });
    expect(await fileStatus(client, video.id)).toBe(404);
  });

  test('a job goes', async () => {
    const job = await postJob(client, { start: tomorrow(), title: 'Send me a deposit' });
    await expect(report(await newClient(stack), 'job', job.id)).rejects.toMatchObject({
      status: 404,
    });
    const filed = await report(caregiver, 'job', job.id);
    await removeReported(operator, filed);
    await expect(caregiver.call(applicationRoutes.offer, about(job))).rejects.toMatchObject({
      status: 404,
    });
    expect((await read(filed)).text).toContain('Send me a deposit');
  });

  test('a message goes, and only its recipient can report it', async () => {
    const message = await messageFromCaregiver('An insult');
    for (const other of [caregiver, await newClient(stack)]) {
      await expect(report(other, 'message', message.id)).rejects.toMatchObject({ status: 404 });
    }
    await removeReported(operator, await report(client, 'message', message.id));
    const { items } = await client.call(chatRoutes.history, { params: { personId: caregiver.id } });
    expect(items).toMatchObject([{ removed: true, text: '' }]);
  });

  test('a reply goes and comes back, and its review stays', async () => {
    const review = await reviewSession(client, await attendedSession(stack, client, caregiver));
    await replyToReview(caregiver, review, 'They live on Elm Street.');
    const shown = async () => (await caregiver.call(reviewRoutes.list, about(caregiver))).items;
    const filed = await report(client, 'reply', review.id);
    await removeReported(operator, filed, 'private');
    expect(await shown()).toMatchObject([{ reply: null, canReply: false }]);
    await decide(reportRoutes.restore, filed);
    expect(await shown()).toMatchObject([{ reply: 'They live on Elm Street.' }]);
    expect(await logged(caregiver)).toEqual([
      'Restored a removed reply',
      'Removed a reported reply',
    ]);
  });

  test('a bad rating alone is no reason, and a report hides nothing', async () => {
    const review = await reviewSession(client, await attendedSession(stack, client, caregiver), {
      stars: 1,
    });
    await expect(report(client, 'review', review.id)).rejects.toMatchObject({ status: 404 });
    const filed = await report(caregiver, 'review', review.id);
    await expect(removeReported(operator, filed)).rejects.toThrow('A bad rating alone');
    await expect(removeReported(caregiver, filed)).rejects.toMatchObject({ status: 403 });
    expect(await client.call(reviewRoutes.reputation, about(caregiver))).toMatchObject({
      ratingAvg: 1,
    });
  });
});

describe('deleted accounts', () => {
  test('reported content outlives its account until the report closes', async () => {
    const image = await upload(caregiver, 'chat_image', await samplePhoto());
    const message = await messageFromCaregiver('A threat', image.id);
    const filed = await report(client, 'message', message.id);
    await deleteAccount(caregiver);
    expect(await read(filed)).toMatchObject({
      text: 'A threat',
      author: { displayName: 'Former member' },
    });
    expect(await fileStatus(operator, image.id)).toBe(200);
    expect(await fileStatus(client, image.id)).toBe(404);

    await removeReported(operator, filed);
    expect(await read(filed)).toMatchObject({ text: '', mediaUrl: null });
    expect(await fileStatus(operator, image.id)).toBe(404);
  });

  test('a closed report loses the words of whoever leaves', async () => {
    const filed = await report(client, 'profile', caregiver.id, { details: 'At our house.' });
    await decide(reportRoutes.dismiss, filed);
    await deleteAccount(client);
    expect(await read(filed)).toMatchObject({ details: '', text: expect.stringContaining('Maya') });
    await deleteAccount(caregiver);
    expect(await read(filed)).toMatchObject({ text: '' });
  });
});

describe('members', () => {
  test('are found by name, email or phone as people type them', async () => {
    const sought = await newClient(stack, {
      displayName: 'Perpetua Quill',
      email: 'pq@example.com',
    });
    await addPhone(stack, sought, '+12075550142');
    const find = async (q) =>
      (await operator.call(memberOperatorRoutes.find, { query: { q } })).items;
    for (const typed of ['quill perp', ' PQ@Example.com ', '(207) 555-0142']) {
      expect(await find(typed)).toMatchObject([{ id: sought.id, standing: 'active' }]);
    }
    expect(await find('%')).toEqual([]);
  });

  test('suspension signs out, hides and cancels at once, until the member is reinstated', async () => {
    await confirmEmail(stack, caregiver);
    const session = await bookSession(client, caregiver, { start: tomorrow() });
    const file = () => operator.call(memberOperatorRoutes.read, about(caregiver));
    expect(await file()).toMatchObject({ standing: 'active', upcomingSessions: 1 });

    await suspendMember(operator, caregiver);
    await expect(suspendMember(operator, caregiver)).rejects.toMatchObject({ status: 409 });
    await expect(caregiver.call(meRoutes.read)).rejects.toThrow();
    expect(await isListed()).toBe(false);
    expect(await readSession(client, session)).toMatchObject({ status: 'cancelled' });
    expect(await file()).toMatchObject({
      standing: 'suspended',
      standingReason: expect.stringContaining('conduct'),
    });
    await stack.settle();
    expect(JSON.stringify(await stack.inbox.messagesTo(caregiver.email))).toContain('suspended');

    await decide(memberOperatorRoutes.reinstate, caregiver);
    expect(await caregiver.call(meRoutes.read)).toMatchObject({ id: caregiver.id });
    expect(await isListed()).toBe(true);
    expect(await logged(caregiver)).toEqual(['Reinstated a member', 'Suspended a member']);
  });
});
