import type { ReactElement } from 'react';
import { Column, Row, Text } from '@/components';
import { LinkButton } from './LinkButton';

export function SmallPrint(): ReactElement {
  return (
    <Column gap={0}>
      <Text variant="caption" align="center">
        By creating an account, you confirm that you are 18 or over, and accept our
      </Text>
      <Row justify="center" wrap>
        <LinkButton to="terms" />
        <LinkButton to="privacy" />
      </Row>
    </Column>
  );
}
