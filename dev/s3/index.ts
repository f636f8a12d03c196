import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { MINUTE_MS } from '@tendnest/shared';
import { execa } from 'execa';
import { freePort } from '../ports';
import { requireProgram } from '../programs';

const BUCKET = 'tendnest';

export interface ObjectStore {
  /** The settings that point Tendnest at it. */
  settings: Record<string, string>;
  /** Kills the server, runs `whileDown`, and starts it again on the same data and port. */
  restart(whileDown?: () => unknown): Promise<void>;
  stop(): Promise<void>;
}

async function serverFlags(folder: string, s3Port: number): Promise<string[]> {
  const flags: Record<string, string | number | boolean> = {
    dir: folder,
    ip: '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 512,
    'volume.max': 100,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 'identities.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = part === 's3' ? s3Port : await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }
  return Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
}

async function acceptsWrites(client: S3): Promise<boolean> {
  const probe = { Bucket: BUCKET, Key: 'ready' };
  try {
    await client.headBucket(probe).catch(() => client.createBucket(probe));
    await client.putObject({ ...probe, Body: 'ready' });
    await client.deleteObject(probe);
    return true;
  } catch {
    return false;
  }
}

/** A throw-away SeaweedFS on loopback, with one empty bucket. */
export async function startObjectStore(): Promise<ObjectStore> {
  const weed = requireProgram('weed');
  const folder = await mkdtemp(join(tmpdir(), 'tendnest-s3-'));
  const log = join(folder, 'log');
  const port = await freePort();
  const flags = await serverFlags(folder, port);
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: BUCKET, credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 'identities.json'), JSON.stringify({ identities: [identity] }));
  const endpoint = `http://127.0.0.1:${port}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });

  async function launch(): Promise<() => Promise<void>> {
    const server = execa(weed, ['-logtostderr', 'server', ...flags], {
      cwd: folder,
      stdout: 'ignore',
      stderr: { file: log },
      buffer: false,
      reject: false,
    });
    const kill = async (): Promise<void> => {
      server.kill('SIGKILL');
      await server;
    };
    const giveUpAt = Date.now() + 2 * MINUTE_MS;
    while (!(await acceptsWrites(client))) {
      if (server.exitCode !== null || Date.now() > giveUpAt) {
        await kill();
        throw new Error(`SeaweedFS did not start:\n${await readFile(log, 'utf8')}`);
      }
      await setTimeout(250);
    }
    return kill;
  }

  let kill = await launch();
  return {
    settings: {
      S3_BUCKET: BUCKET,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY: accessKey,
      S3_SECRET_KEY: secretKey,
    },
    async restart(whileDown) {
      await kill();
      await whileDown?.();
      kill = await launch();
    },
    stop: () => kill().then(() => rm(folder, { recursive: true })),
  };
}
