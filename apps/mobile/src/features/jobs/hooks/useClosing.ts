import { confirm, toast, type Action } from '@/components';
import { useCloseJob } from '@/services/api/endpoints/jobs';

const QUESTIONS = {
  job: {
    title: 'Close this job?',
    message: "Nobody else can apply, and we'll tell those who have.",
    confirmLabel: 'Close job',
    cancelLabel: 'Keep it open',
  },
  request: {
    title: 'Cancel your request?',
    message: 'We stop looking and release the hold. You pay nothing.',
    confirmLabel: 'Cancel request',
    cancelLabel: 'Keep looking',
  },
};

/** Asks, and then stops looking for someone. */
export function useClosing(id: string, what: keyof typeof QUESTIONS): Action {
  const closing = useCloseJob();
  return {
    label: QUESTIONS[what].confirmLabel,
    busy: closing.isPending,
    async onPress() {
      if (await confirm({ ...QUESTIONS[what], destructive: true })) {
        await closing.mutateAsync({ params: { id } }).catch(toast.error);
      }
    },
  };
}
