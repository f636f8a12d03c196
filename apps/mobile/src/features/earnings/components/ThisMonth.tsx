import type { UseQueryResult } from '@tanstack/react-query';
import { dayTileTexts, monthText, type EarningsSummary, type YearTotals } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Column, Divider, NotLoaded, Row, Skeleton, Text } from '@/components';
import { useMoney } from '@/services';
import { themed } from '@/theme';
import { chartedMonths } from '../chartedMonths';
import { NextPayout } from './NextPayout';

const BAR_HEIGHT = 56;

interface Props {
  today: string;
  summary: EarningsSummary;
  totals: UseQueryResult<YearTotals>;
}

/** This month's earnings beside the five before it, and the next payout. */
export function ThisMonth({ today, summary, totals }: Props): ReactElement | null {
  const styles = useStyles();
  const { money } = useMoney();
  const { data } = totals;
  if (!data) return <NotLoaded query={totals} placeholder={<Skeleton cards={1} />} />;
  if (data.years.length === 0) return null;
  const months = chartedMonths(today).map((day, index, all) => {
    const earned = data.months.find(({ month }) => day.startsWith(month))?.caregiverAmount ?? '0';
    return { day, earned, isCurrent: index === all.length - 1 };
  });
  const highest = Math.max(1, ...months.map(({ earned }) => Number(earned)));
  return (
    <Card>
      <Column gap={0} accessible>
        <Text variant="overline">This month</Text>
        <Text variant="display">{money(months.at(-1)?.earned ?? '0')}</Text>
      </Column>
      <Row
        align="flex-end"
        accessible
        role="img"
        aria-label={months
          .map(({ day, earned }) => `${monthText(day)}: ${money(earned)}`)
          .join(', ')}
      >
        {months.map(({ day, earned, isCurrent }) => (
          <Column key={day} gap={4} grow>
            <View
              style={[
                styles.bar,
                isCurrent && styles.current,
                { height: (BAR_HEIGHT * Number(earned)) / highest },
              ]}
            />
            <Text
              variant="caption"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
              {dayTileTexts(day).month}
            </Text>
          </Column>
        ))}
      </Row>
      <Divider />
      <NextPayout summary={summary} />
    </Card>
  );
}

const useStyles = themed((colours) => ({
  bar: { minHeight: 2, borderRadius: 4, backgroundColor: colours.fieldOutline },
  current: { backgroundColor: colours.action },
}));
