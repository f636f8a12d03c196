import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../controls/Button';
import { Column, Row } from './Layout';
import { Text } from '../display/Text';

interface Props {
  title: string;
  hint?: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: Props): ReactElement {
  return (
    <Column style={styles.section}>
      <Column gap={2}>
        <Row wrap justify="space-between">
          <Text variant="subheading" role="heading" style={styles.title}>
            {title}
          </Text>
          {action && (
            <View style={styles.action}>
              <Button variant="quiet" compact {...action} />
            </View>
          )}
        </Row>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4 },
  title: { flexShrink: 1 },
  // The button keeps its full target without making the title's line taller.
  action: { marginVertical: -10, marginHorizontal: -4, maxWidth: '100%' },
});
