import type { Person } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Empty, PagedList, Screen } from '@/components';
import { useBlockedPeople } from '@/services/api/endpoints/accounts';
import { BlockedPerson } from '../components/BlockedPerson';

const renderPerson = ({ item }: { item: Person }): ReactElement => <BlockedPerson person={item} />;

export function BlockedPeopleScreen(): ReactElement {
  return (
    <Screen title="Blocked people" scroll={false}>
      <PagedList
        query={useBlockedPeople()}
        renderItem={renderPerson}
        empty={
          <Empty
            icon="ban-outline"
            tone="neutral"
            title="You haven't blocked anyone"
            message="To block someone, open the menu at the top of their profile, job or chat."
          />
        }
      />
    </Screen>
  );
}
