import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { newMember } from '@tendnest/dev/cast';
import { meRoutes } from '@tendnest/shared';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase, scratchFolder, serve } from '../support/command';

/** A way to the database that can be cut and mended. */
async function cableTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const near = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${await getPort()}` });
  const sockets = [];
  const relay = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => {});
  });
  const mend = () => once(relay.listen(Number(near.port), near.hostname), 'listening');
  const cut = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(cut);
  await mend();
  return { url: near.href, cut, mend };
}

test('without its database the server answers 503, and signs nobody out', async () => {
  const cable = await cableTo(await scratchDatabase());
  const server = await serve({ DATABASE_URL: cable.url, DATA_DIR: await scratchFolder() });
  const member = await newMember(server);
  const { accessToken } = member;

  cable.cut();
  for (const request of [() => member.call(meRoutes.read), () => newMember(server)]) {
    await expect(request()).rejects.toMatchObject({ status: 503, code: 'database_unavailable' });
  }
  await cable.mend();
  expect((await member.call(meRoutes.read)).id).toBe(member.id);
  expect(member.accessToken).toBe(accessToken);
});
