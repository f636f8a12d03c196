import type { FullClaimReply } from '@tendnest/shared';
import { useStack } from '@/navigation';

/** Opens the screen on which a claim is changed. */
export function useOpenClaim(): (claim: FullClaimReply) => void {
  const { navigate } = useStack();
  return ({ id, kind }) =>
    kind === 'cover_photo'
      ? navigate('ProfileStep', { step: 'photos' })
      : navigate('EditClaim', { kind, claimId: id });
}
