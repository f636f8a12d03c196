import type { ScreensOf } from '@/navigation';
import { AccountMenuScreen } from './screens/AccountMenuScreen';
import { AlertsScreen } from './screens/AlertsScreen';
import { BlockedPeopleScreen } from './screens/BlockedPeopleScreen';
import { BlockPersonScreen } from './screens/BlockPersonScreen';
import { ChangeEmailScreen } from './screens/ChangeEmailScreen';
import { ChangeNameScreen } from './screens/ChangeNameScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { ChangePhoneScreen } from './screens/ChangePhoneScreen';
import { CloseAccountScreen } from './screens/CloseAccountScreen';
import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { LocationAccessScreen } from './screens/LocationAccessScreen';
import { OfferPhoneScreen } from './screens/OfferPhoneScreen';

export type SettingsScreens = {
  Settings: undefined;
  ChangeName: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: undefined;
  ChangePhone: undefined;
  OfferPhone: undefined;
  ChangePassword: undefined;
  Alerts: undefined;
  LocationAccess: undefined;
  BlockedPeople: undefined;
  BlockPerson: { personId: string };
  CloseAccount: undefined;
};

export const settingsScreens: ScreensOf<SettingsScreens> = {
  Settings: AccountMenuScreen,
  ChangeName: ChangeNameScreen,
  ChangeEmail: ChangeEmailScreen,
  ConfirmEmail: ConfirmEmailScreen,
  ChangePhone: ChangePhoneScreen,
  OfferPhone: OfferPhoneScreen,
  ChangePassword: ChangePasswordScreen,
  Alerts: AlertsScreen,
  LocationAccess: LocationAccessScreen,
  BlockedPeople: BlockedPeopleScreen,
  BlockPerson: BlockPersonScreen,
  CloseAccount: CloseAccountScreen,
};
