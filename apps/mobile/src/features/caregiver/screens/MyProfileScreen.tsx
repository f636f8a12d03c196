import { countText, numberText, type OwnCaregiverProfileReply } from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Avatar,
  BelowFold,
  Button,
  Card,
  Column,
  IconButton,
  ItemRow,
  Loaded,
  Notice,
  Pill,
  Row,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
  toast,
} from '@/components';
import { useLeadsTo, useLink, useStack } from '@/navigation';
import { useNow } from '@/services';
import { useUsualWeek } from '@/services/api/endpoints/availability';
import { useChangeProfile, useMyProfile } from '@/services/api/endpoints/caregivers';
import { claimStatusLook } from '../claimStatus';
import { CheckRows } from '../components/CheckRows';
import { ProfileProgress } from '../components/ProfileProgress';
import { StepRows } from '../components/StepRows';
import { useOpenClaim } from '../hooks/useOpenClaim';

interface Of {
  profile: OwnCaregiverProfileReply;
}

function Identity({ profile }: Of): ReactElement {
  const { navigate } = useStack();
  const { fontScale } = useWindowDimensions();
  const lacksHours = useUsualWeek({ params: { id: profile.id } }).data?.slots.length === 0;
  useLeadsTo(profile.complete && ['CaregiverProfile', { caregiverId: profile.id }]);
  return (
    <Card>
      <Row gap={14} wrap>
        <Avatar person={profile} size={68} />
        <Column gap={2} grow style={{ minWidth: 150 * Math.min(fontScale, 1.6) }}>
          <Text variant="subheading">{profile.displayName}</Text>
          {profile.headline ? <Text variant="small">{profile.headline}</Text> : null}
        </Column>
      </Row>
      <Row wrap gap={6}>
        {profile.listed && !lacksHours ? (
          <Pill label="Visible to families" tone="action" icon="eye" />
        ) : (
          <Pill
            label={profile.paused ? 'Paused' : 'Not visible yet'}
            tone="warning"
            icon="eye-off"
          />
        )}
        {profile.verifiedExperience && (
          <Pill label="Verified experience" tone="success" icon="shield-checkmark" />
        )}
      </Row>
      {profile.listed && lacksHours && (
        <Button
          compact
          label="Add your hours to be found"
          onPress={() => navigate('Availability')}
        />
      )}
      {profile.complete && (
        <Button
          variant="secondary"
          compact
          label="See it as families do"
          onPress={() => navigate('CaregiverProfile', { caregiverId: profile.id })}
        />
      )}
    </Card>
  );
}

function ClaimsToMend({ profile }: Of): ReactNode {
  const open = useOpenClaim();
  const now = useNow();
  return profile.claims.map((claim) => {
    const { note, remedy, headline = claim.title } = claimStatusLook(claim, now);
    const onPress = (): void => open(claim);
    return remedy ? (
      <Notice key={claim.id} tone="warning" title={headline} action={{ label: remedy, onPress }}>
        {note}
      </Notice>
    ) : null;
  });
}

function Work({ profile: { paused, ratingAvg, ratingCount } }: Of): ReactElement {
  const change = useChangeProfile();
  return (
    <RowGroup>
      <ItemRow
        icon="calendar-outline"
        title="Availability"
        subtitle="Your usual week and time off"
        onPress={useLink('Availability')}
      />
      <ItemRow
        icon="star-outline"
        title="Reviews and record"
        subtitle={
          ratingAvg === null
            ? 'No reviews yet'
            : `${numberText(ratingAvg, 1)} from ${countText(ratingCount, 'review')}`
        }
        onPress={useLink('MyReviews')}
      />
      <SwitchRow
        icon="pause-circle-outline"
        title="Pause my profile"
        subtitle="Hides you from search and quick care. Your bookings stay."
        value={paused}
        onChange={(isOn) => change.mutateAsync({ body: { paused: isOn } }).catch(toast.error)}
      />
    </RowGroup>
  );
}

export function MyProfileScreen(): ReactElement {
  const { navigate } = useStack();
  useLeadsTo(['ProfileStep', { step: 'offer' }]);
  return (
    <Screen
      title="Profile"
      refreshable
      actions={
        <IconButton icon="settings-outline" label="Settings" onPress={() => navigate('Settings')} />
      }
    >
      <Loaded query={useMyProfile()}>
        {(profile) => (
          <>
            <Identity profile={profile} />
            <ClaimsToMend profile={profile} />
            <ProfileProgress />
            <Section title="What families see">
              <StepRows profile={profile} />
            </Section>
            <BelowFold>
              <Section title="Checks that families search for">
                <CheckRows profile={profile} />
              </Section>
              <Section title="Your work">
                <Work profile={profile} />
              </Section>
            </BelowFold>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
