import type { ReactElement, ReactNode } from 'react';
import { isWithheld, messageOf, useHasConnection } from '@/services';
import { Empty } from './Empty';
import { Skeleton } from './Skeleton';

interface Reading<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

interface WaitingProps {
  query: Reading<unknown>;
  placeholder?: ReactElement;
}

/** What stands in for data that has not arrived: loading, offline or failed. */
export function NotLoaded({ query, placeholder = <Skeleton /> }: WaitingProps): ReactElement {
  if (!useHasConnection()) {
    return (
      <Empty
        icon="cloud-offline-outline"
        tone="warning"
        title="You're offline"
        message="This will load as soon as you have a connection."
      />
    );
  }
  if (!query.error) return placeholder;
  if (isWithheld(query.error)) {
    return (
      <Empty
        icon="eye-off-outline"
        tone="neutral"
        title="Not available"
        message={messageOf(query.error)}
      />
    );
  }
  return (
    <Empty
      icon="alert-circle-outline"
      tone="error"
      title="This didn't load"
      message={messageOf(query.error)}
      action={{ label: 'Try again', onPress: query.refetch, busy: query.isFetching }}
    />
  );
}

interface Props<Data> extends WaitingProps {
  query: Reading<Data>;
  children: (data: Data) => ReactNode;
}

/** Data already read stays up through a failed refresh, unless the server now withholds it. */
export function Loaded<Data>({ query, placeholder, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return <NotLoaded query={query} placeholder={placeholder} />;
}
