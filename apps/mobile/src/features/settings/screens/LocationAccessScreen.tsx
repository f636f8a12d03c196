import type { ReactElement } from 'react';
import { Button, Fact, ItemRow, RowGroup, Screen, Section, toast } from '@/components';
import { askForLocation, openPhoneSettings, useLocationAccess, useMe } from '@/services';
import { locationAccessNames } from '../locationWords';

async function askForPrecise(): Promise<void> {
  if ((await askForLocation()) !== 'precise')
    toast.info("Turn on precise location in your phone's settings.");
}

export function LocationAccessScreen(): ReactElement {
  const access = useLocationAccess();
  const isCaregiver = useMe().role === 'caregiver';
  return (
    <Screen
      title="Location"
      footer={
        <>
          {access === 'denied' && <Button label="Continue" onPress={askForPrecise} />}
          <Button variant="secondary" label="Open phone settings" onPress={openPhoneSettings} />
        </>
      }
    >
      <RowGroup>
        <ItemRow
          icon="location-outline"
          tone={access === 'precise' ? 'success' : 'warning'}
          title="While using Tendnest"
          subtitle={access && locationAccessNames[access]}
        />
      </RowGroup>
      <Section title="When it is read">
        <Fact icon="home-outline">When you use your location to set an address.</Fact>
        {isCaregiver && (
          <Fact icon="log-in-outline">
            When you check in or out. Checking in needs precise location. The family sees only your
            distance from their address.
          </Fact>
        )}
        <Fact icon="eye-off-outline">Never in the background.</Fact>
      </Section>
    </Screen>
  );
}
