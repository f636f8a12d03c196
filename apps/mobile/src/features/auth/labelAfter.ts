import { isUnanswered } from '@/services';

/** A submit button's label, which turns into a retry once a request has gone unanswered. */
export function labelAfter(error: unknown, label: string): string {
  return isUnanswered(error) ? 'Try again' : label;
}
