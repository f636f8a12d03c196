import {
  calendarDayAfter,
  calendarDayOf,
  dateText,
  EXPIRY_WARNING_DAYS,
  UNKNOWN_STATUS,
  type FullClaimReply,
  type Tone,
} from '@tendnest/shared';
import type { Glyph } from '@/components';

interface ClaimStatusLook {
  pill: { label: string; tone: Tone; icon: Glyph };
  note: string;
  /** What its owner should do about it, if anything. */
  remedy?: string;
  /** Names the trouble where the pill is not shown. */
  headline?: string;
}

export function claimStatusLook(claim: FullClaimReply, now: Date): ClaimStatusLook {
  const { title, status, expiresOn, checkedOn, submittedAt, scanRequest, takenBack } = claim;
  const isCover = claim.kind === 'cover_photo';
  if (scanRequest) {
    return {
      pill: { label: 'New scan needed', tone: 'warning', icon: 'camera-outline' },
      note: scanRequest,
      remedy: 'Send a new scan',
      headline: `${title} needs a new scan`,
    };
  }
  if (status === 'submitted') {
    return {
      pill: { label: 'Pending verification', tone: 'warning', icon: 'time' },
      note: isCover
        ? 'Your identity badge returns once we have compared it with the photo that we approved.'
        : `Sent on ${dateText(submittedAt)}. We'll tell you once it has been checked.`,
    };
  }
  if (status === 'rejected') {
    const label = takenBack ? 'Badge taken back' : 'Not accepted';
    return {
      pill: { label, tone: 'error', icon: 'close-circle' },
      note: claim.rejectionReason ?? '',
      remedy: isCover ? 'Change your cover' : 'Fix and resubmit',
      headline: `${title} ${takenBack ? 'lost its badge' : "wasn't accepted"}`,
    };
  }
  if (status === 'expired') {
    return {
      pill: { label: 'Expired', tone: 'error', icon: 'calendar' },
      note: 'It has expired, so families no longer see it.',
      remedy: 'Renew',
    };
  }
  if (status !== 'verified') {
    return {
      pill: { ...UNKNOWN_STATUS, icon: 'help-circle' },
      note: `Sent on ${dateText(submittedAt)}.`,
    };
  }
  const pill = { label: 'Verified', tone: 'success', icon: 'shield-checkmark' } as const;
  const soon = calendarDayAfter(calendarDayOf(now), EXPIRY_WARNING_DAYS);
  return expiresOn && expiresOn <= soon
    ? { pill, note: `It loses its badge on ${dateText(expiresOn)}.`, remedy: 'Renew' }
    : { pill, note: `Checked on ${dateText(checkedOn ?? submittedAt)}.` };
}
