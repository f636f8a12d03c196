import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const HEADROOM = 12;
/** Leaves room for a field's hint and its count of characters. */
const FOOTROOM = 32;

/** Scrolls a part of the nearest `Scroller` into sight. */
export const RevealContext = createContext<((part: View) => void) | undefined>(undefined);

/** Names the field that the nearest `Scroller` keeps above the keyboard, or none. */
export const FollowContext = createContext<((field: View | null) => void) | undefined>(undefined);

/** The scrolling body of a screen or a sheet. */
export function Scroller({
  ref,
  contentContainerStyle,
  children,
  onScroll,
  ...rest
}: Omit<ScrollViewProps, 'onLayout'> & { ref?: Ref<ScrollView> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const followed = useRef<View>(null);
  const inSight = useRef({ top: 0, height: 0 });
  const animated = !useReducedMotion();
  useImperativeHandle(ref, () => scroller.current as ScrollView);
  const reveal = useCallback(
    (part: View) => {
      followed.current = null;
      if (!content.current) return;
      part.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated })
      );
    },
    [animated]
  );
  const follow = useCallback(
    (field: View | null) => {
      followed.current = field;
      if (!content.current) return;
      field?.measureLayout(content.current, (_left, top, _width, height) => {
        const y = top + height + FOOTROOM - inSight.current.height;
        const isCovered = inSight.current.height > 0 && y > inSight.current.top;
        if (isCovered) scroller.current?.scrollTo({ y, animated });
      });
    },
    [animated]
  );
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      scrollEventThrottle={16}
      onScroll={(event) => {
        inSight.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => {
        inSight.current.height = nativeEvent.layout.height;
        follow(followed.current);
      }}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={reveal}>
          <FollowContext value={follow}>{children}</FollowContext>
        </RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
