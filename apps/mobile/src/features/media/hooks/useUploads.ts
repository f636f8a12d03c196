import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Attachment, UploadPurpose } from '@tendnest/shared';
import { useEffect, useRef, useState } from 'react';
import { confirm } from '@/components';
import { RequestFailure } from '@/services';
import { isFaultOfFile, sendFile, type PickedFile } from '@/services/api/endpoints/media';

export interface Transfer {
  key: number;
  file: PickedFile;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
  /** Present after a failure that another try can mend. */
  retry?: () => void;
  /** Stops it, or dismisses its failure. */
  cancel: () => void;
}

export interface Uploads {
  /** Those under way and those that failed. */
  transfers: Transfer[];
  isBusy: boolean;
  start: (files: PickedFile[]) => void;
}

/**
 * Sends files one after another and hands each to `keep`. If `keep` rejects, retrying calls it
 * again without sending the file twice.
 */
export function useUploads(
  purpose: UploadPurpose,
  keep: (uploaded: Attachment, file: PickedFile) => unknown
): Uploads {
  const navigation = useNavigation();
  const [transfers, setTransfers] = useState<Transfer[]>([]);
  const [stoppers] = useState<AbortController[]>([]);
  const queue = useRef(Promise.resolve());
  const isBusy = transfers.some(({ error }) => !error);

  useEffect(() => () => stoppers.forEach((stopper) => stopper.abort()), [stoppers]);

  usePreventRemove(isBusy, async ({ data }) => {
    const leaves = await confirm({
      title: 'Stop uploading?',
      message: "Your upload hasn't finished, and leaving cancels it.",
      confirmLabel: 'Leave',
      cancelLabel: 'Keep uploading',
      destructive: true,
    });
    if (leaves) navigation.dispatch(data.action);
  });

  function begin(file: PickedFile): void {
    const stopper = new AbortController();
    const { signal } = stopper;
    const key = stoppers.push(stopper);
    let uploaded: Attachment | undefined;

    const show = (change: Partial<Transfer>): void =>
      setTransfers((all) => all.map((one) => (one.key === key ? { ...one, ...change } : one)));
    const end = (): void => {
      stopper.abort();
      setTransfers((all) => all.filter((one) => one.key !== key));
    };
    const attempt = async (): Promise<void> => {
      try {
        uploaded ??= await sendFile(purpose, file, {
          signal,
          onProgress: (progress) => show({ progress }),
        });
        if (!signal.aborted) await keep(uploaded, file);
        end();
      } catch (error) {
        if (error instanceof RequestFailure && error.code === 'upload_gone') uploaded = undefined;
        show({ error, retry: isFaultOfFile(error) ? undefined : joinQueue });
      }
    };
    const joinQueue = (): void => {
      show({ progress: uploaded ? 1 : 0, error: undefined, retry: undefined });
      queue.current = queue.current.then(attempt);
    };

    setTransfers((all) => [...all, { key, file, progress: 0, cancel: end }]);
    joinQueue();
  }

  function start(files: PickedFile[]): void {
    // Choosing again is the answer to a refused file.
    if (files.length > 0) setTransfers((all) => all.filter(({ error, retry }) => !error || retry));
    files.forEach(begin);
  }

  return { transfers, isBusy, start };
}
