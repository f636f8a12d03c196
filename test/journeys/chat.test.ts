import {
  invite,
  newCaregiver,
  newClient,
  openSocket,
  postJob,
  samplePhoto,
  sendMessage,
} from '@tendnest/dev/cast';
import { chatRoutes, DAY_MS, sendMessageRequest, shifted } from '@tendnest/shared';
import { expect, it } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

async function pairInTouch() {
  const client = await newClient(stack, { displayName: 'Dana Whitlock' });
  const caregiver = await newCaregiver(stack, { displayName: 'Maya Okafor' });
  await invite(
    client,
    await postJob(client, { start: shifted(stack.clock.now(), 3 * DAY_MS) }),
    caregiver
  );
  return { client, caregiver };
}

async function write(phone, text) {
  await phone.fill('Message', text);
  await phone.tap('Send');
}

it('carries a two-person chat through a lost connection and a server restart', async () => {
  const { client, caregiver } = await pairInTouch();
  const dana = await browser.openPhone(client, { screen: 'Chats' });
  const maya = await browser.openPhone(caregiver, { screen: 'Chats' });

  await dana.tap(/^Maya Okafor/);
  await write(dana, 'Can you do Thursday?');
  await maya.tap(/^Dana Whitlock.*1 unread/);
  await dana.see('· Read');

  await dana.setDevice({ online: false });
  await write(dana, 'From six');
  const photo = {
    name: 'door.jpg',
    mimeType: 'image/jpeg',
    buffer: await samplePhoto({ width: 400, height: 300 }),
  };
  await dana.chooseFiles(photo, () => dana.tap('Choose a photo'));
  await dana.see('Photo attached');
  await write(dana, 'This is our door');
  await dana.see('2 messages waiting');
  await write(maya, 'Yes, gladly');
  await maya.see('· Sent');

  await dana.setDevice({ online: true });
  await dana.see('Yes, gladly');
  await maya.see('This is our door');
  await maya.see('· Read');
  const shown = maya.page.getByAltText('Photo').last();
  await expect.poll(() => shown.evaluate((image) => image.naturalWidth)).toBe(400);

  await stack.restart(() => write(maya, 'Found it'));
  await dana.see('Found it');

  const { items } = await client.call(chatRoutes.history, { params: { personId: caregiver.id } });
  expect(items.map(({ text }) => text).reverse()).toEqual([
    'Can you do Thursday?',
    'Yes, gladly',
    'From six',
    'This is our door',
    'Found it',
  ]);
});

it('opens a long chat at its end and scrolls back to its start', async () => {
  const { client, caregiver } = await pairInTouch();
  const socket = await openSocket(caregiver);
  for (let count = 1; count <= 90; count += 1) {
    await socket.ask(sendMessageRequest, {
      localId: `message-${count}`,
      recipientId: client.id,
      text: `Note ${count}.`,
    });
  }
  socket.close();

  const dana = await browser.openPhone(client, {
    screen: 'Chat',
    params: { personId: caregiver.id },
  });
  const topOf = async (words) => (await dana.text(words).boundingBox()).y;
  await dana.see('Note 90.');
  await sendMessage(caregiver, client, 'Note 91.');
  const composer = await dana.field('Message').boundingBox();
  await expect.poll(() => topOf('Note 91.'), { timeout: 5000 }).toBeLessThan(composer.y - 40);

  await dana.text('Note 91.').hover();
  await expect
    .poll(
      async () => {
        await dana.page.mouse.wheel(0, -600);
        return dana.text('Note 1.').count();
      },
      { timeout: 20_000 }
    )
    .toBe(1);
  expect(await dana.page.getByText(/^Note \d+\.$/).count()).toBeLessThan(45);
});
