import {
  dayAndTimeText,
  durationText,
  FREE_CANCELLATION_MS,
  HOLD_AHEAD_MS,
  hoursText,
  PLANNED_WEEKS,
  type BookingToConfirm,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Divider, Fact, ItemRow, RowGroup, Section, ValueRow } from '@/components';
import { useMoney } from '@/services';

interface Props {
  booking: BookingToConfirm;
}

export function HoldRenewal({ booking: { holdAgainAt, timeZone } }: Props): ReactElement | null {
  if (!holdAgainAt) return null;
  return (
    <Fact icon="refresh-outline">
      {`A hold lasts only a few days, so this one is released, and placed again on ${dayAndTimeText(holdAgainAt, timeZone)}.`}
    </Fact>
  );
}

export function BookingPrice({ booking }: Props): ReactElement {
  const { money, rate } = useMoney();
  const holdsLater = Number(booking.heldLater) > 0;
  const heldNow = booking.holdAgainAt ? 'Held now to confirm' : 'Held on your card now';
  return (
    <Section title="Price">
      <Card>
        <ValueRow label="Hours" value={durationText(booking.minutes)} />
        <ValueRow label="Rate" value={rate(booking.rate)} />
        <Divider />
        <ValueRow
          strong
          label={booking.continues ? `Total for ${PLANNED_WEEKS} weeks` : 'Total'}
          value={money(booking.total)}
        />
        {holdsLater && (
          <>
            <ValueRow label="Held now" value={money(booking.heldNow)} colour="action" />
            <ValueRow label="Held later" value={money(booking.heldLater)} />
          </>
        )}
        <Fact icon="lock-closed-outline">
          {holdsLater
            ? `Each later session is held ${hoursText(HOLD_AHEAD_MS)} before it starts, and charged after its care. There's no booking fee.`
            : `${heldNow}, and charged after the care. There's no booking fee.`}
        </Fact>
        <HoldRenewal booking={booking} />
      </Card>
    </Section>
  );
}

export function CancellationTerms({ booking }: Props): ReactElement {
  const { money } = useMoney();
  const { freeCancellationUntil: deadline, timeZone } = booking;
  const half = money(booking.lateCancellationCost);
  const isSeries = booking.sessions.length > 1;
  return (
    <Section
      title="Cancelling"
      hint={
        isSeries
          ? `The first session's terms. Later ones are free until ${hoursText(FREE_CANCELLATION_MS)} before.`
          : undefined
      }
    >
      <RowGroup>
        {deadline ? (
          <ItemRow
            icon="calendar-outline"
            tone="success"
            title={`Free until ${dayAndTimeText(deadline, timeZone)}`}
            subtitle={`After that you pay half: ${half}.`}
          />
        ) : (
          <ItemRow
            icon="time-outline"
            tone="warning"
            title={`Cancelling costs ${half}`}
            subtitle={`It starts within ${hoursText(FREE_CANCELLATION_MS)}, so you would pay half.`}
          />
        )}
        <ItemRow
          icon="shield-checkmark-outline"
          title="No care, no charge"
          subtitle="You pay nothing if your caregiver cancels or doesn't come."
        />
      </RowGroup>
    </Section>
  );
}
