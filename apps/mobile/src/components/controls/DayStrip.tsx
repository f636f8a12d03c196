import { calendarDayAfter, dayText, dayTileTexts } from '@tendnest/shared';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { corners, GUTTER, themed } from '@/theme';
import { checkable, type ChoosesOne } from './choices';
import { Tappable } from './Tappable';
import { Text } from '../display/Text';

const DAYS_SHOWN = 14;
const DAYS_BEFORE_CHOSEN = 2;

/** Days are calendar days, as "2027-03-12". */
interface Props extends ChoosesOne<string> {
  firstDay: string;
  /** A word that sets a day apart, such as "Busy". */
  markOf?: (day: string) => string | undefined;
}

export function DayStrip({ firstDay, markOf, ...group }: Props): ReactElement {
  const styles = useStyles();
  const days = Array.from({ length: DAYS_SHOWN }, (_, index) => calendarDayAfter(firstDay, index));
  const place = days.indexOf(group.value ?? '');
  const scroller = useRef<ScrollView>(null);
  const width = useRef(0);
  const animated = !useReducedMotion();
  const showChosen = useCallback(() => {
    if (place < 0) return;
    const x = (Math.max(0, place - DAYS_BEFORE_CHOSEN) * width.current) / DAYS_SHOWN;
    scroller.current?.scrollTo({ x, animated });
  }, [place, animated]);
  useEffect(showChosen, [showChosen]);
  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={(contentWidth) => {
        width.current = contentWidth;
        showChosen();
      }}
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
        const mark = markOf?.(day);
        return (
          <Tappable
            key={day}
            {...checkable(group, day)}
            aria-label={mark ? `${dayText(day)}, ${mark}` : dayText(day)}
            style={[styles.tile, mark !== undefined && styles.marked, ink && styles.chosen]}
          >
            <Text variant="caption" colour={ink}>
              {texts.weekday}
            </Text>
            <Text variant="heading" colour={ink}>
              {texts.day}
            </Text>
            <Text variant="caption" colour={ink ?? (mark ? 'warning' : undefined)}>
              {mark ?? texts.month}
            </Text>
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
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  marked: {
    borderStyle: 'dashed',
    borderColor: colours.fieldOutline,
    backgroundColor: colours.page,
  },
  chosen: { borderColor: colours.action, backgroundColor: colours.action },
}));
