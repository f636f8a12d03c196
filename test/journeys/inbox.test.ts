import { invite, newCaregiver, newClient, postJob } from '@tendnest/dev/cast';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('a new notification does not move a scrolled inbox', async () => {
  const [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
  const inviteFor = async (day) =>
    invite(
      client,
      await postJob(client, { start: `2027-04-${day}T18:00`, title: `Sitter on Apr ${day}` }),
      caregiver
    );
  for (let day = 10; day < 22; day++) await inviteFor(day);
  const phone = await browser.openPhone(caregiver, { screen: 'Notifications' });
  const topOf = async (day) => {
    const row = phone.page.getByRole('button', { name: new RegExp(`^Unread.*Apr ${day}`) });
    return (await row.boundingBox()).y;
  };
  const atFirst = await topOf(15);
  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(0, 300);
  await expect.poll(() => topOf(15), { timeout: 10_000 }).toBe(atFirst - 300);
  // In a browser, the list hears where a scroll ended only 100 ms later.
  await phone.settle();

  await inviteFor(22);
  await expect.poll(() => topOf(22), { timeout: 10_000 }).toBeLessThan(-300);
  expect(await topOf(15)).toBeCloseTo(atFirst - 300, 0);
});
