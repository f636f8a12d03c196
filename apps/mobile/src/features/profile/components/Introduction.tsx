import {
  countText,
  numberText,
  roughDistanceText,
  type CaregiverCardReply,
  type CaregiverSummaryReply,
  type ColourName,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, Column, Fact, Icon, Row, Tappable, Text, type Glyph } from '@/components';
import { careTypesText } from '@/features/browse';
import { useStack } from '@/navigation';
import { themed } from '@/theme';

interface KeyFigure {
  icon: Glyph;
  colour: ColourName;
  value: string;
  label: string;
  opensReviews?: boolean;
}

/** Rounds down, so that it never claims more than was checked. */
function shortSpan(months: number): string {
  return months < 12 ? `${months} mo` : countText(Math.floor(months / 12), 'yr');
}

function keyFigures(caregiver: CaregiverSummaryReply): KeyFigure[] {
  const { ratingAvg, ratingCount, verifiedExperience, verifiedMonths, yearsExperience } = caregiver;
  return [
    ratingAvg === null
      ? { icon: 'sparkles', colour: 'info', value: 'New', label: 'no reviews yet' }
      : {
          icon: 'star',
          colour: 'star',
          value: numberText(ratingAvg, 1),
          label: countText(ratingCount, 'review'),
          opensReviews: true,
        },
    {
      icon: 'briefcase-outline',
      colour: 'caption',
      value: yearsExperience === 0 ? '< 1 yr' : countText(yearsExperience, 'yr'),
      label: 'self-reported',
    },
    verifiedExperience
      ? {
          icon: 'shield-checkmark',
          colour: 'success',
          value: shortSpan(verifiedMonths),
          label: 'verified',
        }
      : { icon: 'shield-outline', colour: 'caption', value: 'None', label: 'verified' },
  ];
}

function FigureWords({ icon, colour, value, label, opensReviews }: KeyFigure): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Row gap={5}>
        <Icon name={icon} size={16} colour={colour} />
        <Text variant="subheading">{value}</Text>
      </Row>
      <Text variant="caption" align="center" style={opensReviews && styles.link}>
        {label}
      </Text>
    </>
  );
}

interface Props {
  caregiver: CaregiverSummaryReply;
  /** How this caregiver suits the family that is looking. */
  match: Pick<CaregiverCardReply, 'distanceM' | 'reasons'> | undefined;
}

export function Introduction({ caregiver, match }: Props): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { navigate } = useStack();
  const fitsAcross = width / fontScale >= 300;
  const place = [caregiver.town, match && `${roughDistanceText(match.distanceM)} away`];
  return (
    <>
      <Column gap={4}>
        <Text variant="overline" colour="action">
          {careTypesText(caregiver)}
        </Text>
        <Text variant="title" role="heading">
          {caregiver.displayName}
        </Text>
        <Text colour="secondary">{caregiver.headline}</Text>
        <Column gap={4} style={styles.facts}>
          <Fact icon="location-outline">{place.filter(Boolean).join(' · ')}</Fact>
          {match && match.reasons.length > 0 && (
            <Fact icon="checkmark-circle" colour="action">
              {match.reasons.join(' · ')}
            </Fact>
          )}
        </Column>
      </Column>
      <Card style={fitsAcross && styles.across}>
        {keyFigures(caregiver).map((figure, index) => {
          const look = fitsAcross ? [styles.third, index > 0 && styles.ruled] : styles.line;
          return figure.opensReviews ? (
            <Tappable
              key={figure.icon}
              style={look}
              onPress={() => navigate('CaregiverReviews', { caregiverId: caregiver.id })}
            >
              <FigureWords {...figure} />
            </Tappable>
          ) : (
            <View key={figure.icon} accessible style={look}>
              <FigureWords {...figure} />
            </View>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = themed((colours) => ({
  facts: { marginTop: 4 },
  link: { color: colours.action, textDecorationLine: 'underline' },
  across: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 12 },
  third: { flex: 1, alignItems: 'center' },
  ruled: { borderLeftWidth: 1, borderLeftColor: colours.outline },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
}));
