import type { ScreensOf } from '@/navigation';

export type SettingsScreens = {
  Settings: undefined;
  BlockPerson: { personId: string };
};

export const settingsScreens: ScreensOf<SettingsScreens> = {};
