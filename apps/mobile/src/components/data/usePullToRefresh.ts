import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { refreshScreen } from '@/services';
import { useColours } from '@/theme';

/** The spinner shows for a pull alone, never for a refresh in the background. */
export function usePullToRefresh(): RefreshControlProps {
  const { action, card } = useColours();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    tintColor: action,
    colors: [action],
    progressBackgroundColor: card,
    onRefresh: async () => {
      setRefreshing(true);
      await refreshScreen();
      setRefreshing(false);
    },
  };
}
