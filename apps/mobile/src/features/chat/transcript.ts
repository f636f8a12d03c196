import { calendarDayOf, type ThreadMessage } from '@tendnest/shared';
import type { Unsent } from './store';

export type Line =
  | { kind: 'day'; key: string; day: string }
  | { kind: 'sent'; key: string; message: ThreadMessage; isMine: boolean }
  | { kind: 'unsent'; key: string; unsent: Unsent };

/** What a chat shows, oldest first: the history with a line above each day, then the queue. */
export function transcriptOf(
  personId: string,
  newestFirst: ThreadMessage[],
  queue: Unsent[]
): Line[] {
  const isMine = ({ recipientId }: { recipientId: string }): boolean => recipientId === personId;
  // A message whose acknowledgement was lost is both in the history and still in the queue.
  const arrived = new Set(newestFirst.filter(isMine).map(({ localId }) => localId));
  const lines = queue
    .filter((unsent) => isMine(unsent) && !arrived.has(unsent.localId))
    .map((unsent): Line => ({ kind: 'unsent', key: unsent.localId, unsent }))
    .reverse();

  const days = newestFirst.map(({ sentAt }) => calendarDayOf(sentAt));
  newestFirst.forEach((message, index) => {
    const day = days[index];
    lines.push({ kind: 'sent', key: message.id, message, isMine: isMine(message) });
    // Whether the oldest message read so far starts its day is unknown until the one before is read.
    if (day && (message.position === 1 || day !== (days[index + 1] ?? day)))
      lines.push({ kind: 'day', key: `above ${message.id}`, day });
  });
  return lines.reverse();
}
