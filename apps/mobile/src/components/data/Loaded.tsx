import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { isOutage, isWithheld, messageOf, refreshScreen, useHasConnection } from '@/services';
import { Notice } from '../feedback/Notice';
import { Empty } from './Empty';
import { Skeleton, StillSkeleton } from './Skeleton';
import { useTellsOutage } from './useTellsOutage';

interface Reading<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
}

interface WaitingProps {
  query: Reading<unknown>;
  /** Given for a part of a screen, which also fails in less room. */
  placeholder?: ReactElement;
}

const OFFLINE = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  title: "You're offline",
  message: 'This will load as soon as you have a connection.',
} as const;

function failureOf({ error, isFetching }: Reading<unknown>): ComponentProps<typeof Empty> {
  const message = messageOf(error);
  if (isWithheld(error))
    return { icon: 'eye-off-outline', tone: 'neutral', title: 'Not available', message };
  const action = { label: 'Try again', onPress: refreshScreen, busy: isFetching };
  return {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: "This didn't load",
    message,
    action,
  };
}

/** What stands in for data that has not arrived: loading, offline or failed. */
export function NotLoaded({ query, placeholder }: WaitingProps): ReactElement {
  const isOnline = useHasConnection();
  const hasOutage = !isOnline || isOutage(query.error);
  const tellsOutage = useTellsOutage(placeholder ? 'part' : 'whole', hasOutage);
  if (isOnline && !query.error) return placeholder ?? <Skeleton />;
  if (hasOutage && !tellsOutage) return <StillSkeleton />;
  const { message, ...look } = isOnline ? failureOf(query) : OFFLINE;
  if (placeholder && hasOutage) return <Notice {...look}>{message}</Notice>;
  return <Empty {...look} message={message} />;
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
