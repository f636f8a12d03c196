import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { corners, GUTTER, themed } from '@/theme';
import { Button } from '../controls/Button';
import { Column } from '../layout/Layout';
import { Text } from '../display/Text';
import type { OpenQuestion } from './store';

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive,
  answer,
}: OpenQuestion): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      answer(false);
      return true;
    });
    return () => back.remove();
  }, [answer, title]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => answer(false)}
        style={styles.dialog}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? <Text colour="secondary">{message}</Text> : null}
          <Column gap={4} style={cancelLabel === null ? styles.loneAnswer : styles.answers}>
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
            {cancelLabel !== null && (
              <Button variant="quiet" label={cancelLabel} onPress={() => answer(false)} />
            )}
          </Column>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: corners.sheet,
    backgroundColor: colours.card,
  },
  content: { gap: 8, padding: 24, paddingBottom: 12 },
  loneAnswer: { marginVertical: 12 },
  answers: { marginTop: 12 },
}));
