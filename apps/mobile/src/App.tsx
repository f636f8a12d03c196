import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Layer, toast } from '@/components';
import { CrashGuard } from '@/navigation/CrashGuard';
import { watchLinks } from '@/navigation/deepLinks';
import { Entrance } from '@/navigation/Entrance';
import { Launch } from '@/navigation/Launch';
import {
  dropLapsedDetails,
  guardPrivateDetails,
  isServerAnswering,
  openSocketLink,
  pointAtServer,
  queryClient,
  reportCrash,
  restoreSignIn,
  restoreStores,
  savedReads,
  startClock,
  startRealtime,
  useIsSignedIn,
  watchConnection,
  type OpenLink,
  type PushGateway,
} from '@/services';
import { useSavePushToken } from '@/services/api/endpoints/accounts';
import { SchemeContext } from '@/theme';

interface Props {
  serverUrl: string;
  pushGateway?: PushGateway;
  openLink?: OpenLink;
}

export function App({ serverUrl, pushGateway, openLink = openSocketLink }: Props): ReactElement {
  const [isRestored, setRestored] = useState(false);
  const isSignedIn = useIsSignedIn() && isRestored;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    pointAtServer(serverUrl);
    restoreStores()
      .then(restoreSignIn)
      .catch(reportCrash)
      .finally(() => setRestored(true));
    return watchConnection(isServerAnswering);
  }, [serverUrl]);

  useEffect(() => startClock(), []);
  useEffect(() => watchLinks(), []);
  useEffect(() => guardPrivateDetails(), []);
  useEffect(() => (isSignedIn ? startRealtime(openLink) : undefined), [isSignedIn, openLink]);

  useEffect(() => {
    if (!isSignedIn || !pushGateway) return undefined;
    pushGateway
      .register()
      // A token that does not get through is sent again at the next start.
      .then((pushToken) => Promise.allSettled([useSavePushToken.send({ body: { pushToken } })]))
      .catch(reportCrash);
    return pushGateway.onMessage(({ title }) => toast.info(title));
  }, [isSignedIn, pushGateway]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SchemeContext value={scheme}>
        <Layer>
          <CrashGuard>
            {isRestored ? (
              <PersistQueryClientProvider
                client={queryClient}
                persistOptions={savedReads}
                onSuccess={dropLapsedDetails}
              >
                <Entrance />
              </PersistQueryClientProvider>
            ) : (
              <Launch />
            )}
          </CrashGuard>
        </Layer>
      </SchemeContext>
    </SafeAreaProvider>
  );
}
