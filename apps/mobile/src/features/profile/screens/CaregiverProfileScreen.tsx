import { askedRate, firstNameOf } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  BelowFold,
  Button,
  Loaded,
  Notice,
  PriceBar,
  Screen,
  Section,
  Skeleton,
} from '@/components';
import { UsualWeek } from '@/features/availability';
import { cachedCard, FavouriteButton, filterQuery, searchedFor } from '@/features/browse';
import { SafetyMenu } from '@/features/moderation';
import { ReviewsOverview } from '@/features/reviews';
import type { PropsOf } from '@/navigation';
import { isWithheld, useMe, useMoney } from '@/services';
import { useOverview } from '@/services/api/endpoints/matching';
import { About } from '../components/About';
import { Checks } from '../components/Checks';
import { ContactButtons } from '../components/ContactButtons';
import { FreeDays } from '../components/FreeDays';
import { Gallery } from '../components/Gallery';
import { Introduction } from '../components/Introduction';
import { InviteBar } from '../components/InviteBar';
import { PendingJob } from '../components/PendingJob';
import { Rates } from '../components/Rates';
import { References } from '../components/References';

function CaregiverProfile({ route, navigation }: PropsOf<'CaregiverProfile'>): ReactElement {
  const { caregiverId, fromSearch } = route.params;
  const isOwn = useMe().id === caregiverId;
  const { rate } = useMoney();
  const [search] = useState(() => (fromSearch ? filterQuery(searchedFor()) : {}));
  const query = useOverview({ params: { id: caregiverId }, query: search });
  const [card] = useState(() => cachedCard(caregiverId));

  const { profile, match, answersWithinMinutes } = query.data ?? {};
  // The card that was tapped holds the whole header, so that shows before the profile arrives.
  const caregiver = isWithheld(query.error) ? undefined : (profile ?? card);
  // Its reasons may be old, or another search's.
  const suits = profile ? match : card && { ...card, reasons: [] };
  const isPaused = profile?.paused ?? false;
  const video = profile?.video;
  const name = caregiver ? firstNameOf(caregiver) : 'Profile';

  const reportPhoto = (subjectId: string): void =>
    navigation.navigate('Report', { kind: 'photo', subjectId });

  const asked = caregiver && askedRate(caregiver);
  const footer = isOwn
    ? asked && (
        <PriceBar price={rate(asked.amount)} caption={asked.isLowest ? 'and up' : undefined}>
          <Button grow variant="secondary" label="Back to editing" onPress={navigation.goBack} />
        </PriceBar>
      )
    : caregiver && (
        <InviteBar caregiver={caregiver} careType={search.careType} isPaused={isPaused} />
      );

  return (
    <Screen
      title={isOwn ? 'As families see it' : name}
      refreshable
      footer={footer}
      actions={
        caregiver &&
        !isOwn && (
          <>
            <FavouriteButton caregiver={caregiver} />
            <SafetyMenu
              person={caregiver}
              subjects={video ? [{ kind: 'video', subjectId: video.id }] : []}
            />
          </>
        )
      }
    >
      {profile?.paused && (
        <Notice tone="warning" icon="pause-circle" title="Not taking new work">
          {firstNameOf(profile)} has paused this profile. Existing bookings go ahead.
        </Notice>
      )}
      {caregiver && (
        <>
          <Gallery
            caregiver={caregiver}
            photos={profile?.photos}
            video={video}
            onReport={isOwn ? undefined : reportPhoto}
          />
          <Introduction
            caregiver={caregiver}
            match={suits}
            answersWithinMinutes={answersWithinMinutes}
          />
          {!isOwn && <ContactButtons caregiver={caregiver} isPaused={isPaused} place="page" />}
          {!isOwn && <PendingJob caregiver={caregiver} />}
        </>
      )}
      <BelowFold>
        <Loaded query={query} placeholder={caregiver && <Skeleton cards={2} />}>
          {({ profile: loaded, reputation, freeDays, week }) => (
            <>
              <Checks profile={loaded} />
              <ReviewsOverview caregiverId={caregiverId} reputation={reputation} />
              <References profile={loaded} />
              <About profile={loaded} />
              <FreeDays days={freeDays} />
              <Section title="Usual week">
                <UsualWeek {...week} />
              </Section>
              <Rates caregiver={loaded} />
            </>
          )}
        </Loaded>
      </BelowFold>
    </Screen>
  );
}

/** A link to another caregiver reuses the screen, which must then start afresh. */
export function CaregiverProfileScreen(props: PropsOf<'CaregiverProfile'>): ReactElement {
  return <CaregiverProfile key={props.route.params.caregiverId} {...props} />;
}
