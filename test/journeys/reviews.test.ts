import {
  applyTo,
  attendedSession,
  bookSession,
  newCaregiver,
  newClient,
  newOperator,
  postJob,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { DAY_MS, shifted } from '@tendnest/shared';
import { test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);
const operator = await newOperator(stack);
const caregiver = await newCaregiver(stack);
await setUsualWeek(caregiver);

test('prompt, review, reply, report, removal and restoration', async () => {
  const client = await newClient(stack, { displayName: 'Dana Whitfield' });
  const parent = await browser.openPhone(client, { screen: 'Home' });
  await attendedSession(stack, client, caregiver);
  await parent.tap('1 star, Poor');
  await parent.fill(/Your review/, 'She lives at 9 Elm Street. Go and tell her.');
  await parent.tap('Post review');
  await parent.tap('Done');
  await parent.seeNo('How was Maya?');

  const sitter = await browser.openPhone(caregiver, { screen: 'Notifications' });
  await sitter.tap(/You have a new review/);
  await sitter.tap('Reply to Dana W.');
  await sitter.fill('Your reply', "I'm sorry the evening went badly.");
  await sitter.tap('Post reply');
  await sitter.tap('Report this review');
  await sitter.tap('Shares private details');
  await sitter.tap('Send report');
  await sitter.tap('Done');

  await parent.go('CaregiverProfile', { caregiverId: caregiver.id });
  await parent.see('1 review from 1 family');
  await parent.see("I'm sorry the evening went badly.");

  const desk = await browser.openConsole(operator, '/reports');
  await desk.text('Shares private details').click();
  await desk.see('9 Elm Street');
  await desk.tap('Remove');
  await desk.fill('Reason', 'It gives a home address.');
  await desk.tap('Remove review');
  await desk.see('No open reports');
  await sitter.see('No reviews yet');
  await parent.go('MyReviews');
  await parent.see('Removed by our team');

  await desk.tap('Restore');
  await desk.fill('Reason', 'The address is made up.');
  await desk.tap('Restore review');
  await sitter.see('1 review from 1 family');
});

test('a reported job is removed from the keyboard, and its author suspended', async () => {
  const swindler = await newClient(stack, { displayName: 'Rex Tolliver' });
  const job = await postJob(swindler, {
    start: shifted(stack.clock.now(), DAY_MS),
    title: 'Send a deposit to start',
  });
  await applyTo(caregiver, job);
  const sitter = await browser.openPhone(caregiver, {
    screen: 'JobOffer',
    params: { jobId: job.id },
  });
  await sitter.tap('Report or block');
  await sitter.tap('Report this job');
  await sitter.tap('Spam or a scam');
  await sitter.fill('What happened?', 'He wants money first.');
  await sitter.tap('Send report');
  await sitter.tap('Done');
  await sitter.see('Send a deposit to start');

  const desk = await browser.openConsole(operator, '/reports');
  await desk.see('Rex Tolliver');
  const { keyboard } = desk.page;
  await keyboard.press('j');
  await desk.see('He wants money first.');
  await keyboard.press('r');
  await keyboard.press('Tab');
  await keyboard.type('Caregivers never pay to work.');
  await keyboard.press('Control+Enter');
  await desk.see('The job was removed');
  await sitter.seeNo('Send a deposit to start');

  const author = await browser.openPhone(swindler, { screen: 'Notifications' });
  await author.see('Caregivers never pay to work.');
  await desk.tap('Suspend Rex Tolliver');
  await desk.fill('Reason', 'You asked caregivers for money.');
  await desk.tap('Suspend member');
  await desk.see('Reinstate');
  await author.see('Sign in');
  await desk.tap('Audit log');
  await desk.see(/Suspended a member\s*Rex Tolliver/);
});

test("an excused no-show leaves the caregiver's record", async () => {
  const start = shifted(stack.clock.now(), DAY_MS);
  const missed = await bookSession(await newClient(stack), caregiver, { start });
  await stack.travelTo(missed.end);
  const sitter = await browser.openPhone(caregiver, { screen: 'MyReviews' });
  await sitter.see('1 no-show');

  const desk = await browser.openConsole(operator, '/members');
  await desk.fill('Name, email or phone', 'okafor');
  await desk.tap('Search');
  await desk.seeNo('Client ·');
  await desk.text('Maya Okafor').click();
  await desk.tap('Excuse');
  await desk.fill('Reason', 'The bridge was closed.');
  await desk.tap('Excuse incident');
  await sitter.see('0 no-shows');
});
