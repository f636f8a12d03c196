import { chatRoutes } from '@tendnest/shared';
import { reads, readsPages } from '../hooks';

export const useThreads = readsPages(chatRoutes.threads, { offline: true, staleTime: 0 });
export const useThread = reads(chatRoutes.thread, { offline: true });
export const useHistory = readsPages(chatRoutes.history, { offline: true, staleTime: 0 });
export const useUnreadMessages = reads(chatRoutes.unread, { offline: true });
