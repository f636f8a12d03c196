import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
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

/** Starts an upload that announces `bytes` and sends only its beginning. */
export function beginUpload(member, bytes) {
  const sending = request(`${member.serverUrl}/media?purpose=intro_video`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': bytes,
    },
  });
  sending.on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  sending.write(Buffer.alloc(100_000));
  return sending;
}
