import { persistedStore } from '@/services';
import type { PickedFile } from '@/services/api/endpoints/media';

export interface UnsentPhoto extends PickedFile {
  /** The name of the app's own copy. A photo that release 1.0.0 queued has none. */
  keptAs?: string;
}

export interface Unsent {
  localId: string;
  recipientId: string;
  text: string;
  photo?: UnsentPhoto;
  /** Set once the photo has been uploaded. */
  imageId?: string;
  failedUploads?: number;
  /** Why it was given up on. It then waits for its writer, and no longer holds up the queue. */
  problem?: string;
}

/** Messages that the server has not acknowledged, oldest first. */
export const useUnsent = persistedStore<{ queue: Unsent[] }>('unsent', () => ({ queue: [] }));

type Draft = Partial<Pick<Unsent, 'text' | 'photo'>>;

/** What is typed or attached and not yet sent, by the other person's id. */
export const useDrafts = persistedStore<Record<string, Draft | undefined>>(
  'chatDrafts',
  () => ({})
);

export function amendUnsent(localId: string, change: Partial<Unsent>): void {
  useUnsent.setState(({ queue }) => ({
    queue: queue.map((unsent) => (unsent.localId === localId ? { ...unsent, ...change } : unsent)),
  }));
}

export function dropUnsent(localId: string): void {
  useUnsent.setState(({ queue }) => ({
    queue: queue.filter((unsent) => unsent.localId !== localId),
  }));
}
