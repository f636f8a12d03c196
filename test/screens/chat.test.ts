import {
  blockPerson,
  invite,
  newCaregiver,
  newClient,
  postJob,
  samplePhoto,
  sendMessage,
} from '@tendnest/dev/cast';
import { chatRoutes, DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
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
import { InProcessLink } from '../support/in-process-link';

let client;
let caregiver;

beforeEach(async () => {
  [client, caregiver] = await Promise.all([
    newClient(stack),
    newCaregiver(stack, { displayName: 'Maya Okafor' }),
  ]);
  await invite(
    client,
    await postJob(client, { start: shifted(stack.clock.now(), 3 * DAY_MS) }),
    caregiver
  );
});

async function openChat(options) {
  await launchApp(client, { screen: 'Chat', params: { personId: caregiver.id }, ...options });
  await see('Say hello');
}

async function write(text) {
  await fill('Message', text);
  await tap('Send');
}

async function received() {
  const { items } = await caregiver.call(chatRoutes.history, { params: { personId: client.id } });
  return [...items].reverse();
}

test('acceptance 11: a message sent offline shows as queued and is delivered after reconnecting', async () => {
  await openChat();
  await phone.setDevice({ online: false });
  await write('Are you free on Thursday?');
  await see('Queued');
  await see('No connection · 1 message waiting');
  expect(await received()).toEqual([]);

  await phone.setDevice({ online: true });
  await see('· Sent');
  await seeNo('Queued');
  expect((await received()).map(({ text }) => text)).toEqual(['Are you free on Thursday?']);
});

test('the queue and the draft survive a restart, and a photo keeps its place in the order', async () => {
  await launchApp(client, { screen: 'Chats' });
  await tap(/^Maya Okafor/);
  await phone.setDevice({ online: false });
  await write('First');
  phone.willChoose({ bytes: await samplePhoto(), name: 'door.jpg', type: 'image/jpeg' });
  await tap('Choose a photo');
  await see('Photo attached');
  await write('Our front door');
  await write('Third');
  await fill('Message', 'Half a thou');

  await phone.hasSaved('Maya Okafor');
  phone.restart();
  await see('3 messages waiting');
  await phone.setDevice({ online: true });
  await eventually(async () =>
    expect((await received()).map(({ text, image }) => [text, image !== null])).toEqual([
      ['First', false],
      ['Our front door', true],
      ['Third', false],
    ])
  );
  await phone.go('Chat', { personId: caregiver.id });
  await screen.findByDisplayValue('Half a thou');
});

test('a message goes out although the token has lapsed since the socket opened', async () => {
  await openChat();
  await write('Before');
  await see('· Sent');
  await stack.advance(HOUR_MS);
  await write('An hour later');
  await eventually(async () =>
    expect((await received()).map(({ text }) => text)).toEqual(['Before', 'An hour later'])
  );
});

test('the tab counts unread messages until the chat is opened', async () => {
  await launchApp(client, { screen: 'Chats' });
  await see('No messages yet');
  await sendMessage(caregiver, client, 'Thursday suits me');
  await eventually(() => control('Chats, 1 unread'));
  await screen.findByLabelText('1 unread');

  await tap(/^Maya Okafor/);
  await eventually(async () => expect((await received())[0].readAt).not.toBeNull());
  await tap('Back');
  await eventually(() => control('Chats'));
  await eventually(() => expect(screen.queryAllByLabelText('1 unread').length).toBe(0));
});

test('a queued message that the server refuses is kept, with the reason', async () => {
  await openChat();
  await phone.setDevice({ online: false });
  await write('Hello?');
  await blockPerson(caregiver, client.id);
  await phone.setDevice({ online: true });

  await see('This chat is closed.');
  await see('no more messages can be sent');
  await see('Hello?');
  await tap('Delete');
  await seeNo('Hello?');
});

test('a message whose reply is lost is repeated under one id, ahead of the next, and shows once', async () => {
  const link = new InProcessLink(client.id);
  await openChat({ openLink: link.open });
  link.losesReplies = true;
  await write('One');
  await write('Two');
  await eventually(() => {
    link.emit('connect');
    expect(link.asked.length).toBeGreaterThanOrEqual(3);
  });
  expect(new Set(link.asked.map(({ localId, text }) => `${localId} ${text}`)).size).toBe(1);
  expect(screen.getAllByText('One')).toHaveLength(1);

  link.losesReplies = false;
  await eventually(() => {
    link.emit('connect');
    expect(link.asked.slice(-2).map(({ text }) => text)).toEqual(['One', 'Two']);
  });
  await seeNo('Sending');
});

test('a message that shows as sent is not counted as waiting, though its reply was lost', async () => {
  const link = new InProcessLink(client.id);
  await openChat({ openLink: link.open });
  link.losesReplies = true;
  await write('One');
  await eventually(() => expect(link.asked).not.toEqual([]));
  link.emit('message:new', link.deliver(link.asked[0]));
  await see('· Sent');
  await phone.setDevice({ online: false });
  await write('Two');
  await see('Queued');
  await see('No connection · 1 message waiting');
});

test('a message that arrives while the app is in the background is read only on return', async () => {
  const link = new InProcessLink(client.id);
  await openChat({ openLink: link.open });
  await phone.setDevice({ foreground: false });
  link.deliver({ senderId: caregiver.id, text: 'Running late' });
  await see('Running late');
  expect(link.asked).toEqual([]);

  await phone.setDevice({ foreground: true });
  await eventually(() =>
    expect(link.asked).toEqual([{ name: 'message:read', senderId: caregiver.id, upTo: 1 }])
  );
});
