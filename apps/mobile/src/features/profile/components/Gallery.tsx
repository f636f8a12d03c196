import type { CaregiverSummaryReply, Photo } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Picture, Row, Tappable, Text } from '@/components';
import { PhotoPager, PhotoViewer } from '@/features/media';
import { corners, GUTTER, themed } from '@/theme';

const SHAPE = 7 / 6;
const MOST_OF_SCREEN = 0.4;
/** In an upright portrait the face is above the middle. */
const FACE = { top: '30%', left: '50%' } as const;

interface Props {
  caregiver: CaregiverSummaryReply;
  /** Until they have loaded, the card's small cover stands in. */
  photos: Photo[] | undefined;
  onWatch?: () => void;
  onReport?: (photoId: string) => void;
}

export function Gallery({ caregiver, photos = [], onWatch, onReport }: Props): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);
  const width = window.width - 2 * GUTTER;
  const height = Math.round(Math.min(width / SHAPE, window.height * MOST_OF_SCREEN));
  const pages = photos.length > 0 ? photos : [undefined];

  function report(page: number): void {
    setEnlarged(false);
    if (photos[page]) onReport?.(photos[page].id);
  }

  return (
    <View style={styles.frame}>
      <PhotoPager {...{ width, height, index }} onIndexChange={setIndex}>
        {pages.map((photo, page) => {
          const smallUrl = photo?.cardUrl ?? caregiver.photoUrl;
          return (
            <Pressable
              key={page}
              role="button"
              aria-label={`Enlarge photo ${page + 1} of ${pages.length}`}
              onPress={() => setEnlarged(true)}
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
              {photo && page <= index + 1 && (
                <Picture url={photo.url} contentPosition={FACE} style={styles.sharp} />
              )}
            </Pressable>
          );
        })}
      </PhotoPager>
      <Row justify="space-between" style={styles.foot}>
        {onWatch ? (
          <Tappable onPress={onWatch} aria-label="Watch intro" style={styles.watchTarget}>
            <Row gap={6} style={styles.watch}>
              <Icon name="play" size={14} colour="heroFrom" />
              <Text variant="label" colour="heroFrom">
                Watch intro
              </Text>
            </Row>
          </Tappable>
        ) : (
          <View />
        )}
        {photos.length > 1 && (
          <Row gap={5} style={styles.dots} aria-hidden>
            {photos.map(({ id }, page) => (
              <View key={id} style={[styles.dot, page === index && styles.currentDot]} />
            ))}
          </Row>
        )}
      </Row>
      {isEnlarged && photos.length > 0 && (
        <PhotoViewer
          photos={photos}
          startAt={index}
          onReport={onReport && report}
          onClose={() => setEnlarged(false)}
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
  foot: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 8,
    minHeight: 32,
    pointerEvents: 'box-none',
  },
  watchTarget: { flexShrink: 1, justifyContent: 'center' },
  watch: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: corners.round,
    backgroundColor: colours.onHero,
    boxShadow: `0 1px 6px ${colours.shadow}`,
  },
  dots: {
    padding: 8,
    borderRadius: corners.round,
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.6, backgroundColor: colours.onHero },
  currentDot: { width: 16, opacity: 1 },
}));
