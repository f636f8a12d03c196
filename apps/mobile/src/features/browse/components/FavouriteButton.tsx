import { favouriteRoutes, type Person, type RouteReply } from '@tendnest/shared';
import { memo, type ReactElement } from 'react';
import { IconButton, toast } from '@/components';
import { haptics, keyOf, queryClient } from '@/services';
import { useFavouriteIds, useSetFavourite } from '@/services/api/endpoints/matching';

function showAs(favourite: boolean, id: string): void {
  const filter = { queryKey: keyOf(favouriteRoutes.ids) };
  void queryClient.cancelQueries(filter);
  queryClient.setQueriesData<RouteReply<typeof favouriteRoutes.ids>>(filter, (known) => {
    const others = known?.ids.filter((other) => other !== id) ?? [];
    return { ids: favourite ? [...others, id] : others };
  });
}

type Named = Pick<Person, 'id' | 'displayName'>;

const Heart = memo(function Heart({
  id,
  displayName,
  isFavourite,
}: Named & { isFavourite: boolean }): ReactElement {
  const { mutateAsync } = useSetFavourite();

  async function toggle(): Promise<void> {
    haptics.tap();
    showAs(!isFavourite, id);
    try {
      await mutateAsync({ params: { id }, body: { favourite: !isFavourite } });
    } catch (error) {
      showAs(isFavourite, id);
      toast.error(error);
    }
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
  const isFavourite = useFavouriteIds().data?.ids.includes(id) ?? false;
  return <Heart {...{ id, displayName, isFavourite }} />;
}
