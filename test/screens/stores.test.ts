import * as cast from '@tendnest/dev/cast';
import { supportRoutes } from '@tendnest/shared';
import { eventually, fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';

test('with no pages named, sign-up still has terms and privacy, and states the age', async () => {
  await launchApp();
  await tap('Create an account');
  await see('you are 18 or over');
  await tap('Terms of use');
  await tap('Privacy policy');
  expect(phone.openedLinks).toEqual([`${stack.url}/terms`, `${stack.url}/privacy`]);
  expect(await (await stack.nobody.fetch('/terms')).text()).toContain('You must be 18 or over');
});

test('a member reports an ad and writes to support, and the answer arrives on screen', async () => {
  const [client, operator] = await Promise.all([cast.newClient(stack), cast.newOperator(stack)]);
  const ad = await cast.newAd(operator);
  await launchApp(client);
  await tap('Report this ad');
  await tap('Spam or a scam');
  await tap('Send report');
  await tap('Done');

  await phone.go('Settings');
  await tap('Contact support');
  await see(`About the ad “${ad.title}”`);
  await tap('Write to support');
  await fill('How can we help?', 'Where is my receipt?');
  await tap('Send');
  await see('Where is my receipt?');
  const { items } = await operator.call(supportRoutes.queue, { query: {} });
  await cast.answerSupport(operator, items[1], 'Under Payments.');
  await see('Our answer');
});

test("an operator's message arrives on the open screen, and the reply waits for them", async () => {
  const [client, operator] = await Promise.all([cast.newClient(stack), cast.newOperator(stack)]);
  await launchApp(client);
  await phone.go('Support');
  await see("We're here to help");
  await cast.writeToMember(operator, client, 'Did your sitter turn up?');
  await see('From the Tendnest team');
  await tap('Reply');
  await fill('Your reply', 'Yes, in the end.');
  await tap('Send');
  await see('Waiting for us');
  const { items } = await operator.call(supportRoutes.ofMember, { params: { id: client.id } });
  expect(items[0]).toMatchObject({
    text: 'Yes, in the end.',
    inReplyTo: 'Did your sitter turn up?',
  });
});

test('an app older than the server supports asks to be updated, and keeps its sign-in', async () => {
  await launchApp(await cast.newClient(stack));
  await see('Post your first job');
  const APP_STORE_URL = 'https://store.example/tendnest';
  await stack.restartWith({ OLDEST_APP_VERSION: '10.0.0', APP_STORE_URL });
  await see('Update Tendnest');
  await seeNo('Post your first job');
  await tap('Open the App Store');
  await eventually(() => expect(phone.openedLinks).toEqual([APP_STORE_URL]));

  await phone.setDevice({ foreground: true });
  await stack.restartWith({ OLDEST_APP_VERSION: '0.10.0' });
  await see('Post your first job');
});
