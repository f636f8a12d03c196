import type { ClaimKind, ProfileStep } from '@tendnest/shared';
import type { ScreensOf } from '@/navigation';
import type { PersonalCheck } from './personalChecks';
import { CaregiverSetupScreen } from './screens/CaregiverSetupScreen';
import { EditClaimScreen } from './screens/EditClaimScreen';
import { MyCheckScreen } from './screens/MyCheckScreen';
import { MyProfileScreen } from './screens/MyProfileScreen';
import { ProfileStepScreen } from './screens/ProfileStepScreen';

export type CaregiverScreens = {
  CaregiverSetup: undefined;
  MyProfile: undefined;
  /** In setup, saving leads on to the next step instead of going back. */
  ProfileStep: { step: ProfileStep; inSetup?: boolean };
  MyCheck: { check: PersonalCheck };
  EditClaim: { kind: ClaimKind; claimId?: string };
};

export const caregiverScreens: ScreensOf<CaregiverScreens> = {
  CaregiverSetup: CaregiverSetupScreen,
  MyProfile: MyProfileScreen,
  ProfileStep: ProfileStepScreen,
  MyCheck: MyCheckScreen,
  EditClaim: EditClaimScreen,
};
