import type { ReactElement } from 'react';
import { isOutage, causeOf } from '@/services';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import type { Paging } from './usePaging';
import { useTellsOutage } from './useTellsOutage';

/** Stands where a list goes on: the way to its next page, or why that did not load. */
export function MoreRows({ paging, label }: { paging: Paging; label: string }): ReactElement {
  const { error, isLoading, loadMore } = paging;
  const tellsOutage = useTellsOutage('part', isOutage(error));
  if (!error || (isOutage(error) && !tellsOutage))
    return <Button variant="quiet" label={label} busy={isLoading} onPress={loadMore} />;
  return (
    <Notice
      tone="error"
      title="The rest didn't load"
      action={{ label: 'Try again', onPress: loadMore }}
    >
      {causeOf(error)}
    </Notice>
  );
}
