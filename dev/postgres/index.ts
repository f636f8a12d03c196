import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import pg from 'pg';
import { freePort } from '../ports';
import { requireProgram } from '../programs';

export * from './cable';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Cluster {
  url: string;
  /** Stops without a checkpoint, as a crash would, and starts again. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  return requireProgram(
    name,
    versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
  );
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string): Promise<number> =>
    Number((await execa`id ${flag} nobody`).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** A throw-away cluster on loopback. `parameters` are postgresql.conf settings. */
export async function startPostgres(parameters: Record<string, string> = {}): Promise<Cluster> {
  const folder = await mkdtemp(join(tmpdir(), 'tendnest-postgres-'));
  const owner = await unprivilegedOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = async (name: string, ...args: string[]): Promise<void> => {
    await execa(postgresProgram(name), ['-D', 'data', ...args], { cwd: folder, ...owner });
  };
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...parameters,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = (): Promise<void> => run('pg_ctl', '-l', 'log', '-o', options.join(' '), 'start');
  const halt = (): Promise<void> => run('pg_ctl', '-m', 'immediate', 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => halt().then(start),
    stop: () => halt().then(() => rm(folder, { recursive: true })),
  };
}

async function administer(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createDatabase(
  clusterUrl: string,
  template = 'template0'
): Promise<ScratchDatabase> {
  const name = `tendnest_${randomUUID().replaceAll('-', '')}`;
  await administer(clusterUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    name,
    url: new URL(name, clusterUrl).href,
    drop: () => administer(clusterUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
