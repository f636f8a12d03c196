import { useFocusEffect } from '@react-navigation/native';
import { videoLengthText, type IntroVideo } from '@tendnest/shared';
import { useCallback, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import { Card, Empty, Icon, Picture, Tappable, Text } from '@/components';
import { onServer, useHasConnection } from '@/services';
import { corners, themed, useColours } from '@/theme';

/** An upright video is shown with bars beside it, so that it never fills the whole screen. */
const TALLEST_SHAPE = 4 / 5;

export interface Playable {
  play: () => void;
}

interface Props {
  ref?: Ref<Playable>;
  video: IntroVideo;
  /** Stands in until the server has made a poster. */
  coverUrl?: string;
}

/** Loads nothing but its poster until it is pressed, and stops when its screen is covered. */
export function VideoPlayer({ ref, video, coverUrl }: Props): ReactElement {
  const styles = useStyles();
  const { onHero } = useColours();
  const isOnline = useHasConnection();
  const [phase, setPhase] = useState<'resting' | 'loading' | 'playing' | 'failed'>('resting');
  useFocusEffect(useCallback(() => () => setPhase('resting'), []));

  function play(): void {
    if (phase !== 'playing') setPhase(isOnline ? 'loading' : 'failed');
  }
  useImperativeHandle(ref, () => ({ play }));

  const poster = video.posterUrl ?? coverUrl;
  const length = videoLengthText(video.durationSeconds);
  const frame = [
    styles.frame,
    { aspectRatio: Math.max(TALLEST_SHAPE, video.width / video.height) },
  ];

  if (phase === 'failed') {
    return (
      <Card>
        <Empty
          icon="videocam-off-outline"
          tone="warning"
          title="This video didn't play"
          message={
            isOnline ? 'It may be a weak connection.' : "You're offline. Connect to watch it."
          }
          action={{ label: 'Try again', onPress: play }}
        />
      </Card>
    );
  }
  if (phase === 'resting') {
    return (
      <Tappable aria-label={`Play video, ${length}`} onPress={play} style={frame}>
        {poster && <Picture url={poster} style={StyleSheet.absoluteFill} />}
        <View style={styles.play}>
          <Icon name="play" size={28} colour="heroTo" />
        </View>
        <Text variant="label" colour="onHero" style={styles.length}>
          {length}
        </Text>
      </Tappable>
    );
  }
  return (
    <View style={frame}>
      <Playback
        url={video.url}
        onReady={() => setPhase('playing')}
        onError={() => setPhase('failed')}
        onEnd={() => setPhase('resting')}
      />
      {phase === 'loading' && (
        <ActivityIndicator size="large" color={onHero} aria-label="Loading the video" />
      )}
    </View>
  );
}

interface PlaybackProps {
  url: string;
  onReady: () => void;
  onError: () => void;
  onEnd: () => void;
}

function Playback({ url, onReady, ...events }: PlaybackProps): ReactElement {
  // The address changes when the server's smaller copy is ready, which must not restart the video.
  const [source] = useState({ uri: onServer(url) });
  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={onReady}
      style={useStyles().video}
      {...events}
    />
  );
}

const useStyles = themed((colours) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.card,
    backgroundColor: colours.stage,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  play: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 4,
    borderRadius: corners.round,
    backgroundColor: colours.onHero,
    boxShadow: `0 2px 12px ${colours.scrim}`,
  },
  length: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
    overflow: 'hidden',
    borderRadius: corners.control,
    backgroundColor: colours.stage,
  },
}));
