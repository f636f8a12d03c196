import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components';

/** A button's press that saves something: busy meanwhile, and a toast if it fails. */
export function useSaveAction(save: () => unknown): { onPress: () => void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => save(),
    onError: toast.error,
  });
  return { onPress: () => mutate(), busy: isPending };
}
