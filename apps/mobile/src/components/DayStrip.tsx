import { calendarDayAfter, dayText, dayTileTexts } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { corners, GUTTER, themed, useColours } from '@/theme';
import { checkable, type ChoosesOne } from './choices';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Days are calendar days, as "2027-03-12". */
interface Props extends ChoosesOne<string> {
  firstDay: string;
  length?: number;
  /** Days that get a dot. */
  marked?: readonly string[];
}

export function DayStrip({ firstDay, length = 14, marked, ...group }: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const days = Array.from({ length }, (_, index) => calendarDayAfter(firstDay, index));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      role="radiogroup"
      aria-label="Day"
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => {
        const texts = dayTileTexts(day);
        const ink = day === group.value ? 'onAction' : undefined;
        return (
          <Tappable
            key={day}
            {...checkable(group, day)}
            aria-label={dayText(day)}
            style={[styles.tile, ink && styles.chosen]}
          >
            <Text variant="caption" colour={ink}>
              {texts.weekday}
            </Text>
            <Text variant="heading" colour={ink}>
              {texts.day}
            </Text>
            <Text variant="caption" colour={ink}>
              {texts.month}
            </Text>
            {marked?.includes(day) && (
              <View style={[styles.dot, { backgroundColor: colours[ink ?? 'action'] }]} />
            )}
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themed((colours) => ({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  days: { gap: 8, paddingHorizontal: GUTTER },
  tile: {
    minWidth: 62,
    alignItems: 'center',
    padding: 10,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.action, backgroundColor: colours.action },
  dot: { position: 'absolute', top: 7, right: 7, width: 6, height: 6, borderRadius: 3 },
}));
