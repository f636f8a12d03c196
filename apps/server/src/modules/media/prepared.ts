import type { MediaVariant } from '@tendnest/shared';
import { Refusal } from '#platform';
import type { Upload } from './upload.entity';

export type Variants = Partial<Record<MediaVariant, Blob>>;

/** A file that has been checked and cleaned, and is ready to store. */
export type Prepared = { variants: Variants } & Partial<
  Pick<Upload, 'width' | 'height' | 'placeholder' | 'durationSeconds'>
>;

export function overLimit(message: string): Refusal {
  return new Refusal(413, 'over_limit', message);
}

export function unusableFile(message: string): Refusal {
  return new Refusal(415, 'unusable_file', message);
}
