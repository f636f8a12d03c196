import { passwordSideEffects, type ResetOutcome } from '@tendnest/shared';
import { toast } from '@/components';
import { keepTokens } from '@/services';

export function announceSavedPassword(effects: Partial<ResetOutcome>): void {
  toast.success(['Your new password is saved.', ...passwordSideEffects(effects)].join(' '));
}

export async function enterAfterReset({
  accessToken,
  refreshToken,
  ...effects
}: ResetOutcome): Promise<void> {
  await keepTokens({ accessToken, refreshToken });
  announceSavedPassword(effects);
}
