import { type Address, type MemberRole, type SessionDetail } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, Card, Column, Fact, Row, Section, Text, toast } from '@/components';
import { CareSheet } from '@/features/family';
import { PlaceMap } from '@/features/places';
import { useMe } from '@/services';

/** By position, since the pin is what check-in is measured from. */
function openDirections({ lat, lng }: Address): void {
  const pin = `${lat},${lng}`;
  const url = Platform.OS === 'ios' ? `maps://?daddr=${pin}` : `geo:${pin}?q=${pin}`;
  Linking.openURL(url).catch(() => toast.error('Install a maps app to get directions.'));
}

/** For a caregiver with care still to give, it stands at the top of the screen. */
export const careSheetLeads = (role: MemberRole, { isOpen }: SessionDetail): boolean =>
  role === 'caregiver' && isOpen;

export function Household({ session }: { session: SessionDetail }): ReactElement {
  const { role } = useMe();
  if (!session.household) {
    return (
      <Fact icon="eye-off-outline">
        {session.town && `This session was in ${session.town}. `}The address and care notes are no
        longer shared with you.
      </Fact>
    );
  }
  const { address } = session.household;
  return (
    <>
      {!careSheetLeads(role, session) && <CareSheet household={session.household} />}
      <Section title="Address">
        <Card>
          <PlaceMap position={address} label={address.street} />
          <Row justify="space-between" wrap>
            <Column gap={0} style={{ flexShrink: 1 }}>
              <Text variant="strong" selectable>
                {address.street}
              </Text>
              <Text variant="small">{address.town}</Text>
            </Column>
            {role === 'caregiver' && (
              <Button
                variant="secondary"
                compact
                icon="navigate-outline"
                label="Directions"
                onPress={() => openDirections(address)}
              />
            )}
          </Row>
        </Card>
      </Section>
      <Section title="The job">
        <Card>
          <Text>{session.description || session.title}</Text>
        </Card>
      </Section>
    </>
  );
}
