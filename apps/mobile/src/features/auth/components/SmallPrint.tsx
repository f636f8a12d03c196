import type { ReactElement } from 'react';
import { Button, Column, Row, Text, toast } from '@/components';
import { useBrowser, useDeployment } from '@/services';

export function SmallPrint(): ReactElement | null {
  const { terms, privacy } = useDeployment().data?.links ?? {};
  const open = useBrowser();
  if (!terms && !privacy) return null;
  const link = (label: string, url: string): ReactElement => (
    <Button variant="quiet" compact label={label} onPress={() => open(url).catch(toast.error)} />
  );
  return (
    <Column gap={0}>
      <Text variant="caption" align="center">
        By creating an account, you accept our
      </Text>
      <Row justify="center" wrap>
        {terms ? link('Terms of use', terms) : null}
        {privacy ? link('Privacy policy', privacy) : null}
      </Row>
    </Column>
  );
}
