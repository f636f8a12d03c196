import { DAY_MS, MINUTE_MS, shifted } from '@tendnest/shared';
import {
  blockPerson,
  invite,
  newCaregiver,
  newClient,
  postJob,
  readUpTo,
  samplePhoto,
  sendMessage,
  upload,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack);
  await app('none', { as: client, screen: 'Chats', fetches: true });

  const job = await postJob(client, { start: shifted(stack.clock.now(), 9 * DAY_MS) });
  const maya = await newCaregiver(stack, { displayName: 'Maya Okafor' });
  const ines = await newCaregiver(stack, { displayName: 'Inês Carvalho' });
  const tom = await newCaregiver(stack, { displayName: 'Tom Brennan' });
  for (const caregiver of [maya, ines, tom]) await invite(client, job, caregiver);

  await stack.advance(2 * DAY_MS);
  await sendMessage(client, maya, 'Hello Maya! Could you look after our two next Wednesday?');
  await stack.advance(12 * MINUTE_MS);
  await sendMessage(maya, client, "I'd love to. Is there anything I should know about bedtime?");
  await stack.advance(DAY_MS);
  const photo = await upload(client, 'chat_image', await samplePhoto({ width: 800, height: 500 }));
  await readUpTo(
    maya,
    await sendMessage(
      client,
      maya,
      'The routine is on the fridge, next to the emergency numbers.',
      photo.id
    )
  );
  await readUpTo(client, await sendMessage(maya, client, 'Perfect, thank you'));
  await sendMessage(client, maya, 'See you at six');
  await sendMessage(ines, client, 'Thanks for the invitation.');
  await sendMessage(ines, client, 'I can start half an hour earlier if that helps with supper.');

  const chatWith = ({ id }: { id: string }) =>
    ({ as: client, screen: 'Chat', params: { personId: id } }) as const;
  await app('list', { as: client, screen: 'Chats' });
  await app('new', { ...chatWith(tom), fetches: true });
  await app('thread', chatWith(maya));
  await app('message', { ...chatWith(maya), act: (phone) => phone.tap(/^Perfect, thank you/) });
  await app('photo', {
    ...chatWith(maya),
    act: (phone) => phone.tap(/The routine is on the fridge/),
  });
  await app('queued', {
    ...chatWith(maya),
    async act(phone) {
      await phone.see('See you at six');
      await phone.setDevice({ online: false });
      await phone.fill('Message', 'The side gate is open');
      await phone.tap('Send');
      await phone.see('Queued');
    },
  });
  for (let day = 1; day <= 19; day++) await sendMessage(client, tom, `Could you do March ${day}?`);
  await app('scrolled-back', {
    ...chatWith(tom),
    once: true,
    async act(phone) {
      await phone.see('March 19?');
      // The list scrolls to its end once more when its rows have been measured.
      await phone.settle();
      await phone.page.mouse.move(200, 400);
      await phone.page.mouse.wheel(0, -500);
      await phone.settle();
      await sendMessage(tom, client, 'All but the 12th');
      await phone.see('1 new message');
    },
  });
  await blockPerson(client, ines.id);
  await app('closed', chatWith(ines));
};

export default catalogue;
