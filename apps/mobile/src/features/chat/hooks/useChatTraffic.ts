import { messagesReadEvent, newMessageEvent, SECOND_MS } from '@tendnest/shared';
import { useEffect } from 'react';
import { onSocketConnected, useConnection, useMe, useSocketEvent } from '@/services';
import { deliverQueue } from '../services/delivery';
import { recordMessage, recordRead } from '../services/history';
import { dropUnsent, useUnsent } from '../store';

const RETRY_MS = 5 * SECOND_MS;

/** Keeps messages going out and coming in, whichever screen is showing. */
export function useChatTraffic(): void {
  const myId = useMe().id;
  const unsent = useUnsent(({ queue }) => queue.filter(({ problem }) => !problem).length);
  const otherIn = ({ senderId, recipientId }: { senderId: string; recipientId: string }): string =>
    senderId === myId ? recipientId : senderId;

  useSocketEvent(newMessageEvent, (message) => {
    recordMessage(otherIn(message), message);
    // The connection may drop between this and the acknowledgement.
    if (message.senderId === myId) dropUnsent(message.localId);
  });
  useSocketEvent(messagesReadEvent, (mark) => recordRead(otherIn(mark), mark));

  useEffect(() => onSocketConnected(deliverQueue), []);
  useEffect(() => {
    if (unsent === 0) return undefined;
    useConnection.setState({ unsent });
    void deliverQueue();
    const retries = setInterval(deliverQueue, RETRY_MS);
    return () => {
      clearInterval(retries);
      useConnection.setState({ unsent: 0 });
    };
  }, [unsent]);
}
