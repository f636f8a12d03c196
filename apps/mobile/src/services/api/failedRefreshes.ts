import { notifyManager, type Query } from '@tanstack/react-query';
import { create } from 'zustand';
import { onTick } from '../device/clock';
import { queryClient } from './cache';
import { isServerFault } from './failure';

/** Reads that keep their last answer through a failed refresh. */
const failed = new Set<Query>();

/** Whether the server, though in reach, failed to refresh something that is on screen. */
export const useHasFailedRefresh = create(() => false);

function takeStock(): void {
  const isOnScreen = [...failed].some(
    (query) => query.isActive() && isServerFault(query.state.error)
  );
  useHasFailedRefresh.setState(isOnScreen, true);
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  const { status, data } = query.state;
  if (type !== 'removed' && status === 'error' && data !== undefined) failed.add(query);
  else if (!failed.delete(query)) return;
  // The cache also changes during a render.
  notifyManager.schedule(takeStock);
});

// No further news may come.
onTick(() => {
  const predicate = (query: Query): boolean => failed.has(query);
  void queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
});
