import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { MediaVariant } from '@tendnest/shared';
import { Refusal } from '#platform';
import type { Upload } from './upload.entity';

export interface Content {
  size: number;
  open(): Readable;
}

export type Variants = Partial<Record<MediaVariant, Content>>;

/** A file that has been checked and cleaned, and is ready to store. */
export type Prepared = { variants: Variants } & Partial<
  Pick<Upload, 'width' | 'height' | 'placeholder' | 'durationSeconds'>
>;

export function inMemory(bytes: Buffer): Content {
  return { size: bytes.length, open: () => Readable.from(bytes) };
}

export async function onDisk(path: string): Promise<Content> {
  return { size: (await stat(path)).size, open: () => createReadStream(path) };
}

export function overLimit(message: string): Refusal {
  return new Refusal(413, 'over_limit', message);
}

export function unusableFile(message: string): Refusal {
  return new Refusal(415, 'unusable_file', message);
}
