import { dayText, timeRangeText, type Address } from '@tendnest/shared';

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

/** "$20.00 more", "$5.00 less" or "No difference". */
export function differenceText(difference: string, money: (amount: string) => string): string {
  if (Number(difference) === 0) return 'No difference';
  return `${money(difference.replace('-', ''))} ${Number(difference) > 0 ? 'more' : 'less'}`;
}
