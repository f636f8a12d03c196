import type { Mailbox, ProofRequest } from '@tendnest/shared';
import type { ScreensOf } from '@/navigation';
import { ChooseRoleScreen } from './screens/ChooseRoleScreen';
import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { FrontDoorScreen } from './screens/FrontDoorScreen';
import { LostPasswordScreen } from './screens/LostPasswordScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { PhoneCodeScreen } from './screens/PhoneCodeScreen';
import { PhoneSignInScreen } from './screens/PhoneSignInScreen';
import { ProveAccountScreen } from './screens/ProveAccountScreen';
import { SignInScreen } from './screens/SignInScreen';

export type SignedOutScreens = {
  Welcome: undefined;
  SignUp: { email: string } | undefined;
  SignIn: undefined;
  PhoneSignIn: undefined;
  PhoneCode: { phone: string };
  LostPassword: { email: string };
  NewPassword: { email: string };
  ProveAccount: ProofRequest & { mailbox: Mailbox; password: string };
};

export const signedOutScreens: ScreensOf<SignedOutScreens> = {
  Welcome: FrontDoorScreen,
  SignUp: CreateAccountScreen,
  SignIn: SignInScreen,
  PhoneSignIn: PhoneSignInScreen,
  PhoneCode: PhoneCodeScreen,
  LostPassword: LostPasswordScreen,
  NewPassword: NewPasswordScreen,
  ProveAccount: ProveAccountScreen,
};

export type RoleScreens = {
  ChooseRole: undefined;
};

export const roleScreens: ScreensOf<RoleScreens> = { ChooseRole: ChooseRoleScreen };
