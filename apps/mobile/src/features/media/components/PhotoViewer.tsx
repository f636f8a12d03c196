import { useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, ModalLayer, Picture, Row, Text, ToastArea } from '@/components';
import { corners, themed, TOUCH_TARGET } from '@/theme';
import { PhotoPager } from './PhotoPager';
import { TAP_ZOOM, Zoomable } from './Zoomable';

interface Props {
  photos: readonly { url: string; placeholder?: string | null }[];
  startAt?: number;
  /** For pictures that the server shows only to those entitled. */
  isPrivate?: boolean;
  /** Adds a button that reports the photo showing. */
  onReport?: (index: number) => void;
  onClose: () => void;
}

const OVER_PHOTO = { colour: 'onHero', fill: 'scrim' } as const;

/** Fills the screen while it is mounted. Every gesture has a button that does the same. */
export function PhotoViewer({
  photos,
  startAt = 0,
  isPrivate,
  onReport,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const [{ index, zoom }, setView] = useState({ index: startAt, zoom: 1 });
  const turnerBottom = insets.bottom + 16;
  const turnTo = (page: number): void => setView({ index: page, zoom: 1 });
  const zoomTo = (level: number): void => setView({ index, zoom: level });
  return (
    <ModalLayer label="Photos" onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={styles.stage} onAccessibilityEscape={onClose}>
        <ToastArea style={styles.stage} clearance={turnerBottom + TOUCH_TARGET}>
          <PhotoPager {...{ width, height, index }} onIndexChange={turnTo} locked={zoom > 1}>
            {photos.map(({ url, placeholder }, page) => (
              <Zoomable
                key={url}
                {...{ width, height }}
                zoom={page === index ? zoom : 1}
                onZoom={zoomTo}
              >
                <Picture
                  url={url}
                  thumbhash={placeholder}
                  isPrivate={isPrivate}
                  label={`Photo ${page + 1} of ${photos.length}`}
                  contentFit="contain"
                  // Zooming needs every pixel, which is too much memory for all the pages.
                  allowDownscaling={page !== index}
                  style={styles.stage}
                />
              </Zoomable>
            ))}
          </PhotoPager>
        </ToastArea>
        <Row justify="space-between" style={[styles.bar, { top: insets.top + 8 }]}>
          <IconButton {...OVER_PHOTO} icon="close" label="Close" onPress={onClose} />
          <Row>
            {onReport && (
              <IconButton
                {...OVER_PHOTO}
                icon="flag-outline"
                label="Report this photo"
                onPress={() => onReport(index)}
              />
            )}
            <IconButton
              {...OVER_PHOTO}
              icon={zoom > 1 ? 'contract-outline' : 'expand-outline'}
              label={zoom > 1 ? 'Zoom out' : 'Zoom in'}
              onPress={() => zoomTo(zoom > 1 ? 1 : TAP_ZOOM)}
            />
          </Row>
        </Row>
        {photos.length > 1 && (
          <Row style={[styles.turner, { bottom: turnerBottom }]}>
            <IconButton
              colour="onHero"
              icon="chevron-back"
              label="Previous photo"
              onPress={() => turnTo((index + photos.length - 1) % photos.length)}
            />
            <Text variant="label" colour="onHero" aria-live="polite">
              {index + 1} of {photos.length}
            </Text>
            <IconButton
              colour="onHero"
              icon="chevron-forward"
              label="Next photo"
              onPress={() => turnTo((index + 1) % photos.length)}
            />
          </Row>
        )}
      </View>
    </ModalLayer>
  );
}

const useStyles = themed((colours) => ({
  stage: { flex: 1, backgroundColor: colours.stage },
  bar: { position: 'absolute', left: 12, right: 12, pointerEvents: 'box-none' },
  turner: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: corners.round,
    backgroundColor: colours.scrim,
  },
}));
