import { markMessagesReadRequest, type ThreadMessage } from '@tendnest/shared';
import { use, useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { askOverSocket, OnScreenContext, onSocketConnected, useAppReturn } from '@/services';

/** Tells the sender what has been read, while the chat is really in front of its reader. */
export function useMarkRead(senderId: string, newestFirst: ThreadMessage[] | undefined): void {
  const isShowing = use(OnScreenContext);
  const upTo = newestFirst?.find(
    (message) => message.senderId === senderId && !message.readAt && !message.removed
  )?.position;

  const mark = useCallback(() => {
    if (!upTo || !isShowing || AppState.currentState === 'background') return;
    // A mark that does not get through is made again on reconnecting.
    void Promise.allSettled([askOverSocket(markMessagesReadRequest, { senderId, upTo })]);
  }, [senderId, upTo, isShowing]);

  useAppReturn(mark);
  useEffect(() => {
    mark();
    return onSocketConnected(mark);
  }, [mark]);
}
