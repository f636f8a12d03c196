import {
  createContext,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TextScaleLimitContext } from '../layout/Pinned';
import { Dialog } from './Dialog';
import { useOverlays } from './store';

const WINDOW_FOCUS_MS = 150;

/** Android shows a modal's window before giving it the focus, and opens no keyboard until then. */
export const KeyboardReadyContext = createContext(true);

/** False under a sheet or another modal. */
export const TopLayerContext = createContext(true);

/** Content with room above it for the dialog, which a native modal would hide. */
export function Layer({ children }: { children: ReactNode }): ReactElement {
  const id = useId();
  const question = useOverlays((overlays) => overlays.question);
  const isTop = useOverlays(({ layers }) => layers.at(-1) === id);
  useEffect(() => {
    useOverlays.setState((now) => ({ layers: [...now.layers, id] }));
    return () =>
      useOverlays.setState((now) => ({ layers: now.layers.filter((other) => other !== id) }));
  }, [id]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <View style={styles.fill} collapsable={false} aria-hidden={isTop && question !== undefined}>
        <TopLayerContext value={isTop}>{children}</TopLayerContext>
      </View>
      {isTop && question && <Dialog {...question} />}
    </GestureHandlerRootView>
  );
}

interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app while it is mounted. Android's back button closes it. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  const question = useOverlays((overlays) => overlays.question);
  const [isKeyboardReady, setKeyboardReady] = useState(Platform.OS !== 'android');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setTimeout(() => setKeyboardReady(true), WINDOW_FOCUS_MS)}
      onRequestClose={() => (question ? question.answer(false) : onClose())}
    >
      <KeyboardReadyContext value={isKeyboardReady}>
        {/* What a pinned bar opens is not itself pinned. */}
        <TextScaleLimitContext value={undefined}>
          <Layer>{children}</Layer>
        </TextScaleLimitContext>
      </KeyboardReadyContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
