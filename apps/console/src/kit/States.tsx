import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';
import { queryClient } from '@/api/client';
import { Button } from './Button';

export function Empty({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="state">
      <strong>{title}</strong>
      {children}
    </div>
  );
}

const useFailures = create<{ id: string; message: string }[]>(() => []);

/** An outage fails every read with the same words, and only the first of them shows it. */
function useIsFirstToSay(message: string | undefined): boolean {
  const id = useId();
  useLayoutEffect(() => {
    if (message === undefined) return;
    useFailures.setState((failures) => [...failures, { id, message }], true);
    return () =>
      useFailures.setState((failures) => failures.filter((each) => each.id !== id), true);
  }, [id, message]);
  return useFailures((failures) => failures.find((each) => each.message === message)?.id === id);
}

const retryFailed = (): Promise<void> =>
  queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.error !== null });

interface LoadedProps<Data> {
  query: { data?: Data; error: Error | null };
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, error } = query;
  const isFirstToSay = useIsFirstToSay(error?.message);
  // Where another part tells of the failure, this one keeps its shape, held still.
  if (data === undefined && !isFirstToSay) {
    return (
      <div className="skeleton" {...(!error && { role: 'progressbar', 'aria-label': 'Loading' })}>
        <i />
        <i />
        <i />
      </div>
    );
  }
  return (
    <>
      {error && isFirstToSay && (
        <Empty title={data === undefined ? "This didn't load" : 'This may be out of date'}>
          <p role="alert">{error.message}</p>
          <Button onClick={retryFailed}>Try again</Button>
        </Empty>
      )}
      {data !== undefined && children(data)}
    </>
  );
}
