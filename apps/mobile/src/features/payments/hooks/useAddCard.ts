import { toast, type Action } from '@/components';
import { useAppReturn, useBrowser } from '@/services';
import { useCheckCardSetup, useStartCardSetup } from '@/services/api/endpoints/cards';

/** Opens the provider's card page, and asks how it went on each return until there is an answer. */
export function useAddCard(): Action {
  const start = useStartCardSetup();
  const check = useCheckCardSetup();
  const open = useBrowser();

  async function report(id: string): Promise<void> {
    const { status, reason } = await check.mutateAsync({ params: { id } });
    if (status === 'waiting') return;
    start.reset();
    if (status === 'saved') toast.success('Card saved');
    else toast.error(`Card not saved. ${reason}`);
  }
  useAppReturn(() => start.data && report(start.data.id).catch(toast.error));

  return {
    label: 'Add a card',
    busy: start.isPending || check.isPending,
    onPress: () =>
      start
        .mutateAsync()
        .then(({ url }) => open(url))
        .catch(toast.error),
  };
}
