import {
  addCertification,
  newCaregiver,
  newMember,
  newOperator,
  rejectClaim,
  samplePdf,
  samplePhoto,
  sampleVideo,
} from '@tendnest/dev/cast';
import { caregiverRoutes, MEGABYTE, meRoutes } from '@tendnest/shared';
import { fireEvent } from '@testing-library/react-native';
import {
  control,
  eventually,
  fill,
  launchApp,
  phone,
  see,
  seeNo,
  stack,
  tap,
} from '../support/app';

const profileOf = (caregiver) => caregiver.call(caregiverRoutes.mine);
const openStep = (caregiver, step) =>
  launchApp(caregiver, { screen: 'ProfileStep', params: { step } });
const flip = async (name, to) =>
  fireEvent(await eventually(() => control(name)), 'valueChange', to);
const photo = (colour = '#AA5500') => ({
  name: 'me.png',
  type: 'image/png',
  bytes: samplePhoto({ colour }),
});

test('acceptance 12: a 3-minute video is rejected with a limit message', async () => {
  const maya = await newCaregiver(stack);
  const video = {
    name: 'hello.mp4',
    type: 'video/mp4',
    bytes: await sampleVideo({ seconds: 180 }),
  };
  const message = 'This video is 3 min long. The limit is 90 seconds.';
  await openStep(maya, 'video');
  await see('Say hello');

  // With no connection, only the app can have refused it.
  await phone.setDevice({ online: false });
  phone.willChoose({ ...video, duration: 180 });
  await tap('Choose a video');
  await see(message);
  await tap('Dismiss hello.mp4');
  await seeNo(message);

  // A picker that tells no length leaves it to the server.
  await phone.setDevice({ online: true });
  phone.willChoose(video);
  await tap('Choose a video');
  await see(message);
  expect((await profileOf(maya)).video).toBeNull();
});

test('setup saves each step, resumes after a restart and leads to Availability', async () => {
  const robin = await newMember(stack, { role: 'caregiver' });
  await launchApp(robin);
  await tap('Start');
  await tap('Save and continue');
  await see('Write a headline');
  await fill('Headline', 'Dog walker, rain or shine');
  await fill('Bio', 'I grew up with collies.');
  await tap('Outdoorsy');
  await phone.hasSaved('outdoorsy');
  phone.restart();
  await tap('Start');
  await tap('Save and continue');
  await see('Step 2 of 7');

  phone.restart();
  await see('Done');
  await tap('Continue');
  await tap('Pet sitting');
  await fill('Hourly rate', '20,50');
  await see('You keep $18.45 an hour');
  await fill('Years of experience', '3');
  await tap('Save and continue');

  await tap('Where you live');
  await fill(/search/i, 'Portland Maine');
  await tap(/^Portland/);
  await fill('How far you will travel', '15');
  await tap('Save and continue');

  phone.willChoose(photo());
  await tap('Take a photo');
  await see('Tap a photo to move');
  await tap('Continue');
  for (const step of [5, 6, 7]) {
    await see(`Step ${step} of 7`);
    await tap('Skip for now');
  }
  await see('Time off');
  expect((await robin.call(meRoutes.read)).setupFinished).toBe(true);
  expect(await profileOf(robin)).toMatchObject({
    listed: true,
    headline: 'Dog walker, rain or shine',
    personality: ['outdoorsy'],
    careTypes: ['pet'],
    hourlyRate: '20.50',
    languages: ['en'],
    radiusKm: 15,
  });
});

test('photos are added in order, given a new cover and removed', async () => {
  const maya = await newCaregiver(stack, { photos: [] });
  await openStep(maya, 'photos');
  phone.willChoose(photo('#FF0000'), { ...photo(), size: 14.2 * MEGABYTE }, photo('#0000FF'));
  await tap('Choose photos');
  await see('This photo is 14.2 MB. The limit is 10 MB.');
  await tap('Photo 2');
  const [red, blue] = (await profileOf(maya)).photos;

  await tap('Make it the cover');
  await eventually(async () => expect((await profileOf(maya)).photos).toEqual([blue, red]));
  await openStep(maya, 'photos');
  await tap('Photo 2');
  await tap('Remove photo');
  await tap('Remove');
  await eventually(async () => expect((await profileOf(maya)).photos).toEqual([blue]));
});

test('a failed upload keeps the form and can be tried again', async () => {
  const maya = await newCaregiver(stack);
  await openStep(maya, 'certification');
  await tap('Add a certification');
  await fill('Certification', 'Infant CPR');
  await phone.setDevice({ online: false });
  phone.willChoose({ name: 'cpr.pdf', type: 'application/pdf', bytes: samplePdf() });
  await tap('Choose a file');
  await see('Connect and try again');

  await phone.setDevice({ online: true });
  await tap('Try again');
  await see('PDF attached');
  await tap('Submit for verification');
  await see('Choose the type of certificate');
  await tap('Infant and child CPR');
  await tap('Submit for verification');
  await see('Pending verification');
  expect((await profileOf(maya)).claims).toMatchObject([
    { title: 'Infant CPR', certificateType: 'child_cpr', evidence: { kind: 'document' } },
  ]);
});

test('experience needs a reference or a document', async () => {
  const maya = await newCaregiver(stack);
  await openStep(maya, 'experience');
  await tap('Add your experience');
  await fill('Your role', 'Companion');
  await tap('Elder care');
  await tap('From');
  await tap('Decrease year');
  await tap('May 2026');
  await tap('Until');
  await tap('I still do this');
  await flip('Give a reference', true);
  await fill("Reference's name", 'Ada');
  await flip('Give a reference', false);
  await tap('Submit for verification');
  await see('Add a document or a reference');

  await flip('Give a reference', true);
  await fill("Reference's name", 'Ada Quill');
  await fill('Their phone number or email', '(207) 555-0142');
  await tap('Submit for verification');
  await see('Since May 2026');

  await tap('Edit Companion');
  await fill('Your role', 'Half a thought');
  await tap('Remove this experience');
  await tap('Remove');
  await see('No experience added yet');
});

test('a rejection gives its reason on the Profile tab, and leads to resubmitting', async () => {
  const maya = await newCaregiver(stack);
  await rejectClaim(await newOperator(stack), await addCertification(maya), 'The scan is blurred.');
  await launchApp(maya, { screen: 'MyProfile' });
  await see('The scan is blurred.');
  await tap('Fix and resubmit');
  await tap('First aid');
  await tap('Remove the file');
  phone.willChoose(photo());
  await tap('Use the camera');
  await see('Photo attached');
  await tap('Submit for verification');
  await see('1 pending');
  await see('5 of 7');

  await flip('Pause my profile', true);
  await see('Paused');
  expect((await profileOf(maya)).listed).toBe(false);
});

test('with one step missing, the jobs feed leads to that step and not through setup again', async () => {
  await launchApp(await newCaregiver(stack, { photos: [] }));
  await tap('Complete my profile');
  await see('Finish your profile');
  await tap('Add a photo');
  phone.willChoose(photo());
  await tap('Take a photo');
  await see('Tap a photo to move');
  await tap('Done');
  await see('Add your hours to be found');
});

test('experience starts with the only type of care that its owner offers', async () => {
  await openStep(await newCaregiver(stack, { careTypes: ['pet'] }), 'experience');
  await tap('Add your experience');
  await eventually(() => expect(control('Pet sitting')).toBeChecked());
});
