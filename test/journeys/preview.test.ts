import { newCaregiver, newClient, newOperator, verifyCaregiver } from '@tendnest/dev/cast';
import { startPreview } from '@tendnest/dev/preview';
import { expect, onTestFinished, test } from 'vitest';
import { accessibilityFaults, targetFaults } from '../../dev/screens/checks';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test("the panel switches login, and moves the app's clock and position", async () => {
  const { email, password } = await newClient(stack);
  const harbour = { lat: 43.656, lng: -70.248 };
  const preview = await startPreview({
    stack,
    logins: [{ label: 'A parent', email, password }],
    places: [{ label: 'The harbour', ...harbour }],
  });
  onTestFinished(preview.stop);
  const panel = await browser.openPhone();
  await panel.page.goto(preview.url);
  const app = panel.page.frameLocator('iframe');

  await app.getByText('Sign in').waitFor();
  await panel.field('Test login').selectOption('A parent');
  await app.getByText('Post your first job').waitFor();
  await panel.tap('+1 day');
  await panel.see('Tuesday, March 2, 2027');
  await panel.field('Place').selectOption('The harbour');
  const [day, position] = await app
    .locator('body')
    .evaluate(() => [new Date().getDate(), globalThis.phone.device.getState().position]);
  expect({ day, position }).toEqual({ day: 2, position: harbour });
});

test('a small or unnamed control, and an error that a page logs, are each noticed', async () => {
  const phone = await browser.openPhone();
  await phone.page.locator('body').evaluate((body) => (body.innerHTML = '<button></button>'));
  expect(await targetFaults(phone.page)).toEqual([expect.stringContaining('small target')]);
  expect(await accessibilityFaults(phone.page, true)).toEqual([
    expect.stringContaining('button-name'),
  ]);
  await phone.page.evaluate(() => console.error('Something broke'));
  await expect(browser.closeWindows()).rejects.toThrow('Something broke');
});

test("the preview's stand-in for push registers its token, and announces news over any screen", async () => {
  const [operator, caregiver] = await Promise.all([newOperator(stack), newCaregiver(stack)]);
  let registration;
  const phone = await browser.openPhone(caregiver, {
    screen: 'Earnings',
    prepare: async (page) => {
      registration = page.waitForResponse(
        (reply) => reply.request().method() === 'PATCH' && reply.ok()
      );
    },
  });
  expect((await registration).request().postDataJSON()).toEqual({ pushToken: 'preview-phone' });
  await phone.see('Nothing earned yet');
  await phone.settle();
  await verifyCaregiver(operator, caregiver);
  await phone.see('Your experience is verified');
});
