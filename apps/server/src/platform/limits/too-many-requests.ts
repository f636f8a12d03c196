import { MINUTE_MS, SECOND_MS } from '@tendnest/shared';
import { Refusal } from '../http/refusal';

function inWords(waitMs: number): string {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const words = new Intl.RelativeTimeFormat('en');
  return minutes > 90
    ? words.format(Math.ceil(minutes / 60), 'hour')
    : words.format(minutes, 'minute');
}

export class TooManyRequests extends Refusal {
  readonly waitSeconds: number;

  constructor(reason: string, waitMs: number) {
    super(429, 'too_many_requests', `${reason} Try again ${inWords(waitMs)}.`);
    this.waitSeconds = Math.ceil(waitMs / SECOND_MS);
  }
}
