import { chatRoutes, type messagesReadEvent, type ThreadMessage } from '@tendnest/shared';
import type { z } from 'zod';
import { amend, applyAmendment, outdateSoon } from '@/services';

// Socket events are written straight into the history that has been read, so a message costs no
// request however far back someone has scrolled.

function rewrite(personId: string, change: (items: ThreadMessage[]) => ThreadMessage[]): void {
  const params = { personId };
  applyAmendment(
    amend(chatRoutes.history, (held) => ({ ...held, items: change(held.items) }), { params })
  );
}

export function recordMessage(personId: string, message: ThreadMessage): void {
  rewrite(personId, (items) => {
    const next = (items[0]?.position ?? 0) + 1;
    if (message.position === next) return [message, ...items];
    if (message.position > next) outdateSoon({ topics: ['messages'], id: personId });
    return items.map((known) => (message.removed && known.id === message.id ? message : known));
  });
}

export function recordRead(
  personId: string,
  { senderId, upTo, readAt }: z.input<typeof messagesReadEvent.payload>
): void {
  rewrite(personId, (items) =>
    items.map((message) =>
      message.senderId === senderId && message.position <= upTo && !message.readAt
        ? { ...message, readAt }
        : message
    )
  );
}
