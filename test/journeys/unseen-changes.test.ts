import * as cast from '@tendnest/dev/cast';
import { adRoutes, verificationRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { parties } from '../support/parties';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);
const operator = await cast.newOperator(stack);
const ads = async () => (await operator.call(adRoutes.all)).items;
const image = { name: 'rain.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(cast.samplePhoto()) };

/** Stops the page's stopwatch, so that a slow machine cannot stretch a double click. */
const setStopwatch = ({ page }, at) =>
  page.evaluate((now) => void (performance.now = () => now), at);

async function middleOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

test('a double click or keystroke on Verify decides one claim', async () => {
  const caregiver = await cast.newCaregiver(stack);
  for (const title of ['Au pair', 'Night nanny', 'Tutor']) {
    await cast.addExperience(caregiver, { title });
  }
  const desk = await browser.openConsole(operator, '/verification');
  const decisions = [];
  desk.page.on(
    'request',
    (request) => request.url().endsWith('/verify') && decisions.push(request)
  );
  await desk.text('Au pair').click();
  const spot = await middleOf(desk.control('Reference confirmed'));
  await setStopwatch(desk, 1e6);
  await desk.page.mouse.click(...spot);
  await desk.see(`${caregiver.displayName}: Night nanny`);
  await setStopwatch(desk, 1e6 + 300);
  await desk.page.mouse.click(...spot);
  await desk.settle();
  expect(decisions).toHaveLength(1);

  await setStopwatch(desk, 1e6 + 2000);
  await desk.page.keyboard.press('c');
  await desk.see(`${caregiver.displayName}: Tutor`);
  await setStopwatch(desk, 1e6 + 2300);
  await desk.page.keyboard.press('c');
  await desk.settle();
  expect(decisions).toHaveLength(2);

  await setStopwatch(desk, 1e6 + 4000);
  await desk.page.mouse.click(...spot);
  await desk.see('Nothing to verify');
  expect((await operator.call(verificationRoutes.queue)).items).toEqual([]);
});

test('a double tap on Skip moves one step', async () => {
  const phone = await browser.openPhone(await cast.newCaregiver(stack), {
    screen: 'ProfileStep',
    params: { step: 'video', inSetup: true },
  });
  const spot = await middleOf(phone.control('Skip for now'));
  await setStopwatch(phone, 1e6);
  await phone.page.mouse.click(...spot);
  await phone.see('Step 6 of');
  await phone.page.mouse.click(...spot);
  await phone.settle();
  expect(await phone.text('Step 7 of').count()).toBe(0);
});

test("saving an ad waits for its image, and keeps a colleague's pause", async () => {
  const ad = await cast.newAd(operator);
  const desk = await browser.openConsole(operator, `/ads?id=${ad.id}`);
  await desk.tap('Edit');
  await desk.fill('Title', 'Rain gear');
  await operator.call(adRoutes.change, { params: ad, body: { ...ad, running: false } });
  const uploads = [];
  await desk.page.route('**/operator/media', (route) => void uploads.push(route));
  await desk.field('Image').setInputFiles(image);
  await desk.see('Uploading…');
  await desk.field('Title').press('Control+Enter');
  expect(await desk.control('Save ad').isDisabled()).toBe(true);
  await expect.poll(() => uploads.length).toBe(1);
  await uploads[0].continue();
  await desk.tap('Save ad');
  await desk.see('Ad saved');
  const [saved] = await ads();
  expect(saved).toMatchObject({ title: 'Rain gear', running: false });
  expect(saved.imageId).not.toBe(ad.imageId);

  await desk.tap('Edit');
  await operator.call(adRoutes.change, { params: ad, body: { ...saved, title: 'Wellies' } });
  await desk.tap('Save ad');
  await desk.see('this ad has become “Wellies”');
  expect(await ads()).toMatchObject([{ title: 'Wellies' }]);
});

test('an ad sent again after a lost reply runs once', async () => {
  const desk = await browser.openConsole(operator, '/ads');
  await desk.tap('New ad');
  await desk.fill('Title', 'Swimming');
  await desk.fill('Link', 'https://swim.example');
  await desk.field('Image').setInputFiles(image);
  await desk.see('Image uploaded');
  await desk.page.route('**/operator/ads', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await desk.tap('Run ad');
  await desk.see("We couldn't reach the server");
  await desk.page.unroute('**/operator/ads');
  await desk.tap('Run ad');
  await desk.see('The ad is running');
  expect((await ads()).filter(({ title }) => title === 'Swimming')).toHaveLength(1);
});

test('a refund sent again after a lost reply and a reload is made once, unless two are meant', async () => {
  const { finish, receipt } = await parties(stack);
  const session = await finish();
  const desk = await browser.openConsole(operator, `/bookings?id=${session.bookingId}`);
  async function refund(reason) {
    await desk.tap('Refund');
    await desk.fill('Amount', '10');
    await desk.fill('Reason', reason);
    await desk.tap('Send refund');
  }
  async function refunded() {
    await stack.settle();
    return (await receipt(session)).refundedAmount;
  }
  await desk.page.route('**/refund', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await refund('She left early.');
  await desk.see("We couldn't reach the server");

  await desk.page.reload();
  desk.page.once('dialog', (question) => question.dismiss());
  await refund('Left early');
  await desk.see("Your earlier try went through, so this one hasn't been sent.");
  expect(await refunded()).toBe('10.00');

  await desk.tap('Send refund');
  await desk.seeNo('Refund this session');
  expect(await refunded()).toBe('20.00');
});
