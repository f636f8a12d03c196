import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';
import { addFirstCard, booksOf, joinAsCaregiver, joinAsParent } from '../support/walks';

const DANA = { name: 'Dana Whitlock', email: 'dana@example.com' };

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('a new parent hires a weekday nanny, and then a sitter at the last minute', async () => {
  const [nanny, sitter] = await Promise.all([
    joinAsCaregiver(browser, { name: 'Maya Okafor', email: 'maya@example.com' }),
    joinAsCaregiver(browser, { name: 'Tom Brennan', email: 'tom@example.com' }),
  ]);
  const parent = await joinAsParent(browser, DANA, 'Nanny');

  // The first day is all that the invitation has to be told.
  await parent.tap('Browse');
  await parent.tap(/^Maya Okafor/);
  await parent.tap('Invite');
  await parent.see('Maya is usually free');
  await parent.tap('Mon, Mar 8');
  await parent.see('$800');
  await parent.tap('Post and invite');
  await parent.see(/Mon to Fri · 8:00\sAM – 4:00\sPM/);
  await parent.tap('Back');
  await parent.control('Invited').waitFor();

  await nanny.tap(/Nanny, 5 days a week/);
  await nanny.tap('Accept');
  await nanny.tap('Send my answer');
  await parent.see('Maya wants your job');
  await parent.tap('Accept Maya Okafor');
  await addFirstCard(parent);
  await parent.tap('Hold $160.00 and confirm');
  await parent.tap('Done');

  await parent.tap('Quick care');
  await parent.tap('Include unverified caregivers');
  await parent.see('2 caregivers are free');
  await parent.tap('Hold and alert');
  await parent.see('We alerted 2 caregivers');
  await parent.tap('Back');
  await parent.see('Looking for someone');
  const sections = parent.page.getByRole('heading', {
    name: /^(My jobs|Next session|Your caregivers)$/,
  });
  expect(await sections.allInnerTexts()).toEqual(['Next session', 'Your caregivers', 'My jobs']);
  await parent.tap(/^Quick care: babysitting/);

  await sitter.tap(/Quick care: babysitting/);
  await sitter.tap('Accept');
  await sitter.tap('30 min');
  await sitter.tap('Accept and book');
  await parent.see('Tom is booked');
  await parent.tap('View session');
  await parent.see(/10:30\sAM – 1:30\sPM/);
  expect(await booksOf(stack, DANA)).toEqual([
    ['requires_capture', 16000],
    ['requires_capture', 6000],
  ]);
});
