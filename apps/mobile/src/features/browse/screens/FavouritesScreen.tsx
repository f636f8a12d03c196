import type { CaregiverCardReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Empty, PagedList, Screen } from '@/components';
import { openTab } from '@/navigation';
import { useFavouriteIds, useFavourites } from '@/services/api/endpoints/matching';
import { CaregiverCard } from '../components/CaregiverCard';
import { PausedFavourites } from '../components/PausedFavourites';

function renderCard({ item }: { item: CaregiverCardReply }): ReactElement {
  return <CaregiverCard caregiver={item} />;
}

export function FavouritesScreen(): ReactElement {
  const paused = useFavouriteIds().data?.paused ?? [];
  return (
    <Screen title="Favourites" scroll={false}>
      <PagedList
        query={useFavourites()}
        renderItem={renderCard}
        footer={paused.length > 0 && <PausedFavourites people={paused} />}
        empty={
          paused.length === 0 && (
            <Empty
              icon="heart-outline"
              title="No favourites yet"
              message="Tap the heart on a caregiver to keep them here. They aren't told."
              action={{ label: 'Browse caregivers', onPress: () => openTab('Browse') }}
            />
          )
        }
      />
    </Screen>
  );
}
