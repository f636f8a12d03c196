import { dayText, timeRangeText, type Address, type ChangeEffect } from '@tendnest/shared';

export const addressText = ({ street, town }: Address): string => `${street}, ${town}`;

export function isSameAddress(one: Address, other: Address): boolean {
  return addressText(one) === addressText(other) && one.lat === other.lat && one.lng === other.lng;
}

export function timesText(
  { start, end }: { start: string; end: string },
  timeZone: string
): string {
  return `${dayText(start, timeZone)}, ${timeRangeText(start, end, timeZone)}`;
}

/** Which sessions a change from one onwards reaches. A new time spares those with other hours. */
export function reachText({ before, after, timeZone, otherHours }: ChangeEffect): string {
  const from = `from ${dayText(before.start, timeZone)}`;
  if (otherHours === 0) return `For every session ${from}`;
  const alike = `${timeRangeText(before.start, before.end, timeZone)} sessions`;
  const isTimeAlone = before.rate === after.rate && isSameAddress(before.address, after.address);
  return isTimeAlone
    ? `Only for the ${alike}, ${from}`
    : `For every session ${from}, but the new time only for the ${alike}`;
}

/** "$20.00 more", "$5.00 less" or "No difference". */
export function differenceText(difference: string, money: (amount: string) => string): string {
  if (Number(difference) === 0) return 'No difference';
  return `${money(difference.replace('-', ''))} ${Number(difference) > 0 ? 'more' : 'less'}`;
}
