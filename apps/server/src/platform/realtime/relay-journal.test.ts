import { MEGABYTE, MINUTE_MS } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RelayJournal } from './relay-journal';

const newServer = () => ({ journal: new RelayJournal(), told: [], heard: [], gaps: 0 });

function connect(server) {
  server.isListening = true;
  server.journal.greet();
}

function disconnect(server) {
  server.isListening = false;
  server.journal.cutOff();
}

function publish(sender, servers) {
  const bulletin = sender.journal.nextBulletin();
  for (const server of servers.filter(({ isListening }) => isListening && bulletin)) {
    const { fresh, hasGap } = server.journal.hear(bulletin);
    server.heard.push(...fresh);
    server.gaps += hasGap;
  }
  return bulletin;
}

function settle(servers) {
  while (servers.some((server) => publish(server, servers)));
}

test('through any loss of connections, each server hears every event once and in order', () => {
  const moves = {
    connect,
    disconnect,
    publish,
    tell(server, servers) {
      const event = { from: servers.indexOf(server), number: server.told.length };
      server.told.push(event);
      server.journal.add(event, 0);
    },
    loseBulletin: ({ journal }) => journal.nextBulletin() && journal.greet(),
    loseReply: (server, servers) => publish(server, servers) && server.journal.greet(),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(moves), 'tell', 'publish'), fc.nat(2));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const servers = Array.from({ length: 3 }, newServer);
      for (const [move, index] of steps) moves[move](servers[index], servers);
      servers.filter(({ isListening }) => !isListening).forEach(connect);
      settle(servers);
      for (const hearer of servers) {
        expect(hearer.gaps).toBe(0);
        expect(
          servers.map((_, index) => hearer.heard.filter(({ from }) => from === index))
        ).toEqual(servers.map((teller) => (teller === hearer ? [] : teller.told)));
      }
    }),
    { seed: 1, numRuns: 500 }
  );
});

test.each([
  ['a minute ago', 'old', MINUTE_MS],
  ['before 4 MB of others', 'x'.repeat(4 * MEGABYTE), 0],
])('missing an event from %s is a gap, except to a server started since', (_, lost, later) => {
  const servers = Array.from({ length: 3 }, newServer);
  const [teller, returning, newcomer] = servers;
  [teller, returning].forEach(connect);
  settle(servers);
  disconnect(returning);
  teller.journal.add(lost, 0);
  teller.journal.add('recent', later);
  settle(servers);
  [returning, newcomer].forEach(connect);
  settle(servers);
  expect([returning, newcomer]).toMatchObject([
    { heard: ['recent'], gaps: 1 },
    { heard: ['recent'], gaps: 0 },
  ]);
});
