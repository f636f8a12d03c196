import {
  dependantsText,
  diallingOf,
  type DependantDetails,
  type EmergencyContactDetails,
  type SessionDetail,
} from '@tendnest/shared';
import { Fragment, type ReactElement } from 'react';
import { Linking } from 'react-native';
import {
  Button,
  Card,
  Column,
  Divider,
  Fact,
  Notice,
  Row,
  Section,
  Text,
  toast,
} from '@/components';
import { useStack } from '@/navigation';
import { useMe } from '@/services';
import { useContactText } from '../useContactText';

function call(phone: string): void {
  Linking.openURL(`tel:${diallingOf(phone)}`).catch(() =>
    toast.error(`This device can't make the call. Dial ${phone}.`)
  );
}

const vetOf = ({
  id,
  name,
  vetName,
  vetPhone = '',
}: DependantDetails): EmergencyContactDetails[] =>
  vetName || vetPhone
    ? [{ id, name: vetName || 'The vet', relationship: `${name}'s vet`, phone: vetPhone }]
    : [];

const weightOf = ({ allergies, medicines }: DependantDetails): number =>
  (allergies ? 2 : 0) + (medicines ? 1 : 0);

function Needs({ dependant }: { dependant: DependantDetails }): ReactElement {
  const { species, allergies, medicines, notes } = dependant;
  return (
    <Column gap={8}>
      <Text variant="strong">
        {[dependantsText([dependant]), species].filter(Boolean).join(' · ')}
      </Text>
      {allergies ? (
        <Notice tone="warning" title="Allergies">
          {allergies}
        </Notice>
      ) : null}
      {medicines ? (
        <Notice icon="medkit" title="Medicines">
          {medicines}
        </Notice>
      ) : null}
      {notes ? <Text colour="secondary">{notes}</Text> : null}
    </Column>
  );
}

function Contact({ contact }: { contact: EmergencyContactDetails }): ReactElement {
  const { name, phone } = contact;
  const contactText = useContactText();
  return (
    <Row justify="space-between" wrap>
      <Column gap={0} style={{ flexShrink: 1 }}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" selectable>
          {contactText(contact)}
        </Text>
      </Column>
      {phone ? (
        <Button
          variant="secondary"
          compact
          icon="call-outline"
          label="Call"
          spokenLabel={`Call ${name}`}
          onPress={() => call(phone)}
        />
      ) : null}
    </Row>
  );
}

/** What a caregiver must know first, and whom to call. */
export function CareSheet({ household }: Pick<SessionDetail, 'household'>): ReactElement | null {
  const stack = useStack();
  const isClient = useMe().role === 'client';
  if (!household) return null;
  const { dependants, emergencyContacts = [] } = household;
  const contacts = [...emergencyContacts, ...dependants.flatMap(vetOf)];
  return (
    <Section
      title="Care sheet"
      action={
        isClient ? { label: 'Update', onPress: () => stack.navigate('FamilyProfile') } : undefined
      }
    >
      <Card>
        {[...dependants]
          .sort((one, other) => weightOf(other) - weightOf(one))
          .map((dependant) => (
            <Fragment key={dependant.id}>
              <Needs dependant={dependant} />
              <Divider />
            </Fragment>
          ))}
        {contacts.length > 0 && <Text variant="overline">In an emergency</Text>}
        {contacts.map((contact) => (
          <Contact key={contact.id} contact={contact} />
        ))}
        {emergencyContacts.length === 0 && (
          <Fact icon="call-outline">
            {isClient
              ? 'Add an emergency contact, so that your caregiver has a number to call.'
              : 'The family has given no emergency contact.'}
          </Fact>
        )}
      </Card>
    </Section>
  );
}
