import { NavigationContext } from '@react-navigation/native';
import { use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import {
  causeOf,
  isOutage,
  isWithheld,
  messageOf,
  refreshScreen,
  useHasConnection,
} from '@/services';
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
  const action = { label: 'Try again', onPress: refreshScreen, busy: isFetching };
  return {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: "This didn't load",
    message: causeOf(error),
    action,
  };
}

/** Trying again would not help, so the next step is back, where there is a screen behind. */
function Withheld({ error }: { error: Error | null }): ReactElement {
  const navigation = use(NavigationContext);
  const canLeave = navigation?.getState().type === 'stack' && navigation.canGoBack();
  return (
    <Empty
      icon="eye-off-outline"
      tone="neutral"
      title="Not available"
      message={messageOf(error)}
      action={canLeave ? { label: 'Go back', onPress: navigation.goBack } : undefined}
    />
  );
}

/** What stands in for data that has not arrived: loading, offline or failed. */
export function NotLoaded({ query, placeholder }: WaitingProps): ReactElement {
  const isOnline = useHasConnection();
  const hasOutage = !isOnline || isOutage(query.error);
  const tellsOutage = useTellsOutage(placeholder ? 'part' : 'whole', hasOutage);
  if (isOnline && !query.error) return placeholder ?? <Skeleton />;
  if (hasOutage && !tellsOutage) return <StillSkeleton />;
  if (isOnline && isWithheld(query.error)) return <Withheld error={query.error} />;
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
