import {
  addCertification,
  addExperience,
  newCaregiver,
  newClient,
  newOperator,
  postJob,
  samplePhoto,
  sampleVideo,
  setUsualWeek,
  verifyCaregiver,
  verifyClaim,
} from '@tendnest/dev/cast';
import { caregiverRoutes, DAY_MS, shifted } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);
const operator = await newOperator(stack);
const parent = await newClient(stack);
const letter = { name: 'letter.png', mimeType: 'image/png', buffer: samplePhoto({ width: 300 }) };

async function findable(wishes) {
  const caregiver = await newCaregiver(stack, wishes);
  await setUsualWeek(caregiver);
  return caregiver;
}

const openProfile = ({ id }) =>
  browser.openPhone(parent, { screen: 'CaregiverProfile', params: { caregiverId: id } });

test('evidence is uploaded, waits, is verified in the console, and earns the badge', async () => {
  const ines = await findable({ displayName: 'Ines Duarte' });
  await findable({ displayName: 'Theo Lind' });
  const hers = await browser.openPhone(ines, {
    screen: 'ProfileStep',
    params: { step: 'experience' },
  });
  await hers.tap('Add your experience');
  await hers.fill('Your role', 'Nanny to a newborn');
  await hers.tap('Nanny');
  await hers.tap('From');
  await hers.tap('Decrease year');
  await hers.tap('Jan 2026');
  await hers.tap('Until');
  await hers.tap('Feb 2027');
  await hers.chooseFiles(letter, () => hers.tap('Choose a file'));
  await hers.see('Photo attached');
  await hers.tap('Submit for verification');
  await hers.see('Pending verification');

  const theirs = await browser.openPhone(parent, { screen: 'Browse' });
  await theirs.tap(/^Ines Duarte.*Pending verification/);
  await theirs.tap(/^Nanny to a newborn.*Pending verification/);
  await theirs.see("We haven't checked this yet");
  await theirs.tap('Close');

  const desk = await browser.openConsole(operator, '/verification');
  await desk.see('Nanny to a newborn');
  await desk.page.keyboard.press('j');
  const evidence = desk.page.getByAltText('Evidence for Nanny to a newborn');
  await expect.poll(() => evidence.evaluate((image) => image.naturalWidth)).toBe(300);
  await desk.page.keyboard.press('v');
  await desk.see('Nothing to verify');
  await hers.see('Checked on Mar 1, 2027');

  await theirs.tap('Back');
  await theirs.see('Theo Lind');
  await theirs.tap(/^Filters/);
  await theirs.tap('Verified only');
  await theirs.tap(/^Show /);
  await theirs.seeNo('Theo Lind');
  await theirs.tap(/^Ines Duarte.*Verified experience/);
  await theirs.see('We have verified 1 year 2 months');
  await theirs.tap(/^Nanny to a newborn/);
  await theirs.see('Checked on Mar 1, 2027');
  await theirs.see("We read a document that shows Ines's name");
  await theirs.see('This is not a criminal-record check');
});

test('an operator is stopped when the claim changed after they opened it', async () => {
  const maya = await newCaregiver(stack);
  const claim = await addExperience(maya);
  const desk = await browser.openConsole(operator, '/verification');
  await desk.text('Nanny to twins').click();
  await desk.see('Sep 2021');
  await maya.call(caregiverRoutes.editClaim, {
    params: claim,
    body: { ...claim, startMonth: '2001-09' },
  });

  await desk.page.keyboard.press('c');
  await desk.tap('Show the new version');
  await desk.see('Sep 2001');
  await desk.page.keyboard.press('r');
  await desk.fill('Reason', 'Your referee says you began in 2021.');
  await desk.page.keyboard.press('Control+Enter');
  await desk.see('Nothing to verify');
  expect((await maya.call(caregiverRoutes.mine)).claims).toMatchObject([{ status: 'rejected' }]);
});

