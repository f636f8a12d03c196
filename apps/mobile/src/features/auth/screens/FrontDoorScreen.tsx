import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, ItemRow, Logo, Notice, RowGroup, Screen, Text } from '@/components';
import type { PropsOf } from '@/navigation';
import { useDeployment, useSignOutCause } from '@/services';
import { CareCircle } from '../components/CareCircle';
import { useIsRoomy } from '../useIsRoomy';

const SIGNED_OUT_BECAUSE = {
  ended: 'Your sign-in expired, or was ended by a change to your account, such as a new password.',
  unreadable: "This phone couldn't read your saved sign-in. Your account is as you left it.",
};

export function FrontDoorScreen({ navigation }: PropsOf<'Welcome'>): ReactElement {
  const cause = useSignOutCause();
  const isRoomy = useIsRoomy() && !cause;
  // Read now, so that the next screen opens with its ways to sign in already known.
  useDeployment();
  return (
    <Screen
      footer={
        <>
          <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="quiet"
            compact
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      {cause && <Notice title="You've been signed out">{SIGNED_OUT_BECAUSE[cause]}</Notice>}
      <Column gap={24} justify="center" style={styles.page}>
        <Column gap={8} align="center">
          {isRoomy ? <CareCircle /> : <Logo size={56} />}
          <Text variant="display" role="heading">
            Tendnest
          </Text>
          <Text colour="secondary" align="center">
            Nannies, babysitters, pet sitters and elder carers, and the families who need them.
          </Text>
        </Column>
        <RowGroup>
          <ItemRow
            icon="shield-checkmark-outline"
            title="Know who is coming"
            subtitle="Videos, verified experience, and reviews from paid sessions only."
          />
          <ItemRow
            icon="flash-outline"
            tone="urgent"
            title="Tonight or every week"
            subtitle="Book a regular nanny, or find someone free right now."
          />
          <ItemRow
            icon="card-outline"
            tone="info"
            title="Fair to both sides"
            subtitle="Payment is held beforehand and taken once care ends."
          />
        </RowGroup>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, paddingTop: 8 } });
