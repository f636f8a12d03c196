import { newLocalId } from '@tendnest/shared';
import { File, Paths } from 'expo-file-system';
import type { PickedFile } from '@/services/api/endpoints/media';
import { useDrafts, useUnsent, type UnsentPhoto } from '../store';

/** A picker leaves its file in a folder that the system may empty while the app is closed. */
export async function keepPhoto(picked: PickedFile): Promise<UnsentPhoto> {
  const keptAs = `unsent-${newLocalId()}`;
  await new File(picked.uri).copy(new File(Paths.document, keptAs));
  return { ...picked, keptAs };
}

/** Worked out each time, since iOS moves an app's folders when it is updated. */
export function uriOf({ uri, keptAs }: UnsentPhoto): string {
  return keptAs ? new File(Paths.document, keptAs).uri : uri;
}

function discardUnused(before: ({ photo?: UnsentPhoto } | undefined)[]): void {
  const waiting = [...useUnsent.getState().queue, ...Object.values(useDrafts.getState())];
  const inUse = new Set(waiting.map((message) => message?.photo?.keptAs));
  for (const message of before) {
    const name = message?.photo?.keptAs;
    if (!name || inUse.has(name)) continue;
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  }
}

useUnsent.subscribe((_, before) => discardUnused(before.queue));
useDrafts.subscribe((_, before) => discardUnused(Object.values(before)));
