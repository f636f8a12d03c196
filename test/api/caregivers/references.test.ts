import * as cast from '@tendnest/dev/cast';
import { DAY_MS, REFERENCE_LINK_DAYS, referenceRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { inboxOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { claimsOf, edit, onlookers } from './claim-steps';

const stack = await stackForFile();
const { operator, shown, queued, toReview, amend } = await onlookers(stack);

const named = (contact) => ({ referee: { name: 'Helen Brandt', contact } });
const askAgain = (caregiver, { id }) => caregiver.call(referenceRoutes.ask, { params: { id } });
const statusOf = async (link) => (await fetch(link)).status;

async function linksSentTo(address) {
  await stack.settle();
  const response = await fetch(`${stack.inbox.url}/messages?to=${encodeURIComponent(address)}`);
  return (await response.json()).map(({ text }) => /http\S+/.exec(text)[0]);
}

test('a reference answers once, the operator decides, and the words reach the profile', async () => {
  const maya = await cast.newCaregiver(stack);
  const { claim, link } = await cast.askReference(stack, maya, {
    title: 'Nanny <b>& cook',
    tags: ['infants'],
  });
  const page = await (await fetch(link)).text();
  for (const words of ['Maya Okafor', 'Nanny &lt;b&gt;&amp; cook', 'Sep 2021', 'Infants']) {
    expect(page).toContain(words);
  }

  const unsigned = await cast.answerAsReference(link, { words: '</textarea>Kind', signedAs: ' ' });
  expect(unsigned.status).toBe(400);
  expect(await unsigned.text()).toMatch(/&lt;\/textarea&gt;Kind[^]*Enter the name to show/);
  const answers = [1, 2].map(() => cast.answerAsReference(link, { words: 'Kind.\r\nCalm.' }));
  expect((await Promise.all(answers)).map(({ status }) => status).sort()).toEqual([200, 404]);
  expect(await inboxOf(maya)).toMatchObject([{ kind: 'reference_answered' }]);
  expect((await shown(maya)).claims).toMatchObject([{ status: 'submitted', referenceWords: null }]);

  await expect(cast.verifyClaim(operator, claim)).rejects.toMatchObject({ code: 'claim_changed' });
  const [answered] = await queued(maya);
  expect(answered.referenceAnswer).toMatchObject({ confirms: true, about: 'Maya Okafor' });
  await cast.verifyClaim(operator, answered, { showWords: true });
  const profile = await shown(maya);
  expect(profile.claims[0].referenceWords).toEqual({
    text: 'Kind.\nCalm.',
    signedAs: 'Helen',
    givenOn: '2027-03-01',
  });
  expect(profile.ratingCount).toBe(0);
});

test.each([{ mayShow: false }, { confirms: false }])(
  'words stay with operators after %o',
  async (answer) => {
    const maya = await cast.newCaregiver(stack);
    const role = await cast.addAnsweredRole(stack, maya, { words: 'Often late.', ...answer });
    await expect(cast.verifyClaim(operator, role, { showWords: true })).rejects.toThrow(
      'No reference has agreed'
    );
    await cast.verifyClaim(operator, role);
    expect(
      JSON.stringify([await shown(maya), await claimsOf(maya), await inboxOf(maya)])
    ).not.toContain('Often late');
  }
);

test('kind words are not taken until the reference says whether they may be shown', async () => {
  const { link } = await cast.askReference(stack, await cast.newCaregiver(stack));
  const send = (text) =>
    fetch(link, {
      method: 'POST',
      body: new URLSearchParams({ confirms: 'yes', text, mayShow: '' }),
    });
  const skipped = await send('A treasure.');
  expect(skipped.status).toBe(400);
  expect(await skipped.text()).toMatch(/A treasure\.[^]*Choose whether families may read/);
  expect((await send('')).status).toBe(200);
});

test('words that come after the badge wait for an operator, who can also take them down', async () => {
  const maya = await cast.newCaregiver(stack);
  const { claim, link } = await cast.askReference(stack, maya);
  await cast.verifyClaim(operator, claim);
  await cast.answerAsReference(link, { words: 'A treasure.' });
  const words = async () => (await shown(maya)).claims[0].referenceWords?.text;
  expect(await words()).toBeUndefined();
  await amend((await toReview(maya))[0], { showWords: true });
  expect([await words(), await toReview(maya)]).toEqual(['A treasure.', []]);
  await amend(await cast.latestOf(maya, claim), { showWords: false });
  expect(await words()).toBeUndefined();
});

test('a link and an answer hold only for the role that was put to the reference', async () => {
  const maya = await cast.newCaregiver(stack);
  const role = await cast.addExperience(maya, named('Ada <Ada@Example.com>, 207 555 0101'));
  const stretched = await edit(maya, role, { startMonth: '2015-01' });
  const links = await linksSentTo('ada@example.com');
  const statuses = await Promise.all(links.map(statusOf));
  expect(statuses.toSorted()).toEqual([200, 404]);
  await cast.answerAsReference(links[statuses.indexOf(200)]);
  expect(await edit(maya, stretched, { details: 'School runs' })).toMatchObject({
    referenceAnswered: true,
  });
  expect(await edit(maya, stretched, { tags: ['infants'] })).toMatchObject({
    referenceAnswered: false,
  });
});

test("a caregiver can't be their own reference", async () => {
  const maya = await cast.newCaregiver(stack, { email: 'maya.okafor@example.com' });
  await cast.addPhone(stack, maya, '+12075550142');
  for (const contact of [
    'Maya.Okafor@Example.com',
    'maya.okafor+ref@example.com',
    '(207) 555-0142',
  ]) {
    await expect(cast.addExperience(maya, named(contact))).rejects.toMatchObject({
      fields: { 'referee.contact': expect.stringContaining('your own') },
    });
  }
  expect(await claimsOf(maya)).toEqual([]);
});

test('mails are limited by address and by caregiver, and no claim is lost to a limit', async () => {
  const [maya, ines] = [await cast.newCaregiver(stack), await cast.newCaregiver(stack)];
  for (let index = 0; index < 5; index += 1) {
    await cast.addExperience(ines, { title: `Family ${index}`, ...named('busy@example.com') });
  }
  expect(await linksSentTo('busy@example.com')).toHaveLength(4);
  const roles = [];
  for (let index = 0; index < 11; index += 1) {
    roles.push(await cast.addExperience(maya, named(`family${index}@example.com`)));
  }
  expect(roles.filter(({ referenceAskedAt }) => !referenceAskedAt)).toEqual([roles[10]]);
  await expect(askAgain(maya, roles[10])).rejects.toMatchObject({ status: 429 });
  await stack.advance(DAY_MS);
  await askAgain(maya, roles[10]);
  expect(await linksSentTo('family10@example.com')).toHaveLength(1);
});

test('a link can be sent again after two days, and ends with time or a rejection', async () => {
  const maya = await cast.newCaregiver(stack);
  const { claim, link } = await cast.askReference(stack, maya, named('slow@example.com'));
  await expect(askAgain(maya, claim)).rejects.toMatchObject({ code: 'reference_just_asked' });
  await stack.advance(REFERENCE_LINK_DAYS * DAY_MS);
  expect(await statusOf(link)).toBe(404);
  await askAgain(maya, claim);
  const [, renewed] = await linksSentTo('slow@example.com');
  expect(await statusOf(renewed)).toBe(200);
  await cast.rejectClaim(operator, claim);
  expect(await statusOf(renewed)).toBe(404);
});
