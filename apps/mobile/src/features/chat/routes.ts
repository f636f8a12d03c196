import type { ScreensOf } from '@/navigation';

export type ChatScreens = {
  Chats: undefined;
  Chat: { personId: string };
};

export const chatScreens: ScreensOf<ChatScreens> = {};
