import {
  calendarDayAfter,
  calendarDayOf,
  dateText,
  EXPIRY_WARNING_DAYS,
  type FullClaimReply,
  type Tone,
} from '@tendnest/shared';
import type { Glyph } from '@/components';

interface ClaimStatusLook {
  pill: { label: string; tone: Tone; icon: Glyph };
  note: string;
  /** What its owner should do about it, if anything. */
  remedy?: string;
}

export function claimStatusLook(claim: FullClaimReply): ClaimStatusLook {
  const { status, expiresOn, checkedOn, submittedAt, rejectionReason } = claim;
  if (status === 'submitted') {
    return {
      pill: { label: 'Pending verification', tone: 'warning', icon: 'time' },
      note: `Sent on ${dateText(submittedAt)}. We'll tell you once it has been checked.`,
    };
  }
  if (status === 'rejected') {
    return {
      pill: { label: 'Not accepted', tone: 'error', icon: 'close-circle' },
      note: rejectionReason ?? '',
      remedy: 'Fix and resubmit',
    };
  }
  if (status === 'expired') {
    return {
      pill: { label: 'Expired', tone: 'error', icon: 'calendar' },
      note: 'It has expired, so families no longer see it.',
      remedy: 'Renew',
    };
  }
  const pill = { label: 'Verified', tone: 'success', icon: 'shield-checkmark' } as const;
  const soon = calendarDayAfter(calendarDayOf(new Date()), EXPIRY_WARNING_DAYS);
  return expiresOn && expiresOn <= soon
    ? { pill, note: `It loses its badge on ${dateText(expiresOn)}.`, remedy: 'Renew' }
    : { pill, note: `Checked on ${dateText(checkedOn ?? submittedAt)}.` };
}
