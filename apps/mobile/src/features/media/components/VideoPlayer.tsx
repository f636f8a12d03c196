import { useFocusEffect } from '@react-navigation/native';
import { videoLengthText, type IntroVideo } from '@tendnest/shared';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { Button, Icon, Picture, Pinned, Tappable, Text } from '@/components';
import { onServer, useHasConnection } from '@/services';
import { corners, themed, useColours } from '@/theme';

/** An upright video is shown with bars beside it, so that it never fills the whole screen. */
const TALLEST_SHAPE = 4 / 5;

type Ending = 'resting' | 'failed';

export interface Playable {
  play: () => void;
  stop: () => void;
}

interface Props {
  ref?: Ref<Playable>;
  video: IntroVideo;
  /** Stands in until the server has made a poster. */
  coverUrl?: string;
  /** Takes the shape of its parent, and not of the video. */
  fills?: boolean;
}

/** Loads nothing but its poster until it is pressed, and stops when its screen is covered. */
export function VideoPlayer({ ref, video, coverUrl, fills }: Props): ReactElement {
  const styles = useStyles();
  const { onHero } = useColours();
  const isOnline = useHasConnection();
  const [phase, setPhase] = useState<Ending | 'loading' | 'playing'>('resting');
  const playback = useRef<Pick<Playable, 'stop'>>(null);
  const stop = useCallback(
    () => (playback.current ? playback.current.stop() : setPhase('resting')),
    []
  );
  useFocusEffect(useCallback(() => stop, [stop]));

  function play(): void {
    if (phase !== 'playing') setPhase(isOnline ? 'loading' : 'failed');
  }
  useImperativeHandle(ref, () => ({ play, stop }));

  const poster = video.posterUrl ?? coverUrl;
  const length = videoLengthText(video.durationSeconds);
  const shape = { aspectRatio: Math.max(TALLEST_SHAPE, video.width / video.height) };
  const frame = [styles.frame, fills ? styles.filling : phase !== 'failed' && shape];

  if (phase === 'failed') {
    return (
      <View style={[frame, styles.failed]}>
        <Pinned>
          <Text variant="subheading" colour="onHero" align="center">
            This video didn't play
          </Text>
          <Text variant="small" colour="onHero" align="center">
            {isOnline ? 'It may be a weak connection.' : 'Connect to watch it.'}
          </Text>
          <Button compact label="Try again" onPress={play} />
        </Pinned>
      </View>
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
        ref={playback}
        url={video.url}
        onReady={() => setPhase('playing')}
        onOver={setPhase}
      />
      {phase === 'loading' && (
        <ActivityIndicator size="large" color={onHero} aria-label="Loading the video" />
      )}
    </View>
  );
}

interface PlaybackProps {
  ref: Ref<Pick<Playable, 'stop'>>;
  url: string;
  onReady: () => void;
  onOver: (ending: Ending) => void;
}

function Playback({ ref, url, onReady, onOver }: PlaybackProps): ReactElement {
  // The address changes when the server's smaller copy is ready, which must not restart the video.
  const [source] = useState({ uri: onServer(url) });
  const player = useRef<VideoRef>(null);
  const fullScreen = useRef<{ ending?: Ending }>(null);

  // Android leaves its full-screen window up when the player goes, so that is closed first.
  function finish(ending: Ending): void {
    if (!fullScreen.current) return onOver(ending);
    fullScreen.current = { ending };
    player.current?.setFullScreen(false);
  }
  useImperativeHandle(ref, () => ({ stop: () => finish('resting') }));

  return (
    <Video
      ref={player}
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={onReady}
      style={useStyles().video}
      onEnd={() => finish('resting')}
      onError={() => finish('failed')}
      onFullscreenPlayerWillPresent={() => (fullScreen.current = {})}
      onFullscreenPlayerDidDismiss={() => {
        const ending = fullScreen.current?.ending;
        fullScreen.current = null;
        if (ending) onOver(ending);
      }}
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
  filling: { flex: 1, borderRadius: 0 },
  failed: { gap: 8, padding: 16 },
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
