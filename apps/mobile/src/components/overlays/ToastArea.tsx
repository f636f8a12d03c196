import { SECOND_MS } from '@tendnest/shared';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useIsOnScreen } from '@/services';
import { corners, GUTTER, themed, useColours } from '@/theme';
import { Notice } from '../feedback/Notice';
import { Pinned } from '../layout/Pinned';
import { TopLayerContext } from './Layer';
import { useOverlays, type ToastNote } from './store';
import { useEntrance } from './useEntrance';
import { useIsHeading } from './useHeading';

const MARGIN = 12;
const READING_MS_PER_LETTER = 60;

// Timed here, since a toast outlasts the screen that raised it.
let leaving: ReturnType<typeof setTimeout> | undefined;
useOverlays.subscribe(({ note }, before) => {
  if (note === before.note) return;
  clearTimeout(leaving);
  if (!note) return;
  const stay = Math.max(3 * SECOND_MS, note.message.length * READING_MS_PER_LETTER);
  leaving = setTimeout(() => useOverlays.setState({ note: undefined }), stay);
});

interface ToastProps {
  note: ToastNote;
  bottom: number;
  onHeight: (height: number) => void;
}

function Toast({ note, bottom, onHeight }: ToastProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColours()[note.tone];
  const entrance = useEntrance();
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * MARGIN }],
  }));
  return (
    <Animated.View
      style={[styles.stripe, { bottom, backgroundColor }, rise]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <Pinned>
        <Notice tone={note.tone}>{note.message}</Notice>
      </Pinned>
    </Animated.View>
  );
}

interface Props {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  /** How much of its foot must stay clear, as for the home bar. */
  clearance?: number;
  /** Grows to hold the toast, where content too short to scroll would be stuck under it. */
  makesRoom?: boolean;
}

/**
 * What lies between a heading and whatever is pinned below. The toast floats at its foot, and so
 * can cover neither.
 */
export function ToastArea({ children, style, clearance = 0, makesRoom }: Props): ReactElement {
  const isInFront = useIsOnScreen(use(TopLayerContext));
  const note = useOverlays((overlays) => (isInFront ? overlays.note : undefined));
  const shown = useIsHeading(note?.message) ? undefined : note;
  const [height, setHeight] = useState(0);
  const bottom = clearance + MARGIN;
  return (
    <View style={[style, shown && makesRoom && { paddingBottom: height }]}>
      {children}
      {shown && <Toast note={shown} bottom={bottom} onHeight={setHeight} />}
    </View>
  );
}

const useStyles = themed((colours) => ({
  stripe: {
    position: 'absolute',
    left: GUTTER - 8,
    right: GUTTER - 8,
    padding: 1,
    paddingLeft: 4,
    borderRadius: corners.control + 1,
    pointerEvents: 'none',
    boxShadow: `0 6px 20px 4px ${colours.shadow}`,
  },
}));
