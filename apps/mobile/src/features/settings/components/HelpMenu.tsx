import type { ReactElement } from 'react';
import { ItemRow, toast } from '@/components';
import { useBrowser, useDeployment } from '@/services';
import { MenuGroup } from './MenuGroup';

const PAGES = [
  { link: 'support', icon: 'help-buoy-outline', title: 'Contact support' },
  { link: 'terms', icon: 'document-text-outline', title: 'Terms of use' },
  { link: 'privacy', icon: 'shield-outline', title: 'Privacy policy' },
] as const;

/** Lists the pages that this deployment's operator has named. */
export function HelpMenu(): ReactElement | null {
  const links = useDeployment().data?.links;
  const open = useBrowser();
  const rows = PAGES.flatMap(({ link, ...row }) => {
    const url = links?.[link];
    return url ? (
      <ItemRow key={link} tone="neutral" {...row} onPress={() => open(url).catch(toast.error)} />
    ) : (
      []
    );
  });
  return rows.length > 0 ? <MenuGroup title="Help">{rows}</MenuGroup> : null;
}
