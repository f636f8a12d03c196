import { chatRoutes, markMessagesReadRequest, type ThreadMessage } from '@tendnest/shared';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import {
  amend,
  askOverSocket,
  onSocketConnected,
  outdateSoon,
  showAtOnce,
  useAppReturn,
  useIsOnScreen,
} from '@/services';

async function markRead(senderId: string, upTo: number, messages: number): Promise<void> {
  const counts = [
    amend(chatRoutes.unread, ({ count }) => ({ count: Math.max(0, count - messages) })),
    amend(chatRoutes.threads, (list) => ({
      ...list,
      items: list.items.map((item) =>
        item.person.id === senderId ? { ...item, unread: 0 } : item
      ),
    })),
  ];
  await showAtOnce(counts, askOverSocket(markMessagesReadRequest, { senderId, upTo }));
  outdateSoon({ topics: ['chats'] });
}

/** Tells the sender what has been read, while the chat's end is really in front of its reader. */
export function useMarkRead(senderId: string, unread: ThreadMessage[], isAtEnd: boolean): void {
  const isShowing = useIsOnScreen(isAtEnd);
  const upTo = unread[0]?.position;
  const { length } = unread;

  const mark = useCallback(() => {
    if (!upTo || !isShowing || AppState.currentState === 'background') return;
    // A mark that does not get through is made again on reconnecting.
    void Promise.allSettled([markRead(senderId, upTo, length)]);
  }, [senderId, upTo, length, isShowing]);

  useAppReturn(mark);
  useEffect(() => {
    mark();
    return onSocketConnected(mark);
  }, [mark]);
}
