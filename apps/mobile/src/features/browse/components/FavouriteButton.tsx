import type { Person } from '@tendnest/shared';
import { memo, type ReactElement } from 'react';
import { IconButton, toast } from '@/components';
import { haptics } from '@/services';
import { useFavouriteIds, useSetFavourite } from '@/services/api/endpoints/matching';

type Named = Pick<Person, 'id' | 'displayName'>;

const Heart = memo(function Heart({
  id,
  displayName,
  isFavourite,
}: Named & { isFavourite: boolean }): ReactElement {
  const { mutateAsync } = useSetFavourite();

  function toggle(): void {
    haptics.tap();
    mutateAsync({ params: { id }, body: { favourite: !isFavourite } }).catch(toast.error);
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      colour={isFavourite ? 'error' : 'secondary'}
      label={
        isFavourite ? `Remove ${displayName} from favourites` : `Add ${displayName} to favourites`
      }
      onPress={toggle}
    />
  );
});

/** Every button hears of a change to the favourites, and only the heart concerned is drawn again. */
export function FavouriteButton({
  caregiver: { id, displayName },
}: {
  caregiver: Named;
}): ReactElement {
  const { ids = [], paused = [] } = useFavouriteIds().data ?? {};
  const isFavourite = ids.includes(id) || paused.some((person) => person.id === id);
  return <Heart {...{ id, displayName, isFavourite }} />;
}
