import { SECOND_MS } from '@tendnest/shared';
import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, GUTTER, themed, useColours } from '@/theme';
import { Notice } from '../feedback/Notice';
import { useEntrance } from './useEntrance';
import { useOverlays, type ToastNote } from './store';

const READING_MS_PER_LETTER = 60;

export function ToastBar({ note }: { note: ToastNote }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColours()[note.tone];
  const top = useSafeAreaInsets().top + 8;
  const entrance = useEntrance();
  const drop = useAnimatedStyle(() => ({ transform: [{ translateY: (entrance.get() - 1) * 80 }] }));
  useEffect(() => {
    const stay = Math.max(3 * SECOND_MS, note.message.length * READING_MS_PER_LETTER);
    const timer = setTimeout(() => useOverlays.setState({ note: undefined }), stay);
    return () => clearTimeout(timer);
  }, [note]);
  return (
    <Animated.View style={[styles.stripe, { top, backgroundColor }, drop]}>
      <Notice tone={note.tone}>{note.message}</Notice>
    </Animated.View>
  );
}

const useStyles = themed((colours) => ({
  stripe: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    paddingLeft: 4,
    borderRadius: corners.control + 1,
    pointerEvents: 'none',
    boxShadow: `0 6px 20px 4px ${colours.shadow}`,
  },
}));
