import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from '../display/Text';

interface Props {
  price: string;
  caption?: string;
  /** The buttons. They move under the price when the two do not fit side by side. */
  children: ReactNode;
}

export function PriceBar({ price, caption, children }: Props): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Row wrap columnGap={16}>
      <Column gap={0} accessible style={styles.price}>
        <Text variant="heading">{price}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
      <Row justify="flex-end" wrap={isCramped} gap={isCramped ? 8 : 12} style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { maxWidth: '100%' },
  actions: { flexGrow: 1, maxWidth: '100%' },
});
