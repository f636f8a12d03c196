import { newLocalId, sendMessageRequest } from '@tendnest/shared';
import { askOverSocket, messageOf, RequestFailure, useConnection, useDeployment } from '@/services';
import { isFaultOfFile, sendFile } from '@/services/api/endpoints/media';
import { amendUnsent, dropUnsent, useUnsent, type Unsent } from '../store';
import { recordMessage } from './history';
import { uriOf } from './keptPhotos';

/** Some three minutes of tries. */
const UNEXPLAINED_FAILURES = 36;
const FINAL_STATUSES = [400, 403, 404, 409, 413];

let isDelivering = false;

function isRefusedForGood(error: unknown): boolean {
  return (
    isFaultOfFile(error) ||
    (error instanceof RequestFailure && FINAL_STATUSES.includes(error.status))
  );
}

/** A file that the phone has cleared away fails as a lost connection does, though the server answers. */
async function mayBeLostFile(error: unknown): Promise<boolean> {
  if (error instanceof RequestFailure && error.status !== 0) return false;
  const [probe] = await Promise.allSettled([useDeployment.ask()]);
  return probe.status === 'fulfilled';
}

/** Takes one step with a message: its upload, or its sending. False if it must be tried later. */
async function advance({
  localId,
  recipientId,
  text,
  photo,
  imageId,
  failedUploads = 0,
}: Unsent): Promise<boolean> {
  const toUpload = imageId ? undefined : photo;
  try {
    if (toUpload) {
      amendUnsent(localId, {
        imageId: (await sendFile('chat_image', { ...toUpload, uri: uriOf(toUpload) })).id,
      });
    } else {
      const draft = { localId, recipientId, text, imageId, mayEnquire: true };
      recordMessage(recipientId, await askOverSocket(sendMessageRequest, draft));
      dropUnsent(localId);
    }
    return true;
  } catch (error) {
    const failures = failedUploads + (toUpload && (await mayBeLostFile(error)) ? 1 : 0);
    const givesUp = isRefusedForGood(error) || failures >= UNEXPLAINED_FAILURES;
    amendUnsent(localId, {
      failedUploads: failures,
      problem: givesUp ? messageOf(error) : undefined,
    });
    return givesUp;
  }
}

/** Sends one message at a time, oldest first, and stops at the first that gets no answer. */
export async function deliverQueue(): Promise<void> {
  if (isDelivering) return;
  isDelivering = true;
  while (useConnection.getState().isOnline) {
    const next = useUnsent.getState().queue.find(({ problem }) => !problem);
    if (!next || !(await advance(next))) break;
  }
  isDelivering = false;
}

export function queueMessage(message: Pick<Unsent, 'recipientId' | 'text' | 'photo'>): void {
  const localId = newLocalId();
  useUnsent.setState(({ queue }) => ({ queue: [...queue, { ...message, localId }] }));
  void deliverQueue();
}

export function sendAgain(localId: string): void {
  amendUnsent(localId, { problem: undefined, imageId: undefined, failedUploads: 0 });
  void deliverQueue();
}
