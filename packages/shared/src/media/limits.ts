export const MEGABYTE = 1024 * 1024;
export const VIDEO_LIMIT_SECONDS = 90;

export const MEDIA_KINDS = ['photo', 'video', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const SIZE_LIMIT_MB: Record<MediaKind, number> = { photo: 10, video: 100, document: 10 };

/** Why a file of this size is refused, if it is. The app and the server give the same sentence. */
export function sizeObjection(kind: MediaKind, bytes: number): string | undefined {
  const limit = SIZE_LIMIT_MB[kind];
  if (bytes <= limit * MEGABYTE) return undefined;
  const tenths = Math.max(Math.round((bytes * 10) / MEGABYTE), limit * 10 + 1);
  return `This ${kind} is ${tenths / 10} MB. The limit is ${limit} MB.`;
}

function spokenLength(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return seconds % 60 === 0 ? `${minutes} min` : `${minutes} min ${seconds % 60} s`;
}

/** A camera told to stop at the limit records a few frames more. */
const CAMERA_OVERRUN_SECONDS = 0.1;

export function lengthObjection(seconds: number): string | undefined {
  if (seconds <= VIDEO_LIMIT_SECONDS + CAMERA_OVERRUN_SECONDS) return undefined;
  const whole = Math.max(Math.round(seconds), VIDEO_LIMIT_SECONDS + 1);
  return `This video is ${spokenLength(whole)} long. The limit is ${VIDEO_LIMIT_SECONDS} seconds.`;
}
