import { countText, numberText, reviewHighlightNames, type Reputation } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Column, Divider, Pill, ProgressBar, Row, Stars, Text } from '@/components';

const DIGIT_WIDTH = 8;

function Histogram({ starCounts, ratingCount }: Reputation): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minWidth = numberText(Math.max(...starCounts)).length * DIGIT_WIDTH * fontScale;
  const bars = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <Column gap={2} style={styles.histogram}>
      {bars.map(({ stars, count }) => (
        <Row key={stars}>
          <Text variant="caption" aria-hidden style={styles.digits}>
            {stars}
          </Text>
          <Column grow>
            <ProgressBar
              value={count / ratingCount}
              colour="star"
              label={`${countText(stars, 'star')}: ${countText(count, 'review')}`}
            />
          </Column>
          <Text variant="caption" align="right" aria-hidden style={[styles.digits, { minWidth }]}>
            {numberText(count)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function RatingSummary({ reputation }: { reputation: Reputation }): ReactElement | null {
  const { ratingAvg, ratingCount, reviewingFamilies, highlights } = reputation;
  if (ratingAvg === null) return null;
  return (
    <Card>
      <Row gap={20} justify="center" wrap>
        <Column gap={2} align="center">
          <Text variant="display" style={styles.average}>
            {numberText(ratingAvg, 1)}
          </Text>
          <Stars value={ratingAvg} />
        </Column>
        <Histogram {...reputation} />
      </Row>
      <Column gap={0}>
        <Text variant="strong">
          {countText(ratingCount, 'review')} from{' '}
          {countText(reviewingFamilies, 'family', 'families')}
        </Text>
        <Text variant="small">Each follows a session completed through Tendnest.</Text>
      </Column>
      {highlights.length > 0 && (
        <>
          <Divider />
          <Row gap={6} wrap>
            {highlights.map(({ highlight, count }) => (
              <Pill
                key={highlight}
                tone="action"
                label={`${reviewHighlightNames[highlight]} · ${numberText(count)}`}
              />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { fontSize: 44, lineHeight: 50 },
  histogram: { flexGrow: 1, flexBasis: 130 },
  digits: { fontVariant: ['tabular-nums'] },
});
