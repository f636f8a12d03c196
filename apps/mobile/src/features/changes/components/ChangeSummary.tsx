import {
  countText,
  distanceInMetres,
  distanceText,
  FREE_CANCELLATION_MS,
  hoursText,
  type ChangeEffect,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Fact, Notice, Text, TravelWarning, ValueRow } from '@/components';
import { useDistanceUnit, useMe, useMoney } from '@/services';
import { addressText, differenceText, isSameAddress, timesText } from '../changeWords';

interface TermProps {
  label: string;
  before: string;
  after: string;
  note?: string;
}

function Term({ label, before, after, note }: TermProps): ReactElement {
  const isChanged = before !== after;
  return (
    <Column
      gap={0}
      accessible
      role="group"
      aria-label={
        isChanged ? `${label}: from ${before} to ${after}. ${note ?? ''}` : `${label}: ${after}`
      }
    >
      <Text variant="overline">{label}</Text>
      {isChanged && (
        <Text colour="secondary" style={styles.replaced}>
          {before}
        </Text>
      )}
      <Text variant={isChanged ? 'strong' : 'body'}>{after}</Text>
      {note && <Text variant="small">{note}</Text>}
    </Column>
  );
}

/** Before, after and the difference in money, as both sides see a change. */
export function ChangeSummary({ effect }: { effect: ChangeEffect }): ReactElement {
  const { money, rate } = useMoney();
  const isClient = useMe().role === 'client';
  const { before, after, timeZone, sessions, otherHours, heldNow, keptLateFee } = effect;
  const share = isClient ? 'amount' : 'caregiverAmount';
  const away = distanceText(distanceInMetres(before.address, after.address), useDistanceUnit());
  return (
    <Column>
      <Term label="When" before={timesText(before, timeZone)} after={timesText(after, timeZone)} />
      {!isSameAddress(before.address, after.address) && (
        <Term
          label="Where"
          before={addressText(before.address)}
          after={addressText(after.address)}
          note={`${away} from the old address`}
        />
      )}
      {before.rate !== after.rate && (
        <Term label="Rate" before={rate(before.rate)} after={rate(after.rate)} />
      )}
      <Term
        label={isClient ? 'You pay' : 'You earn'}
        before={money(before[share])}
        after={money(after[share])}
      />
      <Divider />
      <ValueRow
        strong
        label={sessions > 1 ? `Over ${sessions} sessions` : 'In all'}
        value={differenceText(isClient ? effect.difference : effect.caregiverDifference, money)}
      />
      {effect.continues && <Fact icon="repeat">Sessions that are added later change too.</Fact>}
      {otherHours > 0 && (
        <Fact icon="time-outline">
          {`The time stays for ${countText(otherHours, 'session')} booked with other hours.`}
        </Fact>
      )}
      {isClient && Number(heldNow) > 0 && (
        <Fact icon="card-outline">
          {`To make this change we hold ${money(heldNow)} on your card, then release any hold that this replaces.`}
        </Fact>
      )}
      {isClient && keptLateFee && (
        <Notice tone="warning" title={`Cancelling will still cost ${money(keptLateFee)}`}>
          {`A session that you move with under ${hoursText(FREE_CANCELLATION_MS)}' notice costs half to cancel, however far off its new time is.`}
        </Notice>
      )}
      <TravelWarning journeys={effect.tightJourneys} timeZone={timeZone} />
    </Column>
  );
}

const styles = StyleSheet.create({ replaced: { textDecorationLine: 'line-through' } });
