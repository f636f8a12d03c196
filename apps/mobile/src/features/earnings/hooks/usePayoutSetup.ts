import { toast, type Action } from '@/components';
import { useBrowser } from '@/services';
import { usePayoutLink } from '@/services/api/endpoints/earnings';

/** Opens a fresh one-time link to the page that takes bank details. */
export function usePayoutSetup(): Omit<Action, 'label'> {
  const link = usePayoutLink();
  const open = useBrowser();
  return {
    busy: link.isPending,
    onPress: () =>
      link
        .mutateAsync()
        .then(({ url }) => open(url))
        .catch(toast.error),
  };
}
