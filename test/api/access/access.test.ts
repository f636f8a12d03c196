import { once } from 'node:events';
import { openSocket } from '@tendnest/dev/cast';
import { newMessageEvent, sessionUpdateEvent } from '@tendnest/shared';
import { io } from 'socket.io-client';
import { afterAll, describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { endpointsOf, leastHarmfulFirst } from './endpoints';
import { accessRows } from './row';
import { buildWorld } from './world';

const stack = await stackForFile();
const world = await buildWorld(stack);
const { owners, outsiders, things, withheld } = world;
const rows = await accessRows(world);
const endpoints = leastHarmfulFirst(endpointsOf(stack)).map((each) => ({
  ...each,
  ...rows[each.name],
}));
const reads = endpoints.filter(({ contract }) => contract.method === 'GET');
const writes = endpoints.filter((endpoint) => !reads.includes(endpoint));

const unrelated = outsiders.filter(({ name }) => name.includes('unrelated'));
const [ownSocket, ...otherSockets] = await Promise.all(
  [owners.caregiver, ...unrelated.map(({ as }) => as)].map(openSocket)
);
afterAll(() => [ownSocket, ...otherSockets].forEach((socket) => socket.close()));

const found = (text, ...secrets) => secrets.flat().filter((secret) => text.includes(secret));

async function tryAsOutsiders({ send, request, roles, ownersOnly, showsOperators = [] }) {
  for (const { name, role, as } of outsiders) {
    const { status, text } = await send(as, request);
    const { ofEvidence, ...rest } = withheld;
    const secrets = [...Object.values(rest), role === 'operator' ? [] : ofEvidence];
    const answer = expect.soft(status, `${name}: ${text.slice(0, 200)}`);
    expect.soft(found(text, ...secrets), name).toEqual(role === 'operator' ? showsOperators : []);

    if (!roles) answer.toBeLessThan(500);
    else if (!role) answer.toBe(401);
    else if (!roles.includes(role)) answer.toBe(403);
    else if (!ownersOnly || role === 'operator') answer.not.toBeOneOf([401, 403, 500]);
    else answer.toBeOneOf(request.params ? [404] : [400, 404]);
  }
}

test('every route and socket request has a row, and every row a route', () => {
  expect(endpoints.map(({ name }) => name).sort()).toEqual(Object.keys(rows).sort());
});

describe('reading as outsiders', () => test.each(reads)('$name', tryAsOutsiders));

test('a client and their hired caregiver see only what is theirs to see of each other', async () => {
  const everythingReadBy = async (member) =>
    (await Promise.all(reads.map(({ send, request }) => send(member, request))))
      .map(({ text }) => text)
      .join();
  const [byClient, byCaregiver] = [
    await everythingReadBy(owners.client),
    await everythingReadBy(owners.caregiver),
  ];

  expect(found(byClient, withheld.fromEveryone, withheld.ofCaregiver, withheld.ofEvidence)).toEqual(
    []
  );
  expect(found(byCaregiver, withheld.fromEveryone, withheld.ofClient)).toEqual([]);
  // The scan can see these values where they belong.
  expect(found(byClient, withheld.ofHousehold)).toEqual(
    expect.arrayContaining(withheld.ofHousehold.slice(0, -1))
  );
  expect(found(byCaregiver, withheld.ofEvidence)).toEqual(withheld.ofEvidence);
});

test.each([
  ['evidence', ['caregiver']],
  ['idDocument', ['caregiver']],
  ['selfie', ['caregiver']],
  ['backgroundReport', ['caregiver']],
  ['chatImage', ['client', 'caregiver']],
])('the %s file is served only to %j and operators', async (file, entitled) => {
  const everyone = [...Object.entries(owners).map(([name, as]) => ({ name, as })), ...outsiders];
  const served = [];
  for (const { name, as } of everyone) if ((await as.fetch(things[file].url)).ok) served.push(name);
  expect(served).toEqual([...entitled, 'an operator']);
});

test.each(outsiders.filter(({ role }) => !role || role === 'operator'))(
  '$name cannot open a socket',
  async ({ as, role }) => {
    const socket = io(stack.url, {
      auth: { token: as.accessToken },
      transports: ['websocket'],
      forceNew: true,
    });
    const [{ data }] = await once(socket, 'connect_error');
    socket.close();
    expect(data.status).toBe(role ? 403 : 401);
  }
);

describe('writing as outsiders', () => test.each(writes)('$name', tryAsOutsiders));

describe('what outsiders were refused is there for its owners', () => {
  test.each(endpoints.filter(({ ownersOnly }) => ownersOnly))(
    '$name',
    async ({ send, request }) => {
      const answers = [await send(owners.client, request), await send(owners.caregiver, request)];
      expect(
        answers.filter(({ status }) => [200, 204, 409].includes(status)),
        JSON.stringify(answers)
      ).not.toEqual([]);
    }
  );
});

test.each([newMessageEvent, sessionUpdateEvent])(
  '$name reached the owners and nobody else',
  async (event) => {
    await expect.poll(() => ownSocket.heard(event)).not.toEqual([]);
    expect(otherSockets.flatMap((socket) => socket.heard(event))).toEqual([]);
  }
);
