import { countText, dateText, monthText } from '../display';
import type { CheckMethod, FullClaim, ShownClaim } from './claims';
import { certificateTypeNames, roleTagNames } from './credentials';

/** Each follows "your" in a sentence. */
export const claimKindNames: Record<FullClaim['kind'], string> = {
  experience: 'experience',
  certification: 'certification',
  identity: 'identity',
  background_report: 'background report',
  cover_photo: 'new cover photo',
};

export const checkMethodNames: Record<CheckMethod, string> = {
  document: 'document',
  referee: 'reference',
};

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
export function claimPeriodText({
  startMonth,
  endMonth,
  expiresOn,
  status,
}: Pick<ShownClaim, 'startMonth' | 'endMonth' | 'expiresOn' | 'status'>): string {
  if (startMonth) {
    const start = monthText(`${startMonth}-01`);
    return endMonth ? `${start} – ${monthText(`${endMonth}-01`)}` : `Since ${start}`;
  }
  if (!expiresOn) return 'No expiry date';
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${dateText(expiresOn)}`;
}

/** A certificate's type or a role's tags: "First aid", "Infants, Twins". Empty if it has none. */
export function claimLabelsText({
  certificateType,
  tags = [],
}: Pick<ShownClaim, 'certificateType' | 'tags'>): string {
  return certificateType
    ? certificateTypeNames[certificateType]
    : tags.map((tag) => roleTagNames[tag]).join(', ');
}
