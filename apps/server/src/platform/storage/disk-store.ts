import { createWriteStream } from 'node:fs';
import { mkdir, open, opendir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, relative, resolve, sep } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FileStore, type ByteRange, type StoredFile } from './file-store';

const UNFINISHED = '.unfinished';

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder, and its file system journals names by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export class DiskStore extends FileStore {
  private readonly root: string;

  constructor(root: string) {
    super();
    this.root = resolve(root);
  }

  async put(key: string, content: Readable): Promise<void> {
    const path = this.pathOf(key);
    const firstCreated = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    try {
      await pipeline(content, createWriteStream(path + UNFINISHED, { flush: true }));
      await rename(path + UNFINISHED, path);
    } finally {
      await rm(path + UNFINISHED, { force: true });
    }
    // A new name survives a power cut only once the folder that holds it is synced.
    for (let name = path; name.startsWith(firstCreated ?? path); name = dirname(name)) {
      await syncFolder(dirname(name));
    }
  }

  async read(key: string, range?: ByteRange): Promise<Readable | undefined> {
    const file = await open(this.pathOf(key)).catch(unlessMissing);
    return file?.createReadStream(range);
  }

  async delete(key: string): Promise<void> {
    const path = this.pathOf(key);
    await Promise.all([path, path + UNFINISHED].map((name) => rm(name, { force: true })));
  }

  async *list(): AsyncIterable<StoredFile> {
    const folders = [this.root];
    for (const folder of folders) {
      for await (const entry of (await opendir(folder).catch(unlessMissing)) ?? []) {
        const path = join(folder, entry.name);
        if (entry.isDirectory()) folders.push(path);
        if (!entry.isFile() || path.endsWith(UNFINISHED)) continue;
        const facts = await stat(path).catch(unlessMissing);
        if (facts) yield { key: relative(this.root, path).replaceAll(sep, '/'), bytes: facts.size };
      }
    }
  }

  private pathOf(key: string): string {
    const path = resolve(this.root, key);
    if (!path.startsWith(this.root + sep)) throw new Error(`"${key}" lies outside the file store`);
    return path;
  }
}
