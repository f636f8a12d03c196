import type { Tone } from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners, useColours } from '@/theme';
import { Button, type Action } from '../controls/Button';
import { Icon, type Glyph } from '../display/Icon';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';

interface Props {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  /** The sentence. */
  children?: ReactNode;
  action?: Action;
}

const TONE_ICONS: Partial<Record<Tone, Glyph>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  urgent: 'flash',
};

export function Notice({ tone = 'info', icon, title, children, action }: Props): ReactElement {
  const backgroundColor = useColours()[`${tone}Tint`];
  return (
    <Row gap={10} align="flex-start" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-circle'} colour={tone} />
      <Column gap={10} align="flex-start" grow>
        <Column
          gap={2}
          accessible
          role={tone === 'error' ? 'alert' : undefined}
          style={styles.words}
        >
          {title ? (
            <Text variant="label" colour={tone} style={styles.line}>
              {title}
            </Text>
          ) : null}
          {children ? <Text style={styles.line}>{children}</Text> : null}
        </Column>
        {action && <Button variant="secondary" compact {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: corners.control },
  words: { alignSelf: 'stretch' },
  line: { fontSize: 14, lineHeight: 20 },
});
