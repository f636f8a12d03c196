import { supportRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, toast } from '@/components';
import { useLeadsTo, useStack } from '@/navigation';
import { useBrowser, useHelpLinks } from '@/services';
import { MenuGroup } from './MenuGroup';

const PAGES = [
  { link: 'support', icon: 'help-buoy-outline', title: 'Contact support' },
  { link: 'terms', icon: 'document-text-outline', title: 'Terms of use' },
  { link: 'privacy', icon: 'shield-outline', title: 'Privacy policy' },
] as const;

export function HelpMenu(): ReactElement {
  const navigation = useStack();
  const links = useHelpLinks();
  const browse = useBrowser();
  useLeadsTo(links.support === supportRoutes.page.path && ['Support']);
  // The server's support page is for those who cannot sign in.
  const open = (url: string): unknown =>
    url === supportRoutes.page.path
      ? navigation.navigate('Support')
      : browse(url).catch(toast.error);
  return (
    <MenuGroup title="Help">
      {PAGES.map(({ link, ...row }) => (
        <ItemRow key={link} tone="neutral" {...row} onPress={() => open(links[link])} />
      ))}
    </MenuGroup>
  );
}
