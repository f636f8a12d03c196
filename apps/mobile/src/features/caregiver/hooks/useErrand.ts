import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components';

/** A button's press that saves something: busy meanwhile, and a toast if it fails. */
export function useErrand(errand: () => unknown): { onPress: () => void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => errand(),
    onError: toast.error,
  });
  return { onPress: () => mutate(), busy: isPending };
}
