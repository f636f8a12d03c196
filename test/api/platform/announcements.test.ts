import {
  blockPerson,
  invite,
  newCaregiver,
  newClient,
  openSocket,
  postJob,
  renameMember,
  signInMember,
} from '@tendnest/dev/cast';
import {
  contactUpdateEvent,
  favouriteRoutes,
  placeRoutes,
  writeElsewhereEvent,
} from '@tendnest/shared';
import { expect, onTestFinished, test } from 'vitest';
import { about, hoursAhead } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const [client, stranger, caregiver] = await Promise.all([
  newClient(stack),
  newClient(stack),
  newCaregiver(stack),
]);

async function listen(...members) {
  const sockets = await Promise.all(members.map((member) => openSocket(member)));
  onTestFinished(() => sockets.forEach((socket) => socket.close()));
  /** A socket keeps its order, so what was sent before an answer has arrived with it. */
  return (event) =>
    Promise.all(
      sockets.map(async (socket) => {
        await expect(socket.ask({ name: 'message:read' }, {})).rejects.toMatchObject({
          status: 400,
        });
        return socket.heard(event);
      })
    );
}

test("an accepted write is announced to its member's other phones, and to nobody else", async () => {
  const heard = await listen(client, await signInMember(stack, client.email), caregiver);
  const favour = (person) => client.call(favouriteRoutes.set, about(person, { favourite: true }));
  await expect(favour(stranger)).rejects.toMatchObject({ status: 404 });
  await client.call(favouriteRoutes.ids);
  await client.call(placeRoutes.locate, { body: { lat: 40.7, lng: -74 } });
  await favour(caregiver);
  expect(await heard(writeElsewhereEvent)).toEqual([
    [],
    [{ method: 'PUT', path: '/favourites/:id' }],
    [],
  ]);
});

test('a new name and a block are announced only to those who share the thread', async () => {
  await invite(client, await postJob(client, { start: hoursAhead(stack, 48) }), caregiver);
  const heard = await listen(client, caregiver, stranger);
  await renameMember(caregiver, 'Maya Reyes');
  expect(await heard(contactUpdateEvent)).toEqual([[{}], [], []]);
  await blockPerson(client, caregiver.id);
  await blockPerson(stranger, caregiver.id);
  expect(await heard(contactUpdateEvent)).toEqual([[{}, {}], [{}], []]);
});
