import { join } from 'node:path';
import pMap from 'p-map';
import { DiskStore, type FileStore } from '#platform';
import type { Manifest } from './manifest';

export function filesOfBackup(folder: string): FileStore {
  return new DiskStore(join(folder, 'files'));
}

export async function copyFiles(
  from: FileStore,
  to: FileStore,
  isLeftOut?: (key: string) => boolean
): Promise<void> {
  await pMap(
    from.list(),
    async ({ key }) => {
      if (isLeftOut?.(key)) return;
      // A running server may delete a file between the listing and the read.
      const content = await from.read(key);
      if (content) await to.put(key, content);
    },
    { concurrency: 8 }
  );
}

export async function measureFiles(store: FileStore): Promise<Manifest['files']> {
  const total = { count: 0, bytes: 0 };
  for await (const { bytes } of store.list()) {
    total.count += 1;
    total.bytes += bytes;
  }
  return total;
}
