import { setTimeout as pause } from 'node:timers/promises';
import { OutcomeUnknown } from './payment-provider';

const PAUSES_MS = [100, 400, 1500];

/** Repeats an unanswered look-up, so that one among thousands does not end a whole job. */
export async function persistently<Answer>(lookUp: () => Promise<Answer>): Promise<Answer> {
  for (const pauseMs of PAUSES_MS) {
    try {
      return await lookUp();
    } catch (error) {
      if (!(error instanceof OutcomeUnknown)) throw error;
      await pause(pauseMs);
    }
  }
  return lookUp();
}