test('a badge is lost by an edit, and another by expiry', async () => {
  const maya = await findable();
  await verifyCaregiver(operator, maya);
  await verifyClaim(operator, await addCertification(maya, { expiresOn: '2027-03-20' }));
  const theirs = await openProfile(maya);
  async function lookAgain() {
    await theirs.tap('Back');
    await theirs.go('CaregiverProfile', { caregiverId: maya.id });
    await theirs.see('About Maya');
  }
  await theirs.see('We have verified 3 years');

  const hers = await browser.openPhone(maya, { screen: 'MyProfile' });
  await hers.see('It loses its badge on Mar 20, 2027');
  await hers.tap(/^Experience/);
  await hers.tap('Edit Nanny to twins');
  await hers.see("you don't appear in verified-only searches");
  await hers.fill('Your role', 'Nanny to triplets');
  await hers.tap('Submit for verification');
  await hers.see('Pending verification');
  await lookAgain();
  await theirs.see('We have verified none of it yet');
  await theirs.control(/^Nanny to triplets.*Pending verification/).waitFor();
  await theirs.see('Expires Mar 20, 2027');

  await stack.travelTo('2027-03-20T04:00:00Z');
  await lookAgain();
  await theirs.seeNo('Paediatric first aid');
  await hers.tap('Done');
  await hers.see('It has expired, so families no longer see it');
});

test('a tapped profile shows its header at once, then photos that zoom and a video that plays', async () => {
  const photos = ['#CC3333', '#33CC33'].map((colour) => samplePhoto({ colour }));
  const noor = await findable({
    displayName: 'Noor Aziz',
    hourlyRate: '27.00',
    photos,
    video: await sampleVideo({ seconds: 30 }),
  });
  await postJob(parent, { start: shifted(stack.clock.now(), DAY_MS) });
  await stack.settle();
  const held = [];
  const phone = await browser.openPhone(parent, {
    screen: 'Browse',
    prepare: (page) =>
      page.route(`**/caregivers/${noor.id}/overview`, (route) => held.push(route), { times: 1 }),
  });
  const { page } = phone;

  await phone.tap(/^Noor Aziz/);
  await page.getByRole('heading', { name: 'Noor Aziz' }).waitFor();
  await phone.see('$27/h');
  expect(await phone.text('About Noor').count()).toBe(0);
  await expect.poll(() => held).toHaveLength(1);
  await held[0].continue();

  await phone.control('Enlarge photo 1 of 2').hover();
  await page.mouse.wheel(350, 0);
  await phone.settle();
  await phone.tap('Enlarge photo 2 of 2');
  await phone.see('2 of 2');
  await phone.tap('Previous photo');
  const photo = page.getByRole('img', { name: 'Photo 1 of 2' }).last();
  await page.mouse.dblclick(200, 400, { delay: 30 });
  await expect
    .poll(async () => Math.round((await photo.boundingBox()).width), { timeout: 10_000 })
    .toBe(975);
  await phone.tap('Close');

  await phone.tap('Watch intro');
  await page.waitForFunction("document.querySelector('video[controls]')?.currentTime > 0.2");

  await phone.tap('Invite');
  await phone.tap('Send invitation');
  await phone.tap('Message');
  await phone.field('Message').waitFor();
});

test('an upload that is cancelled adds nothing', async () => {
  const maya = await newCaregiver(stack);
  const phone = await browser.openPhone(maya, {
    screen: 'ProfileStep',
    params: { step: 'photos' },
  });
  await phone.page.route(/\/media\?/, () => {}, { times: 1 });
  await phone.chooseFiles(letter, () => phone.tap('Choose photos'));
  await phone.see('Uploading');
  await phone.tap('Back');
  await phone.tap('Keep uploading');
  await Promise.all([
    phone.page.waitForEvent('requestfailed'),
    phone.tap('Cancel uploading letter.png'),
  ]);

  await phone.chooseFiles({ ...letter, buffer: samplePhoto({ width: 77 }) }, () =>
    phone.tap('Choose photos')
  );
  await phone.control('Photo 2').waitFor();
  expect((await maya.call(caregiverRoutes.mine)).photos.map(({ width }) => width)).toEqual([
    48, 77,
  ]);
});
