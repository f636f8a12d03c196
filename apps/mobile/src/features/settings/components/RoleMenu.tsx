import type { ReactElement } from 'react';
import { ItemRow } from '@/components';
import { useLink } from '@/navigation';
import { useMe } from '@/services';
import { MenuGroup } from './MenuGroup';

const RECORDS = [
  { screen: 'Statements', icon: 'documents-outline', title: 'Statements' },
  { screen: 'CalendarFeed', icon: 'calendar-outline', title: 'Calendar feed' },
] as const;

const MENUS = {
  client: {
    title: 'Your care',
    rows: [
      { screen: 'FamilyProfile', icon: 'people-outline', title: 'Family profile' },
      { screen: 'MyJobs', icon: 'briefcase-outline', title: 'My jobs' },
      { screen: 'Favourites', icon: 'heart-outline', title: 'Favourites' },
      { screen: 'MyReviews', icon: 'star-outline', title: 'My reviews' },
      { screen: 'Cards', icon: 'card-outline', title: 'Cards' },
      { screen: 'PaymentHistory', icon: 'receipt-outline', title: 'Payment history' },
      ...RECORDS,
    ],
  },
  caregiver: {
    title: 'Your work',
    rows: [
      { screen: 'MyProfile', icon: 'person-outline', title: 'My profile' },
      { screen: 'Availability', icon: 'time-outline', title: 'Availability' },
      { screen: 'MyApplications', icon: 'document-text-outline', title: 'My applications' },
      { screen: 'MyReviews', icon: 'star-outline', title: 'My reviews' },
      { screen: 'Earnings', icon: 'wallet-outline', title: 'Earnings and payouts' },
      ...RECORDS,
    ],
  },
} as const;

type MenuEntry = (typeof MENUS)[keyof typeof MENUS]['rows'][number];

function MenuRow({ screen, ...row }: MenuEntry): ReactElement {
  return <ItemRow {...row} onPress={useLink(screen)} />;
}

export function RoleMenu(): ReactElement | null {
  const { role, setupFinished } = useMe();
  if (role === 'newcomer' || !setupFinished) return null;
  const { title, rows } = MENUS[role];
  return (
    <MenuGroup title={title}>
      {rows.map((row) => (
        <MenuRow key={row.screen} {...row} />
      ))}
    </MenuGroup>
  );
}
