import type { MediaVariant } from '@tendnest/shared';
import type { Upload } from '../upload.entity';

/** Where each variant lies on the local disk. */
export type Variants = Partial<Record<MediaVariant, string>>;

/** A file that has been checked and cleaned, and is ready to store. */
export type Prepared = { variants: Variants } & Partial<
  Pick<Upload, 'width' | 'height' | 'placeholder' | 'durationSeconds'>
>;

/** Plain data, so that it can come from another process. */
export type Verdict = Prepared | { overLimit: string } | 'unplayable' | 'damaged';

/** A decoder's complaint is about the file. A failing disk is not. */
export function asDamaged(error: unknown): Verdict {
  if (error instanceof Error && 'syscall' in error) throw error;
  return 'damaged';
}
