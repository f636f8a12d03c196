import type { ReactElement } from 'react';
import { Button, toast } from '@/components';
import { useBrowser, useDeployment } from '@/services';

export function SupportButton(): ReactElement | null {
  const support = useDeployment().data?.links.support;
  const open = useBrowser();
  if (!support) return null;
  return (
    <Button
      variant="quiet"
      compact
      label="Contact support"
      onPress={() => open(support).catch(toast.error)}
    />
  );
}
