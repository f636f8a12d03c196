import type { ReactElement } from 'react';
import { Button, toast } from '@/components';
import { useBrowser, useDeployment } from '@/services';

const LABELS = { terms: 'Terms of use', privacy: 'Privacy policy', support: 'Contact support' };

/** Opens one of the deployment's pages, and shows only if it has that page. */
export function LinkButton({ to }: { to: keyof typeof LABELS }): ReactElement | null {
  const url = useDeployment().data?.links[to];
  const open = useBrowser();
  if (!url) return null;
  return (
    <Button
      variant="quiet"
      compact
      label={LABELS[to]}
      onPress={() => open(url).catch(toast.error)}
    />
  );
}
