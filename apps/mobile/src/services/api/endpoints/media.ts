import {
  lengthObjection,
  mediaRoutes,
  meRoutes,
  MINUTE_MS,
  sizeObjection,
  type Attachment,
  type MediaKind,
  type UploadPurpose,
} from '@tendnest/shared';
import { despiteLocking } from '../../device/despiteLocking';
import { call } from '../client';
import { RequestFailure } from '../failure';

/** A file on the phone. A size or length that its picker did not tell is zero. */
export interface PickedFile {
  kind: MediaKind;
  uri: string;
  name: string;
  bytes: number;
  seconds: number;
}

interface Watching {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Rejects with the code `over_limit`, before anything is sent, if the file is too long or large. */
export async function sendFile(
  purpose: UploadPurpose,
  { kind, uri, bytes, seconds }: PickedFile,
  { signal, onProgress }: Watching = {}
): Promise<Attachment> {
  const message = lengthObjection(seconds) ?? sizeObjection(kind, bytes);
  if (message) throw new RequestFailure({ code: 'over_limit', message });
  // A lapsed token would otherwise come to light only after the whole video had been sent.
  if (kind === 'video') await call(meRoutes.read, {}, { signal });

  const data = new FormData();
  // The server goes by the bytes, so the file's name stays on the phone.
  data.append('file', { uri, name: kind, type: 'application/octet-stream' });
  return despiteLocking(() =>
    call(
      mediaRoutes.upload,
      { query: { purpose } },
      {
        data,
        signal,
        timeout: (kind === 'video' ? 30 : 5) * MINUTE_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(1, progress)),
      }
    )
  );
}

/** Sending the same file again would get the same answer. */
export function isFaultOfFile(error: unknown): boolean {
  return error instanceof RequestFailure && ['over_limit', 'unusable_file'].includes(error.code);
}
