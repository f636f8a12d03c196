import { useMutation } from '@tanstack/react-query';
import {
  MINUTE_MS,
  savedByEarlierTry,
  SECOND_MS,
  type DeviceFix,
  type SessionDetail,
  type SessionStatus,
} from '@tendnest/shared';
import { haptics, messageOf, readPosition, useLocationAccess, useNow } from '@/services';
import { useSendCheckIn, useSendCheckOut } from '@/services/api/endpoints/sessions';

/** Check-out is never refused for a position, so it does not wait long for one. */
const CHECK_OUT_PATIENCE_MS = 8 * SECOND_MS;

/** A screen left open goes back to leading with the session. */
const RESULT_SHOWN_MS = 5 * MINUTE_MS;

export type PositionObstacle = 'denied' | 'approximate' | 'unavailable';

export type AttendanceResult = 'checkedIn' | 'checkedOut' | 'undone';

export interface AttendanceStep {
  /** Checks in, or out of a session in progress. */
  take: () => void;
  busy: boolean;
  /** What the caregiver has just done, unless the session has moved on. */
  done?: AttendanceResult;
  obstacle?: PositionObstacle;
  refusal?: string;
}

async function locate(patienceMs?: number): Promise<DeviceFix | PositionObstacle> {
  const reading = await readPosition(patienceMs);
  return reading.outcome === 'found' ? reading.fix : reading.outcome;
}

function resultOf({ status, checkIn, checkOut }: SessionDetail): AttendanceResult | undefined {
  if (!checkIn) return 'undone';
  if (checkOut) return 'checkedOut';
  return status === 'in_progress' ? 'checkedIn' : undefined;
}

export function useAttendance(
  id: string,
  status: SessionStatus | undefined,
  onSettled: () => void
): AttendanceStep {
  const checkIn = useSendCheckIn();
  const checkOut = useSendCheckOut();
  const now = useNow();
  const params = { id };

  const arrive = async (): Promise<SessionDetail | PositionObstacle> => {
    const position = await locate();
    if (typeof position === 'string') return position;
    return checkIn.mutateAsync({ params, body: { position } });
  };

  const leave = async (): Promise<SessionDetail> => {
    const position = await locate(CHECK_OUT_PATIENCE_MS);
    return checkOut.mutateAsync({ params, body: typeof position === 'string' ? {} : { position } });
  };

  const { mutate, isPending, data, error, variables, submittedAt } = useMutation({
    // Each try has its own position, and the first to arrive counts.
    mutationFn: (from?: SessionStatus) =>
      (from === 'in_progress' ? leave() : arrive()).catch(savedByEarlierTry<SessionDetail>),
    onSuccess: (result) => {
      if (typeof result === 'string') return;
      haptics.success();
    },
    onSettled,
  });
  const obstacle = typeof data === 'string' ? data : undefined;
  const access = useLocationAccess({ enabled: obstacle !== undefined });
  const isPermittedSince = obstacle !== 'unavailable' && access === 'precise';
  const isRecent = now.getTime() - submittedAt < RESULT_SHOWN_MS;
  return {
    take: () => mutate(status),
    busy: isPending,
    done:
      isRecent && typeof data === 'object' && data.status === status ? resultOf(data) : undefined,
    // A problem is over once the session has moved on, as when the family confirms the arrival.
    ...(variables === status && {
      obstacle: isPermittedSince ? undefined : obstacle,
      refusal: error ? messageOf(error) : undefined,
    }),
  };
}
