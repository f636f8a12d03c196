import {
  countText,
  dayOfMonthText,
  dayText,
  sessionStatusNames,
  sessionStatusTones,
  type SessionStatus,
} from '@tendnest/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { Row, Tappable, Text } from '@/components';
import { corners, themed, useColours } from '@/theme';

interface Props {
  day: string;
  marks?: { sessions: number; statuses: SessionStatus[] };
  isToday: boolean;
  isChosen: boolean;
  isOutsideMonth: boolean;
  onChoose: (day: string) => void;
}

export const CalendarDay = memo(function CalendarDay(props: Props) {
  const { day, marks, isToday, isChosen, isOutsideMonth, onChoose } = props;
  const styles = useStyles();
  const colours = useColours();
  const statuses = marks?.statuses ?? [];
  const spoken = [
    dayText(day),
    countText(marks?.sessions ?? 0, 'session'),
    ...statuses.map((status) => sessionStatusNames[status]),
  ];
  const ink = isOutsideMonth && !marks ? 'caption' : 'text';
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken.join(', ')}
      onPress={() => onChoose(day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          marks && styles.booked,
          isToday && styles.today,
          isChosen && styles.chosen,
        ]}
      >
        <Text
          variant={marks || isToday ? 'strong' : 'body'}
          colour={isChosen ? 'onAction' : ink}
          maxFontSizeMultiplier={1.6}
        >
          {dayOfMonthText(day)}
        </Text>
        <Row gap={2} style={styles.dots}>
          {statuses.map((status) => {
            const backgroundColor = colours[isChosen ? 'onAction' : sessionStatusTones[status]];
            return <View key={status} style={[styles.dot, { backgroundColor }]} />;
          })}
        </Row>
      </View>
    </Tappable>
  );
});

const useStyles = themed((colours) => ({
  cell: { flex: 1, padding: 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  booked: { backgroundColor: colours.neutralTint },
  today: { borderColor: colours.action },
  chosen: { backgroundColor: colours.action },
  dots: { height: 6, marginBottom: 2 },
  dot: { width: 6, height: 6, borderRadius: 3 },
}));
