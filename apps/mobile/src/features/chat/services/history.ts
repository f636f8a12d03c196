import type { InfiniteData } from '@tanstack/react-query';
import {
  chatRoutes,
  type messagesReadEvent,
  type Page,
  type ThreadMessage,
} from '@tendnest/shared';
import type { z } from 'zod';
import { pagesKeyOf, queryClient, refreshReads } from '@/services';

// Socket events are written straight into the history that has been read, so a message costs no
// request however far back someone has scrolled.

type History = InfiniteData<Page<ThreadMessage>>;

const PAGES_KEPT = 3;

const historyKey = (personId: string): unknown[] =>
  pagesKeyOf(chatRoutes.history, { params: { personId } });

function rewrite(
  personId: string,
  change: (items: ThreadMessage[], page: number) => ThreadMessage[]
): void {
  const queryKey = historyKey(personId);
  queryClient.setQueryData<History>(
    queryKey,
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
      }
  );
  // An answer that is already on its way would undo the change.
  if (queryClient.isFetching({ queryKey })) void refreshReads([chatRoutes.history]);
}

export function recordMessage(personId: string, message: ThreadMessage): void {
  const newest = queryClient.getQueryData<History>(historyKey(personId))?.pages[0]?.items[0];
  const next = (newest?.position ?? 0) + 1;
  if (message.position > next) {
    void refreshReads([chatRoutes.history]);
  } else if (message.position === next) {
    rewrite(personId, (items, page) => (page === 0 ? [message, ...items] : items));
  } else if (message.removed) {
    rewrite(personId, (items) => items.map((known) => (known.id === message.id ? message : known)));
  }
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

/** Opening a chat reads again every page that it holds, so old ones are let go on leaving. */
export function forgetOldPages(personId: string): void {
  queryClient.setQueryData<History>(
    historyKey(personId),
    (history) =>
      history && {
        pages: history.pages.slice(0, PAGES_KEPT),
        pageParams: history.pageParams.slice(0, PAGES_KEPT),
      }
  );
}
