import type { CaregiverSummaryReply, IntroVideo, Photo } from '@tendnest/shared';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BelowFold, Icon, Picture, Row, Tappable, Text } from '@/components';
import { PhotoPager, PhotoViewer, VideoPlayer, type Playable } from '@/features/media';
import { corners, GUTTER, themed } from '@/theme';

const SHAPE = 7 / 6;
const MOST_OF_SCREEN = 0.4;
/** In an upright portrait the face is above the middle. */
const FACE = { top: '30%', left: '50%' } as const;
/** The video follows the cover. */
const VIDEO_PAGE = 1;

interface Props {
  caregiver: CaregiverSummaryReply;
  /** Until they have loaded, the card's small cover stands in. */
  photos: Photo[] | undefined;
  video: IntroVideo | null | undefined;
  onReport?: (photoId: string) => void;
}

export function Gallery({ caregiver, photos = [], video, onReport }: Props): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState<number>();
  const player = useRef<Playable>(null);
  const width = window.width - 2 * GUTTER;
  const height = Math.round(Math.min(width / SHAPE, window.height * MOST_OF_SCREEN));
  const shown = photos.length > 0 ? photos : [undefined];

  function report(place: number): void {
    setEnlarged(undefined);
    if (photos[place]) onReport?.(photos[place].id);
  }

  function swipeTo(page: number): void {
    setIndex(page);
    player.current?.stop();
  }

  function watch(): void {
    setIndex(VIDEO_PAGE);
    player.current?.play();
  }

  const [cover, ...others] = shown.map((photo, place) => {
    const smallUrl = photo?.cardUrl ?? caregiver.photoUrl;
    return (
      <Pressable
        key={place}
        role="button"
        aria-label={`Enlarge photo ${place + 1} of ${shown.length}`}
        onPress={() => setEnlarged(place)}
        style={({ pressed }) => [styles.page, pressed && styles.pressed]}
      >
        {smallUrl && (
          <Picture
            url={smallUrl}
            thumbhash={photo?.placeholder ?? caregiver.photoPlaceholder}
            contentPosition={FACE}
            style={StyleSheet.absoluteFill}
          />
        )}
        {photo && place <= index + 1 && (
          <Picture url={photo.url} contentPosition={FACE} style={styles.sharp} />
        )}
      </Pressable>
    );
  });
  const film = video
    ? [<VideoPlayer key={video.id} ref={player} video={video} coverUrl={photos[0]?.url} fills />]
    : [];
  const pages = [
    cover,
    ...[...film, ...others].map((page) => <BelowFold key={page.key}>{page}</BelowFold>),
  ];
  // The player has controls of its own along its foot.
  const isOnVideo = Boolean(video) && index === VIDEO_PAGE;

  return (
    <View style={styles.frame}>
      <PhotoPager {...{ width, height, index }} onIndexChange={swipeTo}>
        {pages}
      </PhotoPager>
      {video && !isOnVideo && (
        <Tappable onPress={watch} aria-label="Watch intro" style={styles.watchTarget}>
          <Row gap={6} style={styles.watch}>
            <Icon name="play" size={14} colour="heroFrom" />
            <Text variant="label" colour="heroFrom" maxFontSizeMultiplier={1.4}>
              Watch intro
            </Text>
          </Row>
        </Tappable>
      )}
      {pages.length > 1 && (
        <Row gap={5} style={styles.dots} aria-hidden>
          {pages.map((_, page) => (
            <View key={page} style={[styles.dot, page === index && styles.currentDot]} />
          ))}
        </Row>
      )}
      {enlarged !== undefined && photos.length > 0 && (
        <PhotoViewer
          photos={photos}
          startAt={enlarged}
          onReport={onReport && report}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = themed((colours) => ({
  frame: { overflow: 'hidden', borderRadius: corners.hero, backgroundColor: colours.neutralTint },
  page: { flex: 1 },
  pressed: { opacity: 0.9 },
  sharp: { flex: 1, backgroundColor: 'transparent' },
  watchTarget: { position: 'absolute', left: 12, bottom: 8, justifyContent: 'center' },
  watch: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: corners.round,
    backgroundColor: colours.onHero,
    boxShadow: `0 1px 6px ${colours.shadow}`,
  },
  dots: {
    position: 'absolute',
    top: 12,
    right: 12,
    padding: 8,
    borderRadius: corners.round,
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.6, backgroundColor: colours.onHero },
  currentDot: { width: 16, opacity: 1 },
}));
