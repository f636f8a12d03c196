import {
  countText,
  dayOfMonthText,
  dayText,
  UNKNOWN_STATUS,
  weekdayText,
  withFallback,
  type FreeDay,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Column, Row, Section, Text } from '@/components';
import { corners, themed } from '@/theme';

const STATES = withFallback(
  {
    all: { words: 'Free', ink: 'onAction' },
    part: { words: 'Partly free', ink: 'action' },
    none: { words: 'Not free', ink: 'neutral' },
  },
  { words: UNKNOWN_STATUS.label, ink: 'neutral' }
);

export function FreeDays({ days }: { days: FreeDay[] }): ReactElement {
  const styles = useStyles();
  const weeks = [days.slice(0, 7), days.slice(7)];
  const open = days.filter(({ free }) => free !== 'none').length;
  return (
    <Section
      title="Next two weeks"
      hint={
        open === 0
          ? 'No free days.'
          : `Has free hours on ${countText(open, 'day')}, counting from today.`
      }
    >
      <Card>
        <Column gap={6}>
          <Row gap={6} aria-hidden>
            {days.slice(0, 7).map(({ day }) => (
              <Text key={day} variant="caption" align="center" grow>
                {weekdayText(new Date(day).getUTCDay(), 'narrow')}
              </Text>
            ))}
          </Row>
          {weeks.map((week, index) => (
            <Row key={index} gap={6}>
              {week.map(({ day, free }) => (
                <View
                  key={day}
                  accessible
                  role="img"
                  aria-label={`${dayText(day)}: ${STATES[free].words}`}
                  style={[styles.day, styles[free]]}
                >
                  <Text
                    variant="label"
                    colour={STATES[free].ink}
                    maxFontSizeMultiplier={1.4}
                    style={free === 'none' && styles.struck}
                  >
                    {dayOfMonthText(day)}
                  </Text>
                </View>
              ))}
            </Row>
          ))}
        </Column>
        <Row gap={14} wrap aria-hidden>
          {(['all', 'part', 'none'] as const).map((free) => (
            <Row key={free} gap={6}>
              <View style={[styles.key, styles[free]]} />
              <Text variant="caption">{STATES[free].words}</Text>
            </Row>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const useStyles = themed((colours) => ({
  day: {
    flex: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corners.control,
  },
  key: { width: 12, height: 12, borderWidth: 1, borderRadius: 4 },
  all: { borderColor: colours.action, backgroundColor: colours.action },
  part: { borderColor: colours.action, backgroundColor: colours.actionTint },
  none: { borderColor: colours.outline, backgroundColor: colours.neutralTint },
  struck: { textDecorationLine: 'line-through' },
}));
