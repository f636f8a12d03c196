import { randomUUID } from 'node:crypto';
import * as cast from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import { CallersService } from '@tendnest/server/platform';
import { MINUTE_MS, sendMessageRequest } from '@tendnest/shared';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile({ settings: { REQUESTS_PER_MINUTE: '150' } });
const [client, caregiver] = await Promise.all([cast.newClient(stack), cast.newCaregiver(stack)]);
await cast.invite(client, await cast.postJob(client, { start: '2027-03-05T18:00' }), caregiver);
beforeEach(() => stack.advance(MINUTE_MS));

async function socketOf(member) {
  const socket = await cast.openSocket(member);
  onTestFinished(() => socket.close());
  return socket;
}

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const say = (socket, text) =>
  socket.ask(sendMessageRequest, { localId: randomUUID(), recipientId: caregiver.id, text });

test('a burst of messages is answered whole and in order', async () => {
  const socket = await socketOf(client);
  const sent = await Promise.all(times(30, (index) => say(socket, `Line ${index}`)));
  expect(sent.map(({ position }) => position)).toEqual(times(30, (index) => index + 1));
});

test('a flood is disconnected, and what it left waiting is dropped', async () => {
  const before = await cast.sendMessage(caregiver, client, 'Before');
  const socket = await socketOf(client);
  await Promise.allSettled(times(1000, () => say(socket, 'Flood')));
  expect(await socket.closed).toBe('io server disconnect');
  await stack.settle();
  const after = await cast.sendMessage(caregiver, client, 'After');
  expect(after.position - before.position).toBeLessThan(100);
});

test('a member past the request limit costs no look-up, and is hung up on if they go on', async () => {
  const socket = await socketOf(client);
  while ((await client.fetch('/health')).ok);
  const lookUps = vi.spyOn(stack.server.get(CallersService), 'identify');
  onTestFinished(() => lookUps.mockRestore());

  expect((await client.fetch('/me')).status).toBe(429);
  for (let sent = 0; sent < 100; sent += 1) {
    await expect(say(socket, 'More')).rejects.toMatchObject({ status: 429 });
  }
  await expect(say(socket, 'More')).rejects.toThrow('disconnected');
  expect(lookUps).not.toHaveBeenCalled();
});

test('made-up tokens use up the limit of their address, but shut out no member there', async () => {
  const guess = async () =>
    (await new Visitor(stack.url, `tna_${randomUUID()}`).fetch('/me')).status;
  while ((await guess()) === 401);
  expect(await guess()).toBe(429);
  expect((await caregiver.fetch('/me')).status).toBe(200);
});

test('one member can keep 50 sockets open', async () => {
  const member = await cast.newMember(stack);
  await Promise.all(times(50, () => socketOf(member)));
  await expect(socketOf(member)).rejects.toThrow('The limit is 50 open connections.');
});
