import * as cast from '@tendnest/dev/cast';
import {
  bookingRoutes,
  caregiverRoutes,
  chatRoutes,
  DAY_MS,
  extraRoutes,
  familyRoutes,
  HOUR_MS,
  jobRoutes,
  mediaRoutes,
  meRoutes,
  quickCareRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { eventually, fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { about, booked, hoursAhead, newPair, providerBooks } from '../support/bookings';
import { InProcessLink } from '../support/in-process-link';
import {
  dropRequests,
  holdNextRequest,
  loseNextReply,
  restoreSignal,
  withholdNextReply,
} from '../support/weak-signal';

let client;
let caregiver;

beforeAll(async () => {
  ({ client, caregiver } = await newPair(stack));
});

async function tapAndLoseSignal(name, route, waiting = withholdNextReply) {
  const sent = waiting(route);
  await tap(name);
  const cutConnection = await sent;
  await phone.setDevice({ online: false });
  cutConnection();
  await see('Waiting to hear back');
}

async function changeWhileWaiting(label, text) {
  await fill(label, text);
  await phone.setDevice({ online: true });
  await see("what you changed since then hasn't been saved");
}

async function describeChild(member, name) {
  await launchApp(member, { screen: 'FamilyProfile' });
  await tap(/^Add someone/);
  await fill('Name', name);
}

const childrenCalled = async (member, name) =>
  (await member.call(familyRoutes.mine)).dependants.filter((each) => each.name === name);

test('a cancellation whose reply is lost ends as any other does', async () => {
  const { client: payer, session } = await booked(stack, { hours: 20 });
  await launchApp(payer, { screen: 'CancelSession', params: { sessionId: session.id } });
  loseNextReply(sessionRoutes.cancel);
  await tap('Pay $30.00 and cancel');
  await see('Session cancelled');
  await seeNo("This can't be cancelled now");
});

test('a write that never arrived is sent only by another tap', async () => {
  await describeChild(client, 'Nia');
  await tapAndLoseSignal('Add to my family', familyRoutes.addDependant, holdNextRequest);
  await phone.setDevice({ online: true });
  await see("That didn't get through. Try again.");
  expect(await childrenCalled(client, 'Nia')).toEqual([]);
  await tap('Add to my family');
  await seeNo('Add to my family');
  expect(await childrenCalled(client, 'Nia')).toHaveLength(1);
});

test('a changed retry whose reply is lost too is asked after, and saved once', async () => {
  await describeChild(client, 'Ivo');
  await tapAndLoseSignal('Add to my family', familyRoutes.addDependant, holdNextRequest);
  await phone.setDevice({ online: true });
  await see("That didn't get through. Try again.");
  await fill('Notes (optional)', 'Naps at two');
  await tapAndLoseSignal('Add to my family', familyRoutes.addDependant);
  await phone.setDevice({ online: true });
  await see('maybe not your latest changes');
  await tap('Add to my family');
  await seeNo('Add to my family');
  expect(await childrenCalled(client, 'Ivo')).toMatchObject([{ notes: 'Naps at two' }]);
});

test('a form that was left while it waited says what came of it', async () => {
  await describeChild(client, 'Eli');
  await tapAndLoseSignal('Add to my family', familyRoutes.addDependant);
  await tap(/^(Back|Close)$/);
  await tap('Leave');
  await seeNo('Add to my family');
  await phone.setDevice({ online: true });
  await see('What you sent earlier went through.');
});

test('a screen that was left while it waited says that it could not tell', async () => {
  await launchApp(client, { screen: 'FamilyProfile' });
  await fill('Budget', '31');
  await tapAndLoseSignal('Save changes', familyRoutes.saveProfile);
  await tap('Back');
  await tap('Leave');
  await see("We couldn't tell whether that went through.");
});

test('the question about leaving a write that waits goes once it is answered', async () => {
  await describeChild(client, 'Ona');
  await tapAndLoseSignal('Add to my family', familyRoutes.addDependant);
  await tap(/^(Back|Close)$/);
  await see("Leaving doesn't stop it");
  await phone.setDevice({ online: true });
  await seeNo('Keep waiting');
  await seeNo('Add to my family');
  expect(await childrenCalled(client, 'Ona')).toHaveLength(1);
});

test('a job posted again on other terms shows the first one, and says so', async () => {
  await launchApp(client, { screen: 'PostJob' });
  await fill('Rate', '20');
  await tap('Starts');
  await phone.pick('2027-03-13T23:00:00Z');
  await see('$60.00');
  await tapAndLoseSignal('Post job', jobRoutes.post);
  await changeWhileWaiting('Rate', '30');
  await see('$90.00');
  await tap('Post job');
  await see('Your first try went through');
  await tap('See the job');
  await see('No applicants yet');
  await seeNo('Your job is posted');
  expect((await client.call(jobRoutes.mine)).items).toMatchObject([{ rate: '20.00' }]);
});

test('quick care asked for again at another rate says what was really held', async () => {
  await launchApp(client, { screen: 'QuickCare' });
  await fill('Rate', '25');
  await see('$75.00');
  await tapAndLoseSignal('Hold and alert', quickCareRoutes.request);
  await changeWhileWaiting('Rate', '20');
  await see('$60.00');
  await tap('Hold and alert');
  await see('This request, for $75.00, was made before your changes');
  await tap('See the request');
  await see('$75.00 is held on your card');
  expect(await providerBooks(stack, client)).toEqual([['requires_capture', 7500]]);
});

test('adding a child again with other notes gives one child with those notes', async () => {
  await describeChild(client, 'Pia');
  await tapAndLoseSignal('Add to my family', familyRoutes.addDependant);
  await changeWhileWaiting('Notes (optional)', 'Allergic to nuts');
  await tap('Add to my family');
  await seeNo('Add to my family');
  expect(await childrenCalled(client, 'Pia')).toMatchObject([{ notes: 'Allergic to nuts' }]);
});

test('a certificate changed and submitted again is sent once', async () => {
  await launchApp(caregiver, { screen: 'EditClaim', params: { kind: 'certification' } });
  await tap('First aid');
  await fill('Certification', 'First aid');
  phone.willChoose({ bytes: cast.samplePdf(), name: 'aid.pdf', type: 'application/pdf' });
  await tap('Choose a file');
  await see('PDF attached');
  await tapAndLoseSignal('Submit for verification', caregiverRoutes.submitClaim);
  await changeWhileWaiting('Issued by (optional)', 'Red Cross');
  await tap('Submit for verification');
  await see('Sent for verification.');
  expect((await caregiver.call(caregiverRoutes.mine)).claims).toMatchObject([
    { issuer: 'Red Cross' },
  ]);
});

test('a phone number and a password whose replies are lost are saved', async () => {
  const member = await cast.newClient(stack);
  const number = cast.somePhoneNumber();
  await launchApp(member, { screen: 'ChangePhone' });
  await fill('Mobile number', number);
  await fill('Your password', member.password);
  await tap('Text me a code');
  loseNextReply(meRoutes.changePhone);
  await fill('6-digit code', await cast.codeSentTo(stack, number));
  await see('Your number is confirmed.');

  await phone.go('ChangePassword');
  await fill('New password', 'a brand new phrase');
  await fill('Your password', member.password);
  loseNextReply(meRoutes.changePassword);
  await tap('Save password');
  await see('Your new password is saved.');
});

test('Retry after a decline whose reply was lost asks the bank again', async () => {
  const payer = await cast.newClient(stack);
  await cast.addCard(payer, 'declines');
  const booking = await cast.acceptApplicant(payer, caregiver, { start: hoursAhead(stack, 30) });
  await launchApp(payer, { screen: 'ConfirmPay', params: { bookingId: booking.id } });
  loseNextReply(bookingRoutes.authorise);
  await tap('Hold $60.00 and confirm');
  await tap(/^(Retry|Try again)/);
  await eventually(async () => expect(await providerBooks(stack, payer)).toHaveLength(2));
});

test('a chat photo outlasts failing uploads, and what was written after it waits its turn', async () => {
  await cast.invite(
    client,
    await cast.postJob(client, { start: hoursAhead(stack, 70) }),
    caregiver
  );
  await launchApp(client, { screen: 'Chat', params: { personId: caregiver.id } });
  const dropped = dropRequests(mediaRoutes.upload);
  phone.willChoose({ bytes: await cast.samplePhoto(), name: 'door.jpg', type: 'image/jpeg' });
  await tap('Choose a photo');
  await see('Photo attached');
  const write = (text) => fill('Message', text).then(() => tap('Send'));
  const texts = ['Our door', 'Two', 'Three', 'Four', 'Five'];
  // Each new message makes the queue try again at once.
  for (const text of texts) {
    const before = dropped.count;
    await write(text);
    await eventually(() => expect(dropped.count).toBeGreaterThan(before));
    await phone.hasSaved(`failedUploads\\":${dropped.count}`);
  }
  await seeNo('Not sent');
  restoreSignal();
  await write('Six');
  await eventually(async () => {
    const { items } = await caregiver.call(chatRoutes.history, {
      params: { personId: client.id },
    });
    expect(items.map(({ text }) => text).reverse()).toEqual([...texts, 'Six']);
    expect(items.at(-1).image).not.toBeNull();
  });
});

async function reconnectAfter(milliseconds) {
  await phone.setDevice({ foreground: false });
  await stack.advance(milliseconds);
  await phone.setDevice({ online: true, foreground: true });
}

async function typeTip(linkOf) {
  const { client: payer, caregiver: payee, session } = await booked(stack, { hours: 13 });
  await cast.completeSession(stack, payee, session);
  await cast.reviewSession(payer, session);
  const openLink = linkOf?.(payer);
  await launchApp(payer, { screen: 'SessionDetail', params: { sessionId: session.id }, openLink });
  await tap('Add a tip or extra time');
  await fill('Tip (optional)', '5');
  return { payer, session };
}

async function tipUnheard() {
  // A silent socket, or its news would show the tip before the signal is lost.
  const { payer, session } = await typeTip(({ id }) => new InProcessLink(id).open);
  await tapAndLoseSignal('Pay $5.00', extraRoutes.settleUp);
  return async () => (await payer.call(extraRoutes.ofSession, about(session))).items;
}

test('a tip is heard of hours later, and its form closes', async () => {
  const tips = await tipUnheard();
  await reconnectAfter(3 * HOUR_MS);
  await see('Paid. Thank you.');
  await seeNo('Pay $5.00');
  expect(await tips()).toHaveLength(1);
});

test('a tip that is changed during the wait says that the first one stands', async () => {
  const tips = await tipUnheard();
  await changeWhileWaiting('Tip (optional)', '10');
  await seeNo('Pay $10.00');
  await see("what you changed since then hasn't been saved");
  expect(await tips()).toMatchObject([{ amount: '5.00' }]);
  await tap('Add a tip or extra time');
  await fill('Tip (optional)', '7');
  await tap('Pay $7.00');
  await see('Paid. Thank you.');
  expect(await tips()).toMatchObject([{ amount: '5.00' }, { amount: '7.00' }]);
});

test('a tip that shows as paid before its reply is lost casts no doubt', async () => {
  await typeTip();
  const sent = withholdNextReply(extraRoutes.settleUp);
  await tap('Pay $5.00');
  const cutConnection = await sent;
  await see('Add a tip or extra time');
  await phone.setDevice({ online: false });
  cutConnection();
  await tap('Add a tip or extra time');
  await fill('Tip (optional)', '7');
  await seeNo("We couldn't tell");
  await phone.setDevice({ online: true });
  await see('What you sent earlier went through.');
  await tap('Pay $7.00');
  await see('Paid. Thank you.');
});

test('a cancellation that is heard of after a day shows as cancelled', async () => {
  const { client: payer, session } = await booked(stack, { hours: 70 });
  const openLink = new InProcessLink(payer.id).open;
  await launchApp(payer, { screen: 'CancelSession', params: { sessionId: session.id }, openLink });
  await tapAndLoseSignal('Cancel this session', sessionRoutes.cancel);
  await reconnectAfter(DAY_MS + HOUR_MS);
  await see('Cancelled by you.');
  await seeNo("We couldn't tell");
});

test('a job that is heard of hours later sends no invitation by itself', async () => {
  const pair = await newPair(stack);
  const params = { inviteCaregiverId: pair.caregiver.id };
  await launchApp(pair.client, { screen: 'PostJob', params });
  await fill('Rate', '20');
  await tap('Starts');
  await phone.pick('2027-03-20T23:00:00Z');
  await see('$60.00');
  await tapAndLoseSignal(/^Post/, jobRoutes.post);
  await reconnectAfter(3 * HOUR_MS);
  await see("Your job is posted, but the invitation wasn't sent.");
});

test('after a day, nobody is told that a write never arrived', async () => {
  await describeChild(await cast.newClient(stack), 'Uma');
  await tapAndLoseSignal('Add to my family', familyRoutes.addDependant);
  await reconnectAfter(DAY_MS + HOUR_MS);
  await see("We couldn't tell whether that went through.");
});
