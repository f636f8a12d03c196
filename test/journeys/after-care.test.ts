import * as cast from '@tendnest/dev/cast';
import { expect, test } from 'vitest';
import { booked, hoursAhead } from '../support/bookings';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('care sheet, visit report, and a review in each direction', async () => {
  const { client, caregiver, session } = await booked(stack);
  for (const earlier of [await cast.newFreeCaregiver(stack), await cast.newFreeCaregiver(stack)]) {
    const visit = await cast.attendedSession(stack, client, earlier);
    await cast.answerAboutFamily(earlier, visit, true, ['respectful']);
  }
  const atSession = { screen: 'SessionDetail', params: { sessionId: session.id } };
  await stack.travelTo(session.start);
  await cast.checkIn(caregiver, session);
  const sitter = await browser.openPhone(caregiver, {
    ...atSession,
    device: { position: cast.metresNorthOf(client.address, 20) },
  });
  const parent = await browser.openPhone(client, { screen: 'FamilyProfile' });
  await parent.tap(/^Juniper/);
  await parent.fill('Allergies (optional)', 'Severe nut allergy, EpiPen');
  await parent.tap('Save');
  await sitter.see('Severe nut allergy, EpiPen');
  expect((await sitter.text('Severe nut allergy').boundingBox()).y).toBeLessThan(300);
  await parent.tap('Add a contact');
  await parent.fill('Name', 'Ruth');
  await parent.fill('Phone number', '(207) 555-0142');
  await parent.tap('Save contact');
  await sitter.control('Call Ruth').waitFor();

  await stack.travelTo(session.end);
  await sitter.tap('Check out');
  await sitter.tap(/^Leave a visit report/);
  for (const chip of ['Ate a little', 'Ate well', 'Cheerful']) await sitter.tap(chip);
  await sitter.fill('Note (optional)', 'We built a fort.');
  const photo = { name: 'fort.png', mimeType: 'image/png', buffer: cast.samplePhoto() };
  await sitter.chooseFiles(photo, () => sitter.tap('Choose photos'));
  await sitter.control('Remove photo 1').waitFor();
  await sitter.tap('Send to the family');
  await sitter.tap('I felt unsafe');
  await sitter.fill('What happened?', 'A lodger kept coming in.');
  await sitter.tap('Send report');
  await sitter.tap('Done');
  await sitter.tap('No');
  await sitter.tap('Send my answer');
  await sitter.see('Your answer stays private');

  await parent.go('WriteReview', atSession.params);
  await parent.see('We built a fort.');
  await parent.see('Ate well');
  await parent.control('View photo 1').waitFor();
  await parent.tap(/^3 stars/);
  await parent.tap('Left a mess');
  await parent.fill(/Your review/, 'Juniper had fun.');
  await parent.see('Best leave out “Juniper”');
  await parent.fill(/Your review/, 'Our daughter had fun.');
  await parent.seeNo('Best leave out');
  await parent.tap(/^A note for Maya/);
  await parent.fill('A note for Maya', 'Do take the fort down.');
  await parent.tap('Post review');
  await parent.see('Review posted');

  await sitter.go('MyReviews');
  await sitter.see('Do take the fort down.');
  await sitter.tap('Reply to Dana W.');
  await sitter.fill('Your reply', 'My best to the Whitlocks.');
  await sitter.see('Best leave out “Whitlocks”');
  await sitter.fill('Your reply', '');
  const job = await cast.postJob(client, { start: hoursAhead(stack, 48) });
  await sitter.go('JobOffer', { jobId: job.id });
  await sitter.see('3 sessions paid');
  await sitter.see('Most caregivers would come back, and say: respectful');

  await cast.openDispute(client, session);
  const desk = await browser.openConsole(await cast.newOperator(stack), '/disputes');
  await desk.text('Left early').click();
  await desk.see('We built a fort.');
  await desk.page.getByAltText('Photo 1 of the visit').waitFor();
  await desk.tap(/^Reports/);
  await desk.text('Puts someone at risk').click();
  await desk.see('A lodger kept coming in.');
});
