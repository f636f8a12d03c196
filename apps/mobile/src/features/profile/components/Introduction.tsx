import {
  countText,
  DAY_MINUTES,
  numberText,
  roughDistanceText,
  type CaregiverCardReply,
  type CaregiverSummaryReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Fact, Icon, Pill, Row, Tappable, Text } from '@/components';
import { careTypesText } from '@/features/browse';
import { useStack } from '@/navigation';
import { useDistanceUnit } from '@/services';
import { corners, themed, useIsCramped } from '@/theme';

function waitText(minutes: number): string {
  if (minutes < 60) return countText(minutes, 'minute');
  if (minutes < DAY_MINUTES) return minutes === 60 ? 'an hour' : countText(minutes / 60, 'hour');
  return minutes === DAY_MINUTES ? 'a day' : countText(minutes / DAY_MINUTES, 'day');
}

function Rating({ id, ratingAvg, ratingCount }: CaregiverSummaryReply): ReactElement {
  const styles = useStyles();
  const { navigate } = useStack();
  if (ratingAvg === null) return <Pill tone="info" icon="sparkles" label="New" />;
  const [stars, reviews] = [numberText(ratingAvg, 1), countText(ratingCount, 'review')];
  return (
    <Tappable
      aria-label={`Rated ${stars}, ${reviews}`}
      onPress={() => navigate('CaregiverReviews', { caregiverId: id })}
      style={styles.rating}
    >
      <Row gap={4}>
        <Icon name="star" size={16} colour="star" />
        <Text variant="subheading">{stars}</Text>
      </Row>
      <Text variant="caption" colour="action">
        {reviews}
      </Text>
    </Tappable>
  );
}

interface Props {
  caregiver: CaregiverSummaryReply;
  /** How this caregiver suits the family that is looking. */
  match: Pick<CaregiverCardReply, 'distanceM' | 'reasons'> | null | undefined;
  answersWithinMinutes: number | null | undefined;
}

export function Introduction({ caregiver, match, answersWithinMinutes }: Props): ReactElement {
  const unit = useDistanceUnit();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const place = [caregiver.town, match && `${roughDistanceText(match.distanceM, unit)} away`];
  return (
    <Column gap={4}>
      <Row justify="space-between" wrap>
        <Column gap={2} style={[styles.name, isCramped && styles.wholeLine]}>
          <Text variant="overline" colour="action">
            {careTypesText(caregiver)}
          </Text>
          <Text variant="title" role="heading">
            {caregiver.displayName}
          </Text>
        </Column>
        <Rating {...caregiver} />
      </Row>
      <Text colour="secondary">{caregiver.headline}</Text>
      <Column gap={4} style={styles.facts}>
        <Fact icon="location-outline">{place.filter(Boolean).join(' · ')}</Fact>
        {answersWithinMinutes ? (
          <Fact icon="chatbubble-ellipses-outline">
            Usually answers within {waitText(answersWithinMinutes)}
          </Fact>
        ) : null}
        {match && match.reasons.length > 0 && (
          <Fact icon="checkmark-circle" colour="action">
            {match.reasons.join(' · ')}
          </Fact>
        )}
      </Column>
    </Column>
  );
}

const useStyles = themed((colours) => ({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  wholeLine: { flexBasis: '100%' },
  facts: { marginTop: 4 },
  rating: {
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
}));
