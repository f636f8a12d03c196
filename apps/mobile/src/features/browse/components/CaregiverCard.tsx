import { askedRate, countText, roughDistanceText, type CaregiverCardReply } from '@tendnest/shared';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar, Card, Column, Fact, Icon, Picture, Pill, Row, Text } from '@/components';
import { useLink } from '@/navigation';
import { useDistanceUnit, useMoney } from '@/services';
import { useFamily } from '@/services/api/endpoints/family';
import { corners, themed, useIsCramped } from '@/theme';
import { offeredProofs } from '../offeredProofs';
import { useSearchChoices } from '../store';
import { badgesOf, CaregiverRating, careTypesText } from './CaregiverMarks';
import { FavouriteButton } from './FavouriteButton';

interface Props {
  caregiver: CaregiverCardReply;
}

function Portrait({ caregiver, size }: Props & { size: number }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {caregiver.photoUrl ? (
        <Picture
          url={caregiver.photoUrl}
          thumbhash={caregiver.photoPlaceholder}
          style={{ width: size, height: size, borderRadius: corners.control }}
        />
      ) : (
        <Avatar person={caregiver} size={size} />
      )}
      {caregiver.hasVideo && (
        <View role="img" aria-label="Has a video" style={styles.videoMark}>
          <Icon name="play" size={13} colour="onHero" />
        </View>
      )}
    </View>
  );
}

function Quote({ text, stars }: NonNullable<CaregiverCardReply['quote']>): ReactElement {
  return (
    <Column gap={0} style={useStyles().quote}>
      <Text variant="small" colour="text" numberOfLines={2}>
        “{text}”
      </Text>
      <Text variant="caption">
        {stars === null ? 'From a reference' : `Latest review · ${countText(stars, 'star')}`}
      </Text>
    </Column>
  );
}

export const CaregiverCard = memo(function CaregiverCard({
  caregiver,
  fromSearch,
}: Props & { fromSearch?: boolean }): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < 360;
  const { id, displayName, headline, distanceM, reasons, quote } = caregiver;
  const careType = useSearchChoices(({ filters }) => (fromSearch ? filters.careType : null));
  const proven = useSearchChoices(({ filters }) => (fromSearch ? filters.proven : null));
  const suited = useFamily().data?.suitedProofs;
  const { amount, isLowest } = askedRate(caregiver, careType);
  const unit = useDistanceUnit();
  const rate = useMoney().rate(amount);
  const badges = badgesOf(caregiver, [...(proven ?? []), ...offeredProofs(careType, suited)]);
  const isStacked = useIsCramped();

  return (
    <View>
      <Card
        style={styles.card}
        onPress={useLink('CaregiverProfile', { caregiverId: id, fromSearch })}
      >
        {/* Reversed, so that a screen reader starts with the name. */}
        <Column
          align="flex-start"
          style={{ flexDirection: isStacked ? 'column-reverse' : 'row-reverse' }}
        >
          <Column gap={3} grow={!isStacked} style={styles.words}>
            <Text
              variant={isNarrow ? 'strong' : 'subheading'}
              numberOfLines={3}
              style={!isStacked && styles.besideHeart}
            >
              {displayName}
            </Text>
            <Row gap={8} wrap>
              <CaregiverRating caregiver={caregiver} />
              <Row gap={2}>
                <Icon name="location-outline" size={14} colour="caption" />
                <Text variant="small">{roughDistanceText(distanceM, unit)}</Text>
              </Row>
            </Row>
            <Text variant="small" numberOfLines={3}>
              {headline}
            </Text>
            <Column gap={0} style={styles.offer}>
              <Text variant="small">
                {isLowest && 'From '}
                <Text variant="strong">{rate}</Text>
              </Text>
              <Text variant="caption">{careTypesText(caregiver)}</Text>
            </Column>
          </Column>
          <Portrait caregiver={caregiver} size={isNarrow ? 92 : 128} />
        </Column>
        {badges.length > 0 && (
          <Row gap={6} wrap>
            {badges.map((badge) => (
              <Pill key={badge.label} {...badge} />
            ))}
          </Row>
        )}
        {quote && <Quote {...quote} />}
        {reasons.length > 0 && (
          <Fact icon="checkmark-circle" colour="action">
            {reasons.join(' · ')}
          </Fact>
        )}
      </Card>
      <View style={styles.heart}>
        <FavouriteButton caregiver={caregiver} />
      </View>
    </View>
  );
});

const useStyles = themed((colours) => ({
  card: { gap: 10, padding: 12 },
  words: { alignSelf: 'stretch' },
  offer: { marginTop: 'auto' },
  quote: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: colours.outline },
  besideHeart: { marginRight: 32 },
  heart: { position: 'absolute', top: 3, right: 3 },
  videoMark: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: corners.round,
    backgroundColor: colours.scrim,
  },
}));
