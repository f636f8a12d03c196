import { useEffect, useRef } from 'react';
import type { SchemaForm } from '@/components';
import type { RequestDraft } from '../requestDraft';

type Followed = 'rate' | 'address' | 'startMin' | 'durationMin';

const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** The sheet opens on what the phone knows. A field follows newer word, unless the family changed it. */
export function useFollowedDefault<Name extends Followed>(
  { getValues, setValue }: SchemaForm<RequestDraft>,
  name: Name,
  usual: RequestDraft[Name] | undefined
): void {
  const last = useRef(usual);
  useEffect(() => {
    const isUntouched = isSame(getValues(name), last.current);
    if (usual !== undefined && isUntouched && !isSame(usual, last.current)) {
      setValue<Followed>(name, usual);
    }
    last.current = usual;
  }, [name, usual, getValues, setValue]);
}
