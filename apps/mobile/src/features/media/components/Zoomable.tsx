import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const TAP_ZOOM = 2.5;
const MOST_ZOOM = 5;

interface Props {
  width: number;
  height: number;
  /** Where it rests between gestures. */
  zoom: number;
  onZoom: (zoom: number) => void;
  children: ReactNode;
}

/** Keeps the enlarged content covering its frame. */
function withinFrame(shift: number, side: number, scale: number): number {
  'worklet';
  const slack = (side * (scale - 1)) / 2;
  return clamp(shift, -slack, slack);
}

/** Pinch or double-tap to enlarge, then drag to look around. */
export function Zoomable({ width, height, zoom, onZoom, children }: Props): ReactElement {
  const scale = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    scale.set(withTiming(zoom));
  }, [scale, zoom]);

  /** Scales around a point of the frame, which stays under the finger, and then moves. */
  const place = (next: number, around: { x: number; y: number }, by = { x: 0, y: 0 }): void => {
    'worklet';
    const along = (axis: 'x' | 'y', side: number): number => {
      const from = withinFrame(shift.get()[axis], side, scale.get());
      const point = around[axis] - side / 2;
      return withinFrame(point - ((point - from) * next) / scale.get() + by[axis], side, next);
    };
    shift.set({ x: along('x', width), y: along('y', height) });
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = clamp(scale.get() * scaleChange, 1, MOST_ZOOM);
      place(next, { x: focalX, y: focalY });
      scale.set(next);
    })
    .onEnd(() => scheduleOnRN(onZoom, scale.get()));
  const drag = Gesture.Pan()
    .enabled(zoom > 1)
    .averageTouches(true)
    .onChange(({ x, y, changeX, changeY }) =>
      place(scale.get(), { x, y }, { x: changeX, y: changeY })
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      if (zoom === 1) place(TAP_ZOOM, { x, y });
      scheduleOnRN(onZoom, zoom === 1 ? TAP_ZOOM : 1);
    });

  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinFrame(shift.get().x, width, scale.get()) },
      { translateY: withinFrame(shift.get().y, height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false}>
        <Animated.View style={[{ width, height }, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
