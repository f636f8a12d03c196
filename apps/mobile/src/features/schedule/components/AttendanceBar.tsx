import {
  CHECK_IN_OPENS_MS,
  CHECK_IN_RADIUS_M,
  dayAndTimeText,
  distanceText,
  PUNCTUALITY_MARGIN_MS,
  shifted,
  timeText,
  type SessionDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Column, confirm, Notice, Outcome, Text } from '@/components';
import { openPhoneSettings, useDistanceUnit } from '@/services';
import type { AttendanceResult, AttendanceStep, PositionObstacle } from '../hooks/useAttendance';

const OBSTACLES: Record<PositionObstacle, { title: string; advice: string }> = {
  denied: {
    title: 'Location is off for Tendnest',
    advice:
      "Checking in uses your location once, to show the family that you've arrived. Allow location in your phone's settings.",
  },
  approximate: {
    title: 'Precise location is off',
    advice:
      "An approximate location can't show that you've arrived. Turn on precise location in your phone's settings.",
  },
  unavailable: {
    title: "We couldn't find your location",
    advice:
      'Check that location is on, step outside and try again. The family can also confirm your arrival in their app.',
  },
};

const RESULTS: Record<AttendanceResult, { title: string; words: string }> = {
  checkedIn: { title: "You're checked in", words: 'The family has been told.' },
  checkedOut: { title: "You're checked out", words: 'The family has been told.' },
  undone: {
    title: 'Your check-in is undone',
    words: 'The family has been told, and nothing was charged.',
  },
};

export function AttendanceDone({ step: { done } }: { step: AttendanceStep }): ReactElement | null {
  if (!done) return null;
  return (
    <Outcome key={done} title={RESULTS[done].title}>
      {RESULTS[done].words}
    </Outcome>
  );
}

/** Why the last check-in or check-out did not happen. */
export function AttendanceProblem({ step }: { step: AttendanceStep }): ReactElement | null {
  const { obstacle, refusal } = step;
  if (!obstacle) return refusal ? <Notice tone="error">{refusal}</Notice> : null;
  return (
    <Notice
      tone="error"
      title={OBSTACLES[obstacle].title}
      action={
        obstacle === 'unavailable'
          ? undefined
          : { label: 'Open settings', onPress: openPhoneSettings }
      }
    >
      {OBSTACLES[obstacle].advice}
    </Notice>
  );
}

/** The caregiver's one action. */
export function AttendanceBar({
  session,
  step,
}: {
  session: SessionDetail;
  step: AttendanceStep;
}): ReactElement {
  const unit = useDistanceUnit();
  const { start, end, timeZone, canCheckIn } = session;

  const checkOut = async (): Promise<void> => {
    const isEarly = new Date() < shifted(new Date(end), -PUNCTUALITY_MARGIN_MS);
    const question =
      new Date() < new Date(start)
        ? {
            title: 'Undo your check-in?',
            message: `This session starts at ${timeText(start, timeZone)}. Checking out now undoes your check-in, so check in again when care begins.`,
            confirmLabel: 'Undo check-in',
          }
        : {
            title: 'Check out early?',
            message: `This session runs until ${timeText(end, timeZone)}. The family will be told that you left early.`,
            confirmLabel: 'Check out now',
          };
    if (!isEarly || (await confirm(question))) step.take();
  };

  if (session.status === 'in_progress') {
    return <Button label="Check out" icon="log-out-outline" busy={step.busy} onPress={checkOut} />;
  }
  return (
    <Column gap={8}>
      <Text variant="caption" align="center">
        {canCheckIn
          ? `Check in within ${distanceText(CHECK_IN_RADIUS_M, unit)} of the address`
          : `Check-in opens ${dayAndTimeText(shifted(new Date(start), -CHECK_IN_OPENS_MS), timeZone)}`}
      </Text>
      <Button
        label="Check in"
        icon="location-outline"
        variant={canCheckIn ? 'primary' : 'secondary'}
        busy={step.busy}
        onPress={step.take}
      />
    </Column>
  );
}
