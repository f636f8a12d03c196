import { relativeTimeText } from '@tendnest/shared';

// What the console lists was timed by the server, whose clock this computer's may not match.
let serverLeadMs = 0;

export function noteServerTime(instant: string): void {
  serverLeadMs = Date.parse(instant) - Date.now();
}

export const serverNow = (): Date => new Date(Date.now() + serverLeadMs);

/** "5 min ago" or "in 3 h", which a narrow column does not break. */
export const fromNowText = (moment: string): string =>
  relativeTimeText(moment, serverNow()).replaceAll(' ', '\u00a0');
