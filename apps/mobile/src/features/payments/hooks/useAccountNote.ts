import { accountNote, type SessionAccount } from '@tendnest/shared';
import { useMe, useMoney } from '@/services';

/** Why an account is out of the ordinary, in words for the reader's side. */
export function useAccountNote(account: SessionAccount): string | undefined {
  const side = useMe().role === 'client' ? 'client' : 'caregiver';
  return accountNote(account, side, useMoney().money);
}
