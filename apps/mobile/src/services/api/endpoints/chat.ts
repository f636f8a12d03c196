import { chatRoutes } from '@tendnest/shared';
import { readsPages } from '../pages';
import { reads } from '../reads';

// An application or an invitation opens a thread.
const THREADS = { shows: ['chats', 'people', 'jobs'], offline: true } as const;

export const useThreads = readsPages(chatRoutes.threads, THREADS);
export const useThread = reads(chatRoutes.thread, {
  ...THREADS,
  shows: [...THREADS.shows, 'sessions'],
});
export const useHistory = readsPages(chatRoutes.history, {
  shows: ['messages', 'people'],
  about: 'personId',
  offline: true,
});
export const useUnreadMessages = reads(chatRoutes.unread, {
  shows: ['chats', 'people'],
  fresh: 'minutes',
  offline: true,
});
