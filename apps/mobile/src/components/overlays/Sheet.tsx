import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { corners, GUTTER, themed } from '@/theme';
import { IconButton } from '../controls/IconButton';
import { useDeliberatePress } from '../controls/useDeliberatePress';
import { Row } from '../layout/Layout';
import { Pinned } from '../layout/Pinned';
import { Scroller } from '../layout/Scroller';
import { Text } from '../display/Text';
import { ToastArea } from './ToastArea';
import { useEntrance } from './useEntrance';
import { useHeading } from './useHeading';
import { ModalLayer } from './Layer';

const DRAG_TO_CLOSE = 80;

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Names what a sheet of several steps shows now. Each step starts at its top. */
  step?: string;
  /** The form inside, so that closing asks before it discards changes. */
  form?: { discard: () => Promise<boolean> };
}

export function Sheet(props: Props): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children, footer, step, form }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useHeading(title);
  const entrance = useEntrance(260);
  const dragged = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * height + dragged.get() }],
  }));

  const close = async (): Promise<void> => {
    if (!form || (await form.discard())) onClose();
  };
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onChange(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_TO_CLOSE) scheduleOnRN(close);
      dragged.set(withTiming(0));
    });

  const pressBackdrop = useDeliberatePress(close);

  return (
    <ModalLayer label={title} onClose={close}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fade]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={pressBackdrop}
          style={[styles.fill, { minHeight: insets.top + 16 }]}
        />
        <Animated.View
          onAccessibilityEscape={close}
          style={[styles.sheet, { paddingBottom: insets.bottom }, rise]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row style={styles.heading}>
                <Pinned>
                  <Text variant="subheading" role="heading" grow style={styles.title}>
                    {title}
                  </Text>
                </Pinned>
                <IconButton icon="close" label="Close" colour="secondary" onPress={close} />
              </Row>
            </View>
          </GestureDetector>
          <ToastArea style={styles.body} makesRoom>
            <Scroller key={step} style={styles.scroller} contentContainerStyle={styles.content}>
              {children}
            </Scroller>
          </ToastArea>
          {footer ? (
            <View style={styles.footer}>
              <Pinned>{footer}</Pinned>
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = themed((colours) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colours.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colours.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colours.outline,
  },
  heading: { paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 4 },
  title: { paddingVertical: 6 },
  body: { flexShrink: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: 16, paddingTop: 4, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colours.outline,
  },
}));
