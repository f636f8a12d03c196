import type { Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '@/theme';
import { Button, type Action } from '../controls/Button';
import { IconTile, type Glyph } from '../display/Icon';
import { Column } from '../layout/Layout';
import { Text } from '../display/Text';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

/** Says why there is nothing to show, and what to do next. */
export function Empty({ icon, tone, title, message, action }: Props): ReactElement {
  return (
    <Column gap={16} align="center" justify="center" style={styles.frame}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap={4} style={styles.words}>
        <Text variant="subheading" align="center" role="heading">
          {title}
        </Text>
        <Text colour="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingVertical: 24, paddingHorizontal: GUTTER },
  words: { width: '100%', maxWidth: 320 },
});
