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

/** Scrolls a part of the nearest `Scroller` into sight. */
export const RevealContext = createContext<((part: View) => void) | undefined>(undefined);

/** The scrolling body of a screen or a sheet. */
export function Scroller({
  ref,
  contentContainerStyle,
  children,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const animated = !useReducedMotion();
  useImperativeHandle(ref, () => scroller.current as ScrollView);
  const reveal = useCallback(
    (part: View) => {
      if (!content.current) return;
      part.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated })
      );
    },
    [animated]
  );
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
