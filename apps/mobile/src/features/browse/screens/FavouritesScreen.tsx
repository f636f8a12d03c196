import type { CaregiverCardReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Empty, PagedList, Screen } from '@/components';
import { openTab } from '@/navigation';
import { useFavourites } from '@/services/api/endpoints/matching';
import { CaregiverCard } from '../components/CaregiverCard';

function renderCard({ item }: { item: CaregiverCardReply }): ReactElement {
  return <CaregiverCard caregiver={item} />;
}

export function FavouritesScreen(): ReactElement {
  return (
    <Screen title="Favourites" scroll={false}>
      <PagedList
        query={useFavourites()}
        renderItem={renderCard}
        empty={
          <Empty
            icon="heart-outline"
            title="No favourites yet"
            message="Tap the heart on a caregiver to keep them here. They aren't told."
            action={{ label: 'Browse caregivers', onPress: () => openTab('Browse') }}
          />
        }
      />
    </Screen>
  );
}
