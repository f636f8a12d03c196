import { claimKindNames, type FullClaimReply } from '@tendnest/shared';
import { toast } from '@/components';
import { useStack } from '@/navigation';

/** Opens the screen on which a claim is changed. */
export function useOpenClaim(): (claim: FullClaimReply) => void {
  const { navigate } = useStack();
  return ({ id, kind }) => {
    if (!(kind in claimKindNames)) toast.info('Update the app to change this.');
    else if (kind === 'cover_photo') navigate('ProfileStep', { step: 'photos' });
    else navigate('EditClaim', { kind, claimId: id });
  };
}
