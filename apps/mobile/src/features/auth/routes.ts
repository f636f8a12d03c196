import type { ScreensOf } from '@/navigation';
import { ChooseRoleScreen } from './screens/ChooseRoleScreen';
import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { FrontDoorScreen } from './screens/FrontDoorScreen';
import { LostPasswordScreen } from './screens/LostPasswordScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { PhoneCodeScreen } from './screens/PhoneCodeScreen';
import { PhoneSignInScreen } from './screens/PhoneSignInScreen';
import { SignInScreen } from './screens/SignInScreen';

export type SignedOutScreens = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  PhoneSignIn: undefined;
  PhoneCode: { phone: string };
  LostPassword: { email: string };
  NewPassword: { email: string };
};

export const signedOutScreens: ScreensOf<SignedOutScreens> = {
  Welcome: FrontDoorScreen,
  SignUp: CreateAccountScreen,
  SignIn: SignInScreen,
  PhoneSignIn: PhoneSignInScreen,
  PhoneCode: PhoneCodeScreen,
  LostPassword: LostPasswordScreen,
  NewPassword: NewPasswordScreen,
};

export type RoleScreens = {
  ChooseRole: undefined;
};

export const roleScreens: ScreensOf<RoleScreens> = { ChooseRole: ChooseRoleScreen };
