import {
  calendarDayAfter,
  calendarDayOf,
  firstOfMonthAfter,
  monthText,
  weekdayText,
} from '@tendnest/shared';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Column, Icon, IconButton, Row, Tappable, Text } from '@/components';
import { useNow } from '@/services';
import { useCalendarDays } from '@/services/api/endpoints/sessions';
import { GUTTER, themed, TOUCH_TARGET } from '@/theme';
import { firstDayShown, monthOf, weekAround, weekdayOf, weeksAround } from '../calendarDays';
import { CalendarDay } from './CalendarDay';

/** On a shorter screen, a whole month would leave no room for the sessions. */
const HEIGHT_FOR_A_MONTH = 740;
const NARROWEST_CARD = 7 * TOUCH_TARGET + 2;

interface Props {
  chosen: string;
  onChoose: (day: string) => void;
}

export function SessionCalendar({ chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const today = calendarDayOf(useNow());
  const [anchor = today, setAnchor] = useState<string>();
  const [span, setSpan] = useState<'month' | 'week'>(
    height >= HEIGHT_FOR_A_MONTH * fontScale ? 'month' : 'week'
  );
  const month = weeksAround(anchor);
  const days = useCalendarDays({ query: { from: firstDayShown(anchor) } }).data?.days;
  const isMonth = span === 'month';
  const turn = (by: number): void =>
    setAnchor(isMonth ? firstOfMonthAfter(anchor, by) : calendarDayAfter(anchor, 7 * by));
  const choose = useCallback(
    (day: string) => {
      setAnchor(day);
      onChoose(day);
    },
    [onChoose]
  );
  // On a narrow phone the card takes some of the gutters, so that each day is a full target.
  const spare = (width - NARROWEST_CARD) / 2 - GUTTER;
  const marginHorizontal = Math.min(0, spare);
  const paddingHorizontal = Math.min(6, spare - marginHorizontal);

  return (
    <Card style={[styles.card, { marginHorizontal, paddingHorizontal }]}>
      <Row gap={0} style={styles.heading}>
        <Tappable
          aria-label={`${monthText(anchor, 'long')}, show the whole month`}
          aria-expanded={isMonth}
          onPress={() => setSpan(isMonth ? 'week' : 'month')}
          style={styles.month}
        >
          <Text variant="subheading" maxFontSizeMultiplier={1.4}>
            {monthText(anchor, 'long')}
          </Text>
          <Icon name={isMonth ? 'chevron-up' : 'chevron-down'} size={16} colour="action" />
        </Tappable>
        <IconButton icon="chevron-back" label={`Previous ${span}`} onPress={() => turn(-1)} />
        <IconButton icon="chevron-forward" label={`Next ${span}`} onPress={() => turn(1)} />
      </Row>
      <Row gap={0} aria-hidden>
        {weekAround(anchor).map((day) => (
          <Text key={day} variant="caption" align="center" grow>
            {weekdayText(weekdayOf(day), 'narrow')}
          </Text>
        ))}
      </Row>
      <Column gap={0} role="radiogroup" aria-label="Day">
        {(isMonth ? month : [weekAround(anchor)]).map((week) => (
          <Row key={week[0]} gap={0}>
            {week.map((day) => (
              <CalendarDay
                key={day}
                day={day}
                marks={days?.find((marks) => marks.day === day)}
                isToday={day === today}
                isChosen={day === chosen}
                isOutsideMonth={monthOf(day) !== monthOf(anchor)}
                onChoose={choose}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = themed(() => ({
  card: { gap: 2, paddingVertical: 6 },
  heading: { paddingLeft: 10 },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
