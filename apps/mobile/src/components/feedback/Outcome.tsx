import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { useHeading } from '../overlays/useHeading';
import { Tick } from './Tick';

interface Props {
  /** Without one, a tick pops in. */
  mark?: ReactElement;
  title: string;
  /** The sentence. */
  children: ReactNode;
}

/** Heads a screen that says how something went. */
export function Outcome({ mark = <Tick />, title, children }: Props): ReactElement {
  useHeading(title);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Column gap={8} style={styles.frame}>
      <Row justify="center">{mark}</Row>
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text colour="secondary" align="center">
        {children}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { paddingVertical: 8 } });
