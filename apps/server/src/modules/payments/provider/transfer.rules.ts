import { OutcomeUnknown, type ProviderTransfer } from './payment-provider';
import type { ProviderOperation } from './provider-operation.entity';
import { nextLookUp } from './provider-calls.service';

// A bank can send back a transfer that it first accepted.
const NEXT_STATES: Record<string, ('done' | 'failed')[] | undefined> = {
  waiting: ['done', 'failed'],
  done: ['failed'],
};

interface Progress {
  becomes: 'done' | 'failed' | undefined;
  checkAt: Date | null;
  detail: string;
}

/** What an answer means for a refund: `asked` before the call, `current` after it. */
export function transferProgress(
  asked: ProviderOperation,
  current: ProviderOperation & { state: string },
  answer: ProviderTransfer | OutcomeUnknown,
  now: Date
): Progress {
  const seen =
    answer instanceof OutcomeUnknown ? { state: 'waiting', detail: answer.message } : answer;
  const becomes = NEXT_STATES[current.state]?.find((state) => state === seen.state);
  const later = seen.state === 'waiting' ? nextLookUp(current.createdAt, now) : null;
  return {
    becomes,
    checkAt: current.webhookCount === asked.webhookCount ? later : now,
    detail: seen.detail,
  };
}
