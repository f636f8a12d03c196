import { openAsBlob } from 'node:fs';

const BOX_HEADER_BYTES = 16;
const MOST_BOXES_BEFORE_FRAMES = 20;

/** Whether an MP4 ends inside its frames. The reader would take that for a shorter video. */
export async function isCutShort(path: string): Promise<boolean> {
  const file = await openAsBlob(path);
  for (let box = 0, start = 0; box < MOST_BOXES_BEFORE_FRAMES; box += 1) {
    if (start + BOX_HEADER_BYTES > file.size) break;
    const header = Buffer.from(await file.slice(start, start + BOX_HEADER_BYTES).arrayBuffer());
    const size = header.readUInt32BE(0);
    start += size === 1 ? Number(header.readBigUInt64BE(8)) : size;
    if (header.toString('latin1', 4, 8) === 'mdat') return start > file.size;
  }
  return false;
}
