import { Fragment, useMemo, type ReactElement } from 'react';
import { Button, NotLoaded } from '@/components';
import { SeenMarker } from '@/features/notifications';
import {
  MembershipContext,
  signOut,
  useAccountRead,
  useDeployment,
  useHasConnection,
  useIsSignedIn,
} from '@/services';
import { Launch } from './Launch';
import { memberScreens, newcomerScreens, signedOutScreens } from './screens';
import { ScreenStack } from './ScreenStack';
import { Tabs } from './Tabs';
import { VersionGate } from './VersionGate';

const SETUP = { client: 'ClientSetup', caregiver: 'CaregiverSetup' } as const;
const withTabs = { Tabs, ...memberScreens };

function SignedIn(): ReactElement {
  const account = useAccountRead();
  const deployment = useDeployment();
  const isOnline = useHasConnection();
  const membership = useMemo(
    () => account.data && deployment.data && { ...deployment.data, me: account.data },
    [account.data, deployment.data]
  );

  if (!membership) {
    const stuck = [account, deployment].find(({ data, error }) => !data && (error || !isOnline));
    if (!stuck) return <Launch />;
    return (
      <Launch>
        <NotLoaded query={stuck} />
        <Button variant="quiet" label="Sign out" onPress={signOut} />
      </Launch>
    );
  }

  const { id, role, setupFinished } = membership.me;
  return (
    <MembershipContext value={membership}>
      {role === 'newcomer' ? (
        <ScreenStack screens={newcomerScreens} first="ChooseRole" />
      ) : (
        <Fragment key={id}>
          <ScreenStack screens={withTabs} first={setupFinished ? 'Tabs' : SETUP[role]} />
          <SeenMarker />
        </Fragment>
      )}
    </MembershipContext>
  );
}

/** Signed out, then the choice of role, then that role's setup, then its tabs. */
export function Entrance(): ReactElement {
  const isSignedIn = useIsSignedIn();
  return (
    <VersionGate>
      {isSignedIn ? <SignedIn /> : <ScreenStack screens={signedOutScreens} first="Welcome" />}
    </VersionGate>
  );
}
