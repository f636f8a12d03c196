import {
  authRoutes,
  blockRoutes,
  closureRoutes,
  contactDetailRoutes,
  meRoutes,
  recoveryRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { amend } from '../amendments';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

export const useSignUp = writes(authRoutes.signUp, { changes: [] });
export const useSignInByPassword = writes(authRoutes.signIn, { changes: [] });
export const useSendSignInCode = writes(authRoutes.sendPhoneCode, { changes: [] });
export const useSignInByPhone = writes(authRoutes.signInByPhone, { changes: [] });
export const useSendResetCode = writes(authRoutes.sendResetCode, { changes: [] });
export const useRedeemResetCode = writes(authRoutes.resetPassword, { changes: [] });
export const useAskForProof = writes(recoveryRoutes.askForProof, { changes: [] });
export const useClaimEmail = writes(recoveryRoutes.claimEmail, { changes: [] });

export const useAccountRead = reads(meRoutes.read, {
  shows: ['account', 'family', 'profile'],
  fresh: 'minutes',
  offline: true,
});
export const useChooseRole = writes(meRoutes.chooseRole, {
  changes: ['account'],
  fromReply: (me) => [amend(meRoutes.read, () => me)],
});
export const useChangeAccount = writes(meRoutes.change, {
  // A new name sends verified claims back for checking.
  changes: ['account', 'profile'],
  atOnce: ({ body }) => [
    amend(meRoutes.read, (me) => ({
      ...me,
      alertsBySms: body.alertsBySms ?? me.alertsBySms,
      alertsByMail: body.alertsByMail ?? me.alertsByMail,
      distanceUnit: body.distanceUnit ?? me.distanceUnit,
    })),
  ],
});
export const useSavePushToken = writes(meRoutes.change, { changes: [] });
export const useChangePassword = writes(meRoutes.changePassword, { changes: ['account'] });
export const useChangeEmail = writes(meRoutes.changeEmail, { changes: ['account'] });
export const useSendEmailCode = writes(contactDetailRoutes.sendEmailCode, { changes: [] });
export const useConfirmEmail = writes(contactDetailRoutes.confirmEmail, { changes: ['account'] });
export const useCancelEmailChange = writes(contactDetailRoutes.cancelEmailChange, {
  changes: ['account'],
});
export const useRemovePhone = writes(contactDetailRoutes.removePhone, { changes: ['account'] });
export const useSendPhoneCode = writes(meRoutes.sendPhoneCode, { changes: [] });
export const useChangePhone = writes(meRoutes.changePhone, { changes: ['account'] });

export const useBlockedPeople = readsPages(blockRoutes.list, { shows: ['people'] });
export const useBlockState = reads(blockRoutes.read, { shows: ['people'] });
export const useCostOfLeaving = reads(sessionRoutes.costOfLeaving, {
  shows: ['sessions'],
  fresh: 'once',
});
export const useBlock = writes(blockRoutes.block, {
  changes: ['people', 'jobs', 'sessions', 'money'],
});
export const useUnblock = writes(blockRoutes.unblock, { changes: ['people'] });

export const useClosurePreview = reads(closureRoutes.preview, {
  shows: ['sessions', 'money', 'disputes'],
  fresh: 'once',
});
// Once it succeeds there is no account left to read.
export const useCloseAccount = writes(closureRoutes.deleteAccount, { changes: [] });
