import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { MEGABYTE, SIZE_LIMIT_MB, sizeObjection, type MediaKind } from '@tendnest/shared';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '#platform';
import { overLimit } from './refusals';

/** Leaves room for the form around the file, which is measured exactly once it has arrived. */
const mostBytesRead = (kind: MediaKind): number => (SIZE_LIMIT_MB[kind] + 1) * MEGABYTE;

export function assertWithinSize(kind: MediaKind, bytes: number): void {
  const objection = sizeObjection(kind, bytes);
  if (objection) throw overLimit(objection);
}

/** The most that the request can hold. One that is plainly too large is refused unread. */
export function announcedBytes(request: FastifyRequest, kind: MediaKind): number {
  const bytes = Number(request.headers['content-length'] ?? mostBytesRead(kind));
  if (bytes > mostBytesRead(kind)) assertWithinSize(kind, bytes);
  return bytes;
}

/** Streams the form's file to `path` and returns its size. */
export async function receiveFile(
  request: FastifyRequest,
  kind: MediaKind,
  path: string
): Promise<number> {
  try {
    if (request.raw.destroyed) throw new Error('The sender left before their turn came');
    const limits = { fileSize: mostBytesRead(kind), parts: 10, fieldSize: 1024 };
    const part = request.isMultipart() ? await request.file({ limits }) : undefined;
    if (part?.fieldname !== 'file') {
      throw Refusal.invalid({ file: 'Send the file as multipart form data, in the field "file"' });
    }
    const tooLarge = overLimit(`This ${kind} is over the limit of ${SIZE_LIMIT_MB[kind]} MB.`);
    part.file.once('limit', () => part.file.destroy(tooLarge));
    const disk = createWriteStream(path);
    await pipeline(part.file, disk);
    return disk.bytesWritten;
  } catch (error) {
    const diskFailed = error instanceof Error && 'syscall' in error;
    if (error instanceof Refusal || diskFailed) throw error;
    throw new Refusal(400, 'upload_cut_short', "The file didn't arrive whole. Please try again.");
  } finally {
    // Phones read no reply until they have sent everything.
    request.raw.unpipe().resume();
  }
}
