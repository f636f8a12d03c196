import { weekdaysInOrder, weekdayText, type WeeklySlot } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, Column, Icon, Row, Tappable, Text } from '@/components';
import { corners, themed } from '@/theme';
import { hoursText, minutesIn, withoutSlots, withSlots } from '../weekHours';

const DAY_PARTS = [
  { name: 'Morning', icon: 'partly-sunny-outline', startMin: 6 * 60, endMin: 12 * 60 },
  { name: 'Afternoon', icon: 'sunny-outline', startMin: 12 * 60, endMin: 17 * 60 },
  { name: 'Evening', icon: 'cloudy-night-outline', startMin: 17 * 60, endMin: 23 * 60 },
  { name: 'Night', icon: 'moon-outline', startMin: 23 * 60, endMin: 6 * 60 },
] as const;

/** The narrowest screen that has room for the four names at their usual size. */
const WIDTH_FOR_PART_NAMES = 280;

interface Props {
  week: WeeklySlot[];
  onChange: (week: WeeklySlot[]) => void;
}

function Cell({
  week,
  onChange,
  slot,
  name,
}: Props & { slot: WeeklySlot; name: string }): ReactElement {
  const styles = useStyles();
  const uncovered = minutesIn(withoutSlots([slot], week));
  const isFull = uncovered === 0;
  const isPartial = !isFull && uncovered < minutesIn([slot]);
  return (
    <Tappable
      role="checkbox"
      aria-checked={isPartial ? 'mixed' : isFull}
      aria-label={`${weekdayText(slot.weekday, 'long')} ${name.toLowerCase()}`}
      accessibilityHint={hoursText(slot)}
      onPress={() => onChange((isFull ? withoutSlots : withSlots)(week, [slot]))}
      style={styles.target}
    >
      <View style={[styles.cell, isPartial && styles.partial, isFull && styles.full]}>
        {isFull && <Icon name="checkmark" colour="onAction" />}
        {isPartial && <Icon name="time-outline" colour="action" />}
      </View>
    </Tappable>
  );
}

export function WeekGrid(props: Props): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  // With large text the days' names go above their rows.
  const isRoomy = fontScale < 1.15;
  const Day = isRoomy ? Row : Column;
  return (
    <Card style={styles.card}>
      <Row gap={0} aria-hidden style={styles.heads}>
        {isRoomy && <View style={styles.day} />}
        {DAY_PARTS.map(({ name, icon }) => (
          <Column key={name} gap={2} align="center" grow>
            <Icon name={icon} />
            <Text
              variant="caption"
              style={styles.part}
              maxFontSizeMultiplier={width / WIDTH_FOR_PART_NAMES}
            >
              {name}
            </Text>
          </Column>
        ))}
      </Row>
      {weekdaysInOrder().map((weekday) => (
        <Day key={weekday} gap={0}>
          <Text variant="label" style={isRoomy && styles.day}>
            {weekdayText(weekday, isRoomy ? 'short' : 'long')}
          </Text>
          <Row gap={0} grow={isRoomy}>
            {DAY_PARTS.map(({ name, startMin, endMin }) => (
              <Cell key={name} {...props} name={name} slot={{ weekday, startMin, endMin }} />
            ))}
          </Row>
        </Day>
      ))}
    </Card>
  );
}

const useStyles = themed((colours) => ({
  card: { gap: 0, padding: 10 },
  heads: { paddingVertical: 4 },
  day: { width: 38, paddingLeft: 2 },
  part: { fontSize: 11, letterSpacing: -0.1 },
  target: { flex: 1, padding: 3 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control - 2,
    borderWidth: 1,
    borderColor: colours.fieldOutline,
  },
  partial: { borderColor: colours.action, backgroundColor: colours.actionTint },
  full: { borderColor: colours.action, backgroundColor: colours.action },
}));
