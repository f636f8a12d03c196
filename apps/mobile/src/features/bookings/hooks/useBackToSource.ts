import type { BookingToConfirm } from '@tendnest/shared';
import { useStack } from '@/navigation';

/** Goes back to the job or request that a booking came from. */
export function useBackToSource({ direct, jobId }: BookingToConfirm): () => void {
  const stack = useStack();
  return () =>
    direct
      ? stack.popTo('BookingRequest', { requestId: jobId })
      : stack.popTo('JobDetail', { jobId });
}
