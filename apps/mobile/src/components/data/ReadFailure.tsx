import type { ReactElement } from 'react';
import { causeOf, isOutage, messageOf, refreshScreen } from '@/services';
import { Notice } from '../feedback/Notice';
import { useTellsOutage } from './useTellsOutage';

interface Props {
  error: Error | null | undefined;
  tone?: 'warning' | 'error';
}

/** Why a form has no price or count, unless that is an outage which is shown already. */
export function ReadFailure({ error, tone = 'error' }: Props): ReactElement | null {
  const tellsOutage = useTellsOutage('part', isOutage(error));
  if (!error || (isOutage(error) && !tellsOutage)) return null;
  const retry = { label: 'Try again', onPress: refreshScreen };
  return (
    <Notice tone={tone} action={tellsOutage ? retry : undefined}>
      {tellsOutage ? causeOf(error) : messageOf(error)}
    </Notice>
  );
}
