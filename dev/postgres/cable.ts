import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { freePort } from '../ports';

interface Cable {
  url: string;
  /** Closes its connections, and refuses new ones until it is mended. */
  cut(): void;
  mend(): Promise<unknown>;
  /** As in a failover: open connections pass nothing on, not even their closing. New ones work. */
  silence(): void;
}

/** A way to a database that can break while the database itself stays well. Cut it when done. */
export async function cableTo(databaseUrl: string): Promise<Cable> {
  const { hostname, port } = new URL(databaseUrl);
  const near = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${await freePort()}` });
  const ends: Socket[] = [];
  const silent = new WeakSet<Socket>();
  const relay = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    const database = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    client.pipe(database).pipe(client);
    const pair = [client, database];
    const breakBoth = (): void => pair.forEach((end) => silent.has(end) || end.destroy());
    ends.push(...pair.map((end) => end.on('error', breakBoth)));
  });
  const mend = (): Promise<unknown> =>
    once(relay.listen(Number(near.port), near.hostname), 'listening');
  await mend();
  return {
    url: near.href,
    mend,
    cut() {
      relay.close();
      for (const end of ends.splice(0)) end.destroy();
    },
    silence() {
      for (const end of ends) silent.add(end.unpipe().resume());
    },
  };
}
