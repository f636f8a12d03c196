import { countText, dateText, monthText } from '../display';
import type { ShownClaim } from './claims';

/** "1:05". */
export function videoLengthText(seconds: number): string {
  const whole = Math.max(1, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** "8 months", "3 years", "3 years 2 months". */
export function monthsText(months: number): string {
  const [years, rest] = [Math.floor(months / 12), months % 12];
  if (years === 0) return countText(rest, 'month');
  return countText(years, 'year') + (rest > 0 ? ` ${countText(rest, 'month')}` : '');
}

/** "Sep 2021 – Aug 2024", "Since Sep 2021", "Expires Mar 12, 2028" or "No expiry date". */
export function claimPeriodText({ startMonth, endMonth, expiresOn, status }: ShownClaim): string {
  if (startMonth) {
    const start = monthText(`${startMonth}-01`);
    return endMonth ? `${start} – ${monthText(`${endMonth}-01`)}` : `Since ${start}`;
  }
  if (!expiresOn) return 'No expiry date';
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${dateText(expiresOn)}`;
}
