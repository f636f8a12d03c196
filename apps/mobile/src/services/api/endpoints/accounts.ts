import { authRoutes, blockRoutes, closureRoutes, meRoutes, sessionRoutes } from '@tendnest/shared';
import { reads, readsPages, writes } from '../hooks';

const NOTHING = { refreshes: [] };

export const useSignUp = writes(authRoutes.signUp, NOTHING);
export const useSignInByPassword = writes(authRoutes.signIn, NOTHING);
export const useSendSignInCode = writes(authRoutes.sendPhoneCode, NOTHING);
export const useSignInByPhone = writes(authRoutes.signInByPhone, NOTHING);
export const useSendResetCode = writes(authRoutes.sendResetCode, NOTHING);
export const useRedeemResetCode = writes(authRoutes.resetPassword, NOTHING);

export const useChooseRole = writes(meRoutes.chooseRole);
export const useChangeAccount = writes(meRoutes.change);
export const useChangePassword = writes(meRoutes.changePassword);
export const useChangeEmail = writes(meRoutes.changeEmail);
export const useResendConfirmation = writes(meRoutes.resendConfirmation);
export const useSendPhoneCode = writes(meRoutes.sendPhoneCode, NOTHING);
export const useChangePhone = writes(meRoutes.changePhone);

export const useBlockedPeople = readsPages(blockRoutes.list);
export const useBlockState = reads(blockRoutes.read);
export const useCostOfLeaving = reads(sessionRoutes.costOfLeaving);
export const useBlock = writes(blockRoutes.block);
export const useUnblock = writes(blockRoutes.unblock);

export const useClosurePreview = reads(closureRoutes.preview);
export const useCloseAccount = writes(closureRoutes.deleteAccount, NOTHING);
