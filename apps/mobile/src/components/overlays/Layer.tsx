import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Dialog } from './Dialog';
import { useOverlays } from './store';
import { ToastBar } from './ToastBar';

/** Content with room above it for the dialog and the toast, which a native modal would hide. */
export function Layer({ children }: { children: ReactNode }): ReactElement {
  const id = useId();
  const { layers, question, note } = useOverlays();
  const isTop = layers.at(-1) === id;
  useEffect(() => {
    useOverlays.setState((now) => ({ layers: [...now.layers, id] }));
    return () =>
      useOverlays.setState((now) => ({ layers: now.layers.filter((other) => other !== id) }));
  }, [id]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <View style={styles.fill} collapsable={false} aria-hidden={isTop && question !== undefined}>
        {children}
      </View>
      {isTop && question && <Dialog {...question} />}
      {isTop && note && <ToastBar note={note} />}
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => (question ? question.answer(false) : onClose())}
    >
      <Layer>{children}</Layer>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
