import type { ReactElement } from 'react';
import { Button, toast } from '@/components';
import { useBrowser, useHelpLinks } from '@/services';

const LABELS = { terms: 'Terms of use', privacy: 'Privacy policy', support: 'Contact support' };

export function LinkButton({ to }: { to: keyof typeof LABELS }): ReactElement {
  const url = useHelpLinks()[to];
  const open = useBrowser();
  return (
    <Button
      variant="quiet"
      compact
      label={LABELS[to]}
      onPress={() => open(url).catch(toast.error)}
    />
  );
}
