import type { ScreensOf } from '@/navigation';
import { ThreadScreen } from './screens/ThreadScreen';
import { ThreadsScreen } from './screens/ThreadsScreen';

export type ChatScreens = {
  Chats: undefined;
  Chat: { personId: string };
};

export const chatScreens: ScreensOf<ChatScreens> = { Chats: ThreadsScreen, Chat: ThreadScreen };
