import { firstNameOf } from '@tendnest/shared';
import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button, Loaded, Notice, PriceBar, Screen, Section, Skeleton } from '@/components';
import { UsualWeek } from '@/features/availability';
import { cachedCard, FavouriteButton, filterQuery, searchedFor } from '@/features/browse';
import { VideoPlayer, type Playable } from '@/features/media';
import { SafetyMenu } from '@/features/moderation';
import { ReviewsOverview } from '@/features/reviews';
import type { PropsOf } from '@/navigation';
import { isWithheld, useMe, useMoney } from '@/services';
import { useCaregiverProfile } from '@/services/api/endpoints/caregivers';
import { useMatch } from '@/services/api/endpoints/matching';
import { About } from '../components/About';
import { Badges } from '../components/Badges';
import { CheckSheet, type CheckTopic } from '../components/CheckSheet';
import { Credentials } from '../components/Credentials';
import { Gallery } from '../components/Gallery';
import { Introduction } from '../components/Introduction';
import { InviteBar } from '../components/InviteBar';
import { PendingJob } from '../components/PendingJob';

function CaregiverProfile({ route, navigation }: PropsOf<'CaregiverProfile'>): ReactElement {
  const { caregiverId, fromSearch } = route.params;
  const isOwn = useMe().id === caregiverId;
  const { rate } = useMoney();
  const animated = !useReducedMotion();
  const query = useCaregiverProfile({ params: { id: caregiverId } });
  const [card] = useState(() => cachedCard(caregiverId));
  const match = useMatch(
    { params: { id: caregiverId }, query: fromSearch ? filterQuery(searchedFor()) : {} },
    { enabled: !isOwn }
  );
  const [topic, setTopic] = useState<CheckTopic>();
  const scroller = useRef<ScrollView>(null);
  const player = useRef<Playable>(null);
  const videoTop = useRef(0);

  const profile = query.data;
  // The card that was tapped holds the whole header, so that shows before the profile arrives.
  const caregiver = isWithheld(query.error) ? undefined : (profile ?? card);
  // Its reasons may be old, or another search's.
  const suits = match.isSuccess ? match.data : card && { ...card, reasons: [] };
  const video = profile?.video;
  const name = caregiver ? firstNameOf(caregiver) : 'Profile';

  function watch(): void {
    scroller.current?.scrollTo({ y: videoTop.current, animated });
    player.current?.play();
  }

  const reportPhoto = (subjectId: string): void =>
    navigation.navigate('Report', { kind: 'photo', subjectId });

  const footer = isOwn
    ? caregiver && (
        <PriceBar price={rate(caregiver.hourlyRate)}>
          <Button grow variant="secondary" label="Back to editing" onPress={navigation.goBack} />
        </PriceBar>
      )
    : caregiver && <InviteBar caregiver={caregiver} isPaused={profile?.paused ?? false} />;

  return (
    <Screen
      title={isOwn ? 'As families see it' : name}
      scrollRef={scroller}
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
            onWatch={video ? watch : undefined}
            onReport={isOwn ? undefined : reportPhoto}
          />
          <Introduction caregiver={caregiver} match={suits} />
          {!isOwn && <PendingJob caregiver={caregiver} />}
          <Badges caregiver={caregiver} onOpen={setTopic} />
        </>
      )}
      <Loaded query={query} placeholder={<Skeleton cards={caregiver ? 2 : 4} />}>
        {(loaded) => (
          <>
            {video && (
              <View onLayout={({ nativeEvent }) => (videoTop.current = nativeEvent.layout.y)}>
                <Section title={`Meet ${firstNameOf(loaded)}`}>
                  <VideoPlayer
                    key={video.id}
                    ref={player}
                    video={video}
                    coverUrl={loaded.photos[0]?.url}
                  />
                </Section>
              </View>
            )}
            <About profile={loaded} />
            <Credentials profile={loaded} onOpen={setTopic} />
            <Section title="Usual week">
              <UsualWeek caregiverId={caregiverId} />
            </Section>
            <ReviewsOverview caregiverId={caregiverId} />
            {topic && (
              <CheckSheet topic={topic} profile={loaded} onClose={() => setTopic(undefined)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** A link to another caregiver reuses the screen, which must then start afresh. */
export function CaregiverProfileScreen(props: PropsOf<'CaregiverProfile'>): ReactElement {
  return <CaregiverProfile key={props.route.params.caregiverId} {...props} />;
}
