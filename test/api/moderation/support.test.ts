import * as cast from '@tendnest/dev/cast';
import {
  caregiverRoutes,
  DAY_MS,
  reportRoutes,
  shifted,
  SUPPORT_TEXT_LIMIT,
  supportRoutes,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { inboxOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';
import { submitForm } from '../../support/web-forms';

const stack = await stackForFile({ settings: { TERMS_URL: 'https://tendnest.example/terms' } });
const operator = await cast.newOperator(stack);
const waiting = async (view) =>
  (await operator.call(supportRoutes.queue, { query: { view } })).items;
const requestsOf = async (member) => (await member.call(supportRoutes.mine, { query: {} })).items;

describe('support', () => {
  test('a member writes and is answered once, nobody else reads it, and it goes with the account', async () => {
    const [client, other] = await Promise.all([cast.newClient(stack), cast.newClient(stack)]);
    const request = await cast.writeToSupport(client, 'Where is my receipt?');
    expect(await cast.writeToSupport(client, 'Where is my receipt?')).toEqual(request);
    expect(await waiting()).toMatchObject([{ member: { id: client.id }, email: null }]);
    await cast.answerSupport(operator, request, 'Under Payments.');
    await expect(cast.answerSupport(operator, request)).rejects.toMatchObject({
      code: 'request_closed',
    });
    expect(await inboxOf(client)).toMatchObject([{ kind: 'support_answered' }]);
    expect(await requestsOf(client)).toMatchObject([{ answer: 'Under Payments.' }]);
    expect(await requestsOf(other)).toEqual([]);

    await submitForm(stack, '/support', { email: client.email, text: 'Me again.' });
    expect([await waiting(), await waiting('closed')]).toMatchObject([[{}], [{}]]);
    await cast.deleteAccount(client);
    expect([await waiting(), await waiting('closed')]).toEqual([[], []]);
  });

  test('a reported ad waits in the same queue, and its reporter hears of the end', async () => {
    const [client, ad] = await Promise.all([cast.newClient(stack), cast.newAd(operator)]);
    await expect(cast.report(client, 'ad', client.id)).rejects.toMatchObject({ status: 404 });
    const params = await cast.report(client, 'ad', ad.id, { reason: 'spam' });
    expect(await waiting()).toMatchObject([
      { text: 'Spam or a scam.', ad: { id: ad.id, link: ad.link } },
    ]);
    await operator.call(supportRoutes.close, { params, body: {} });
    expect(await inboxOf(client)).toMatchObject([{ kind: 'support_answered' }]);
  });

  test('a visitor keeps their words through a mistake, is answered by mail, and has a daily limit', async () => {
    const send = (email, text) => submitForm(stack, '/support', { email, text });
    const mistaken = await send('sam', '<b>Locked out</b>');
    expect(mistaken.status).toBe(400);
    expect(mistaken.page).toContain('&lt;b&gt;Locked out');
    expect((await send('Sam@Example.com', 'Locked out')).page).toContain('Message sent');
    await cast.answerSupport(operator, (await waiting())[0], 'Try once more.');
    await stack.settle();
    expect(stack.inbox.messagesTo('sam@example.com')).toMatchObject([
      { text: expect.stringContaining('Try once more.') },
    ]);
    for (let sent = 2; sent < 10; sent++) await send('sam@example.com', 'Hello');
    expect((await send('sam@example.com', 'Hello')).status).toBe(429);
  });

  test('the form counts a line break as one character, as the browser does', async () => {
    await stack.advance(DAY_MS);
    const text = 'Help\r\n'.repeat(SUPPORT_TEXT_LIMIT / 5);
    const { page } = await submitForm(stack, '/support', { email: 'kit@example.com', text });
    expect(page).toContain('Message sent');
  });

  test('a policy is served until the operator names their own', async () => {
    const pageAt = async (path) => (await stack.nobody.fetch(path)).text();
    expect(await pageAt('/privacy')).toMatch(/How long we keep it.*href="\/delete-account"/s);
    await stack.restartWith({ SUPPORT_URL: 'mailto:help@tendnest.example' });
    expect(await pageAt('/support')).toContain('href="mailto:help@tendnest.example"');
    const terms = await stack.nobody.fetch('/terms', { redirect: 'manual' });
    expect([terms.status, terms.headers.get('location')]).toEqual([
      302,
      'https://tendnest.example/terms',
    ]);
  });
});

describe('screening', () => {
  const flagsOn = async ({ id }) =>
    (await operator.call(reportRoutes.queue, { query: { authorId: id } })).items;

  test("a bio is flagged and still saved; the trade's own words, and text let stand, are not", async () => {
    const innocent =
      'From Scunthorpe, magna cum laude. I assist with classes, a cockapoo and a pussycat.';
    const caregiver = await cast.newCaregiver(stack, { bio: innocent });
    const change = (body) => caregiver.call(caregiverRoutes.change, { body });
    expect(await flagsOn(caregiver)).toEqual([]);

    await change({ bio: `${innocent} Other sitters are sh1t.` });
    await change({ yearsExperience: 9 });
    const flags = await flagsOn(caregiver);
    expect(flags).toMatchObject([{ kind: 'profile', automatic: true }]);
    expect(await operator.call(reportRoutes.read, { params: flags[0] })).toMatchObject({
      details: 'Flagged for: sh1t',
      currentText: expect.stringContaining('Other sitters'),
    });
    await operator.call(reportRoutes.dismiss, { params: flags[0], body: { reason: 'Mild.' } });
    await change({ yearsExperience: 10 });
    expect(await flagsOn(caregiver)).toEqual([]);
  });

  test("a closed flag keeps none of a former member's words, whether it closed before or after they left", async () => {
    const dismiss = (params) =>
      operator.call(reportRoutes.dismiss, { params, body: { reason: 'Mild.' } });
    const names = ['Ottoline Wanker', 'Peregrine Wanker'];
    const [early, late] = await Promise.all(
      names.map((displayName) => cast.newClient(stack, { displayName }))
    );
    await dismiss((await flagsOn(early))[0]);
    for (const client of [early, late]) await cast.deleteAccount(client);
    await dismiss((await flagsOn(late))[0]);
    expect(await tablesHolding(stack, ['Ottoline', 'Peregrine', 'Wank'])).toEqual([]);
  });

  test('a name, a job, a review and a reply are flagged, and can be removed', async () => {
    const client = await cast.newClient(stack, { displayName: 'Dana Wanker' });
    const caregiver = await cast.newFreeCaregiver(stack);
    const session = await cast.attendedSession(stack, client, caregiver);
    await cast.postJob(client, {
      start: shifted(stack.clock.now(), DAY_MS),
      description: 'No fuuucking phones.',
    });
    const review = await cast.reviewSession(client, session, { text: 'A lazy bitch.' });
    await cast.replyToReview(caregiver, review, 'And you are an a$$hole.');
    const flags = [...(await flagsOn(client)), ...(await flagsOn(caregiver))];
    expect(flags.map(({ kind }) => kind)).toEqual(['profile', 'job', 'review', 'reply']);
    for (const flag of flags.slice(1)) await cast.removeReported(operator, flag);
    expect(await flagsOn(client)).toHaveLength(1);
    expect(await flagsOn(caregiver)).toEqual([]);
  });
});
