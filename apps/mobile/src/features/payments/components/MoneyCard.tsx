import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Ornament, Row, Text } from '@/components';
import { useIsNarrow } from '@/theme';

interface Props {
  tile: ReactElement;
  title: string;
  subtitle: string;
  amount: string;
  pill: ReactElement;
  children?: ReactNode;
  onPress?: () => unknown;
}

/** One payment, earning or payout in a list. The amount moves below when the words need the room. */
export function MoneyCard({
  tile,
  title,
  subtitle,
  amount,
  pill,
  children,
  onPress,
}: Props): ReactElement {
  const isNarrow = useIsNarrow();
  const figure = (
    <>
      <Text variant="strong" style={styles.amount}>
        {amount}
      </Text>
      {pill}
    </>
  );
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <Ornament>{tile}</Ornament>
        <Column gap={2} grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small">{subtitle}</Text>
        </Column>
        {!isNarrow && (
          <Column gap={2} align="flex-end">
            {figure}
          </Column>
        )}
      </Row>
      {isNarrow && (
        <Row justify="space-between" wrap>
          {figure}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });
