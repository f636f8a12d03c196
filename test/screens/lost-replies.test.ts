import * as cast from '@tendnest/dev/cast';
import {
  bookingRoutes,
  caregiverRoutes,
  chatRoutes,
  familyRoutes,
  jobRoutes,
  mediaRoutes,
  meRoutes,
  quickCareRoutes,
} from '@tendnest/shared';
import { eventually, fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { hoursAhead, newPair, providerBooks } from '../support/bookings';
import { dropRequests, loseNextReply, restoreSignal } from '../support/weak-signal';

let client;
let caregiver;

beforeAll(async () => {
  ({ client, caregiver } = await newPair(stack));
});

async function tapAndLoseReply(name, route) {
  loseNextReply(route);
  await tap(name);
  await see("can't be reached");
}

test('a job posted again on other terms shows the first one, and says so', async () => {
  await launchApp(client, { screen: 'PostJob' });
  await fill('Rate', '20');
  await tap('Starts');
  await phone.pick('2027-03-13T23:00:00Z');
  await see('$60.00');
  await tapAndLoseReply('Post job', jobRoutes.post);
  await fill('Rate', '30');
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
  await tapAndLoseReply('Hold and alert', quickCareRoutes.request);
  await fill('Rate', '20');
  await see('$60.00');
  await tap('Hold and alert');
  await see('This request, for $75.00, was made before your changes');
  await tap('See the request');
  await see('$75.00 is held on your card');
  expect(await providerBooks(stack, client)).toEqual([['requires_capture', 7500]]);
});

test.each([
  ['Otto', ''],
  ['Pia', 'Allergic to nuts'],
])(
  'adding %s again, with the notes "%s", gives one child with those notes',
  async (name, notes) => {
    await launchApp(client, { screen: 'FamilyProfile' });
    await tap(/^Add someone/);
    await fill('Name', name);
    await tapAndLoseReply('Add to my family', familyRoutes.addDependant);
    await fill('Notes (optional)', notes);
    await tap('Add to my family');
    await seeNo('Add to my family');
    const { dependants } = await client.call(familyRoutes.mine);
    expect(dependants.filter((each) => each.name === name)).toMatchObject([{ notes }]);
  }
);

test('a certificate submitted again is sent once', async () => {
  await launchApp(caregiver, { screen: 'EditClaim', params: { kind: 'certification' } });
  await tap('First aid');
  await fill('Certification', 'First aid');
  phone.willChoose({ bytes: cast.samplePdf(), name: 'aid.pdf', type: 'application/pdf' });
  await tap('Choose a file');
  await see('PDF attached');
  await tapAndLoseReply('Submit for verification', caregiverRoutes.submitClaim);
  await fill('Issued by (optional)', 'Red Cross');
  await tap('Submit for verification');
  await see('Sent for verification.');
  expect((await caregiver.call(caregiverRoutes.mine)).claims).toMatchObject([
    { issuer: 'Red Cross' },
  ]);
});

test('a phone number and a password sent again are saved', async () => {
  const member = await cast.newClient(stack);
  const number = cast.somePhoneNumber();
  await launchApp(member, { screen: 'ChangePhone' });
  await fill('Mobile number', number);
  await fill('Your password', member.password);
  await tap('Text me a code');
  loseNextReply(meRoutes.changePhone);
  await fill('6-digit code', await cast.codeSentTo(stack, number));
  await see("can't be reached");
  await tap('Confirm number');
  await see('Your number is confirmed.');

  await phone.go('ChangePassword');
  await fill('New password', 'a brand new phrase');
  await fill('Your password', member.password);
  await tapAndLoseReply('Save password', meRoutes.changePassword);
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
  await tap('Check again');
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
