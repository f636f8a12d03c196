import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';

export function Empty({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="state">
      <strong>{title}</strong>
      {children}
    </div>
  );
}

interface LoadedProps<Data> {
  query: { data?: Data; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined && !error) {
    return (
      <div className="skeleton" role="progressbar" aria-label="Loading">
        <i />
        <i />
        <i />
      </div>
    );
  }
  return (
    <>
      {error && (
        <Empty title={data === undefined ? "This didn't load" : 'This may be out of date'}>
          <p role="alert">{error.message}</p>
          <Button onClick={() => refetch()}>Try again</Button>
        </Empty>
      )}
      {data !== undefined && children(data)}
    </>
  );
}
