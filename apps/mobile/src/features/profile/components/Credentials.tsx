import {
  careTypeNames,
  claimPeriodText,
  countText,
  firstNameOf,
  monthsText,
  type CaregiverProfileReply,
  type ShownClaim,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  CareTypeTile,
  Column,
  Icon,
  IconTile,
  Pill,
  Section,
  Tappable,
  Text,
} from '@/components';
import { themed } from '@/theme';
import type { CheckTopic } from './CheckSheet';

const TILE = 36;

interface Opens {
  onOpen: (topic: CheckTopic) => void;
}

function Entry({
  claim,
  isLast,
  onOpen,
}: Opens & { claim: ShownClaim; isLast: boolean }): ReactElement {
  const styles = useStyles();
  const { careType, issuer, details } = claim;
  const isVerified = claim.status === 'verified';
  const title = isVerified ? `Verified ${claim.kind}` : 'Pending verification';
  return (
    <Tappable
      accessibilityHint="Shows what was checked, and when"
      onPress={() => onOpen({ title, covers: ({ id }) => id === claim.id })}
      style={styles.entry}
    >
      <Column gap={0} align="center">
        {careType ? (
          <CareTypeTile careType={careType} size={TILE} />
        ) : (
          <IconTile icon="ribbon-outline" size={TILE} />
        )}
        {careType && !isLast && <View style={styles.thread} />}
      </Column>
      <Column gap={6} grow style={!isLast && styles.spaced}>
        <Column gap={0}>
          <Text variant="strong">{claim.title}</Text>
          {issuer ? <Text variant="small">{issuer}</Text> : null}
          <Text variant="small">
            {claimPeriodText(claim)}
            {careType && ` · ${careTypeNames[careType]}`}
          </Text>
        </Column>
        {details ? (
          <Text variant="small" colour="text">
            {details}
          </Text>
        ) : null}
        {isVerified ? (
          <Pill label={`Verified by ${claim.checkedBy}`} tone="success" icon="shield-checkmark" />
        ) : (
          <Pill label={title} tone="warning" icon="time-outline" />
        )}
      </Column>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} colour="caption" />
      </View>
    </Tappable>
  );
}

function Entries({ claims, onOpen }: Opens & { claims: ShownClaim[] }): ReactElement {
  return (
    <Card style={useStyles().list}>
      {claims.map((claim) => (
        <Entry key={claim.id} claim={claim} isLast={claim === claims.at(-1)} onOpen={onOpen} />
      ))}
    </Card>
  );
}

/** The experience timeline, latest first, and the certifications. */
export function Credentials({
  profile,
  onOpen,
}: Opens & { profile: CaregiverProfileReply }): ReactElement {
  const { claims, yearsExperience, verifiedMonths } = profile;
  const roles = claims.filter(({ kind }) => kind === 'experience');
  const certifications = claims.filter(({ kind }) => kind === 'certification');
  const stated = yearsExperience === 0 ? 'under a year' : countText(yearsExperience, 'year');
  const checked = verifiedMonths === 0 ? 'none of it yet' : monthsText(verifiedMonths);
  return (
    <>
      {roles.length > 0 && (
        <Section
          title="Experience"
          hint={`${firstNameOf(profile)} states ${stated}. We have verified ${checked}.`}
        >
          <Entries claims={roles} onOpen={onOpen} />
        </Section>
      )}
      {certifications.length > 0 && (
        <Section title="Certifications">
          <Entries claims={certifications} onOpen={onOpen} />
        </Section>
      )}
    </>
  );
}

const useStyles = themed((colours) => ({
  list: { gap: 0 },
  entry: { flexDirection: 'row', gap: 12 },
  thread: {
    flex: 1,
    width: 2,
    marginVertical: 6,
    borderRadius: 1,
    backgroundColor: colours.outline,
  },
  spaced: { paddingBottom: 20 },
  chevron: { marginLeft: -8, paddingTop: 2 },
}));
