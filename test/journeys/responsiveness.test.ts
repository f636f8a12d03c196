import {
  applyTo,
  confirmEmail,
  newCaregiver,
  newClient,
  postJob,
  sendMessage,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { chatRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { countRenders, rendersDuring } from '../support/renders';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);
const [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
await setUsualWeek(caregiver);
// Otherwise a reminder stands above her feed.
await confirmEmail(stack, caregiver);
await applyTo(caregiver, await postJob(client, { start: '2027-03-09T18:00' }));

async function scroll({ page }, points) {
  await page.mouse.move(200, 400);
  for (let step = 0; step < 10; step++) {
    await page.mouse.wheel(0, points / 10);
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
}

const styleOf = (element, property) =>
  element.evaluate((node, name) => globalThis.getComputedStyle(node)[name], property);

/** An opened chat's last news: the list of chats, fetched ahead, with the read mark in it. */
async function listsChatAsRead(response) {
  if (new URL(response.url()).pathname !== chatRoutes.threads.path || !response.ok()) return false;
  return (await response.json()).items[0].unread === 0;
}

test('typing and a short scroll render no message of a chat, and a new one renders alone', async () => {
  for (let count = 1; count <= 20; count++) await sendMessage(client, caregiver, `Note ${count}`);
  let opened;
  const phone = await browser.openPhone(caregiver, {
    screen: 'Chat',
    params: { personId: client.id },
    prepare(page) {
      // This wait spans the app's start, so the test's time limit applies and not a step's.
      opened = page.waitForResponse(listsChatAsRead, { timeout: 0 });
      return countRenders(page);
    },
  });
  await Promise.all([phone.see('Note 20'), opened]);
  const typing = await rendersDuring(phone, () =>
    phone.field('Message').pressSequentially('On my way!')
  );
  const scrolling = await rendersDuring(phone, () => scroll(phone, -200));
  expect(['Composer', 'Transcript', 'Bubble'].map(typing)).toEqual([10, 0, 0]);
  expect(scrolling('Bubble')).toBe(0);
  const arrival = await rendersDuring(phone, async () => {
    await sendMessage(client, caregiver, 'Thank you');
    await phone.see('Thank you');
  });
  // Once as it arrives and once as it is marked read.
  expect(arrival('Bubble')).toBeOneOf([1, 2]);
});

test('scrolling the jobs feed renders only the cards that come into reach', async () => {
  for (let day = 10; day < 22; day++) await postJob(client, { start: `2027-03-${day}T18:00` });
  const phone = await browser.openPhone(caregiver, { prepare: countRenders });
  await phone.see('Evening babysitter');
  const scrolling = await rendersDuring(phone, () => scroll(phone, 600));
  expect(scrolling('JobCard')).toBeGreaterThan(0);
  expect(scrolling('JobCard')).toBeLessThan(6);
});

test('a profile that was fetched ahead renders once, and the list that it covers not at all', async () => {
  let fetchedAhead;
  const phone = await browser.openPhone(client, {
    screen: 'Browse',
    prepare(page) {
      fetchedAhead = page.waitForResponse(/overview/, { timeout: 0 });
      return countRenders(page);
    },
  });
  await fetchedAhead;
  const thereAndBack = await rendersDuring(phone, async () => {
    await phone.tap(/^Maya Okafor/);
    await phone.see('Usual week');
    await phone.tap('Back');
  });
  expect(['CaregiverProfile', 'CaregiverCard'].map(thereAndBack)).toEqual([1, 0]);
});

test.each([
  ['reduce', false],
  ['no-preference', true],
])(
  'with the motion setting at %s, controls shrink, sheets slide and placeholders pulse: %s',
  async (reducedMotion, moves) => {
    const phone = await browser.openPhone(caregiver, {
      screen: 'Availability',
      context: { reducedMotion },
      prepare: (page) => page.route('**/notifications', () => {}),
    });
    /** How many different values an element's style takes in its first 30 frames. */
    const stylesOf = (selector) =>
      phone.page.evaluate(async (selector) => {
        const styles = [];
        while (styles.length < 30) {
          await new Promise(globalThis.requestAnimationFrame);
          const element = globalThis.document.querySelector(selector);
          if (element) styles.push(element.style.cssText);
        }
        return new Set(styles).size;
      }, selector);

    const pressed = phone.control('Add exact hours');
    await pressed.hover();
    await phone.page.mouse.down();
    await expect.poll(() => styleOf(pressed, 'opacity')).toBe('0.85');
    expect(await styleOf(pressed, 'transform')).toMatch(moves ? '0.97' : 'none');
    await phone.page.mouse.move(0, 0);
    await phone.page.mouse.up();
    await expect.poll(() => styleOf(pressed, 'opacity')).toBe('1');

    const [places] = await Promise.all([
      stylesOf('[aria-modal] [style*=translateY]'),
      phone.tap('Add exact hours'),
    ]);
    await phone.tap('Close');
    const [shades] = await Promise.all([
      stylesOf('[aria-label=Loading]'),
      phone.go('Notifications'),
    ]);
    // Even a jump has a start and an end.
    expect([places > 2, shades > 2]).toEqual([moves, moves]);
  }
);

test('an open screen follows the system into the dark', async () => {
  const phone = await browser.openPhone(client);
  const ink = () => styleOf(phone.text(/^Hello/), 'color');
  expect(await ink()).toBe('rgb(15, 23, 42)');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(ink).toBe('rgb(241, 245, 249)');
});

test('a refused form scrolls to a faulty field that takes no typing', async () => {
  const phone = await browser.openPhone(caregiver, {
    screen: 'ProfileStep',
    params: { step: 'offer' },
    context: { viewport: { width: 320, height: 568 } },
  });
  await phone.tap('English');
  await phone.text('Families search by these').scrollIntoViewIfNeeded();
  await phone.tap('Save');
  const topOf = async (words) => (await phone.text(words).boundingBox()).y;
  await expect
    .poll(() => topOf(/^Choose.*language/))
    .toBeLessThan((await topOf('Check the marked')) - 40);
});
