import type { MemberRole } from '../accounts';
import { withFallback } from '../basics';
import { distanceText, durationText, type DistanceUnit } from '../display';
import { FURTHEST_SHOWN_M } from './rules';
import type { AttendanceCheck } from './sessions';
import { cancelReasonNames, type CancelReason } from './states';

/** "20 m from the address · 45 min late". */
export function attendanceCheckText(
  check: AttendanceCheck,
  off: 'late' | 'early',
  unit: DistanceUnit = 'km'
): string {
  const place = withFallback(
    {
      position: `${distanceText(check.distanceM ?? 0, unit)} from the address`,
      far: `Over ${distanceText(FURTHEST_SHOWN_M, unit)} from the address`,
      client: 'Arrival confirmed by the family',
      none: 'No location recorded',
    },
    'Recorded'
  )[check.evidence];
  return check.minutesOff > 0 ? `${place} · ${durationText(check.minutesOff)} ${off}` : place;
}

export function cancellationText(
  reason: CancelReason,
  noShow: boolean,
  reader?: MemberRole
): string {
  const cancelled = reason === reader ? 'Cancelled by you' : cancelReasonNames[reason];
  if (!noShow) return cancelled;
  if (reader === 'caregiver') return `${cancelled} after you didn't check in`;
  return `${cancelled}${reason === 'caregiver' ? ', who' : ' after the caregiver'} didn't check in`;
}
