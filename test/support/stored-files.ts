import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { FileStore, Settings } from '@tendnest/server/platform';

export async function keysIn(store) {
  const keys = [];
  for await (const { key } of store.list()) keys.push(key);
  return keys.sort();
}

/** Everything that uploads have left on the server, finished or not. */
export async function filesOn(stack) {
  const incoming = join(stack.server.get(Settings).values.DATA_DIR, 'incoming');
  return [...(await keysIn(stack.server.get(FileStore))), ...(await readdir(incoming))];
}

export async function download(visitor, url) {
  const response = await visitor.fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
