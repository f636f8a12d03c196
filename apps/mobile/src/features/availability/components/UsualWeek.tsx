import {
  DAY_MINUTES,
  slotsToSpans,
  weekdaysInOrder,
  weekdayText,
  type UsualWeekSlots,
  type WeeklySlot,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, Column, Divider, Icon, Row, Text } from '@/components';
import { themed } from '@/theme';
import { otherZoneName, weekLines } from '../weekHours';

const SKY = [
  'moon-outline',
  'partly-sunny-outline',
  'sunny-outline',
  'cloudy-night-outline',
] as const;

const shareOfDay = (minutes: number): `${number}%` => `${(100 * minutes) / DAY_MINUTES}%`;

/** Each day from midnight to midnight. The lines beneath it say the same in words. */
function WeekChart({ slots }: { slots: WeeklySlot[] }): ReactElement {
  const styles = useStyles();
  const nameWidth = { width: 34 * useWindowDimensions().fontScale };
  const spans = slotsToSpans(slots);
  return (
    <Column gap={6} aria-hidden>
      <Row>
        <View style={nameWidth} />
        <Row justify="space-around" grow>
          {SKY.map((name) => (
            <Icon key={name} name={name} size={16} colour="caption" />
          ))}
        </Row>
      </Row>
      {weekdaysInOrder().map((weekday) => (
        <Row key={weekday}>
          <Text variant="small" style={nameWidth}>
            {weekdayText(weekday)}
          </Text>
          <View style={styles.track}>
            {spans
              .map((span) => span.map((minute) => minute - weekday * DAY_MINUTES))
              .map(([from = 0, to = 0]) => [Math.max(from, 0), Math.min(to, DAY_MINUTES)] as const)
              .filter(([from, to]) => from < to)
              .map(([from, to]) => (
                <View
                  key={from}
                  style={[styles.free, { left: shareOfDay(from), width: shareOfDay(to - from) }]}
                />
              ))}
          </View>
        </Row>
      ))}
    </Column>
  );
}

export function UsualWeek({ slots, timeZone }: UsualWeekSlots): ReactElement {
  if (slots.length === 0) return <Text colour="secondary">No usual hours yet.</Text>;
  const zone = otherZoneName(timeZone);
  return (
    <Card>
      <WeekChart slots={slots} />
      <Divider />
      <Column gap={6}>
        {weekLines(slots).map(({ days, hours }) => (
          <Row key={hours} justify="space-between" gap={4} wrap accessible>
            <Text variant="label">{days}</Text>
            <Text variant="small">{hours}</Text>
          </Row>
        ))}
        {zone ? <Text variant="caption">Hours are in {zone}.</Text> : null}
      </Column>
    </Card>
  );
}

const useStyles = themed((colours) => ({
  track: { flex: 1, height: 12, borderRadius: 6, backgroundColor: colours.neutralTint },
  free: { position: 'absolute', height: 12, borderRadius: 6, backgroundColor: colours.action },
}));
