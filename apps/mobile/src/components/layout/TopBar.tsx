import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/theme';
import { Button, type Action } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { useHeading } from '../overlays/useHeading';
import { Column, Row } from './Layout';
import { Text } from '../display/Text';

export interface TopBarContent {
  title?: string;
  subtitle?: string;
  /** Before the title, such as an avatar. The title then keeps to one line. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** A word at the end of the bar, such as "Done". */
  action?: Action;
  /** Replaces going back a screen, as between the steps of a form. */
  onBack?: () => void;
}

export function TopBar({
  title,
  subtitle,
  leading,
  actions,
  action,
  onBack,
  isTab,
}: TopBarContent & { isTab: boolean }): ReactElement | null {
  useHeading(title);
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  const goBack = onBack ?? (isTab || isFirst ? undefined : navigation.goBack);
  if (!goBack && !title && !actions && !action) return null;
  return (
    <Row gap={4} style={[styles.bar, goBack && styles.withBack]}>
      {goBack && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
      <Row gap={10} grow>
        {leading}
        <Column gap={0} grow>
          {title ? (
            <Text
              variant={goBack ? 'subheading' : 'title'}
              role="heading"
              numberOfLines={leading ? 1 : 2}
              {...(!goBack && { maxFontSizeMultiplier: 1.25 })}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="small" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      {actions}
      {action && (
        <View style={styles.onGutter}>
          <Button variant="quiet" compact {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingVertical: 6, paddingLeft: GUTTER, paddingRight: 12 },
  onGutter: { maxWidth: '45%', marginRight: 4 },
  withBack: { paddingLeft: 8 },
});
