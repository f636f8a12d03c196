import { accountNote, type SessionAccount } from '@tendnest/shared';
import { useMe, useMoney } from '@/services';

/** Why an account is out of the ordinary, in words for the reader's side. */
export function useAccountNote(account: SessionAccount | undefined): string | undefined {
  const side = useMe().role === 'client' ? 'client' : 'caregiver';
  const { money } = useMoney();
  return account && accountNote(account, side, money);
}
