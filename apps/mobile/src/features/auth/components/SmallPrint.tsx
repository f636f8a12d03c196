import type { ReactElement } from 'react';
import { Column, Row, Text } from '@/components';
import { useDeployment } from '@/services';
import { LinkButton } from './LinkButton';

export function SmallPrint(): ReactElement | null {
  const { terms, privacy } = useDeployment().data?.links ?? {};
  if (!terms && !privacy) return null;
  return (
    <Column gap={0}>
      <Text variant="caption" align="center">
        By creating an account, you accept our
      </Text>
      <Row justify="center" wrap>
        <LinkButton to="terms" />
        <LinkButton to="privacy" />
      </Row>
    </Column>
  );
}
