import { EMERGENCY_CONTACTS_PER_FAMILY, type EmergencyContactDetails } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { ItemRow, RowGroup, Section } from '@/components';
import { useContactText } from '../useContactText';
import { ContactSheet } from './ContactSheet';

export function ContactList({
  contacts = [],
}: {
  contacts?: EmergencyContactDetails[];
}): ReactElement {
  const contactText = useContactText();
  const [open, setOpen] = useState<{ contact?: EmergencyContactDetails }>();
  return (
    <Section
      title="Emergency contacts"
      hint="Caregivers don't see your own number unless you add it here."
    >
      <RowGroup>
        {contacts.map((contact) => (
          <ItemRow
            key={contact.id}
            icon="call-outline"
            title={contact.name}
            subtitle={contactText(contact)}
            onPress={() => setOpen({ contact })}
          />
        ))}
        {contacts.length < EMERGENCY_CONTACTS_PER_FAMILY && (
          <ItemRow icon="add" title="Add a contact" onPress={() => setOpen({})} />
        )}
      </RowGroup>
      {open && <ContactSheet {...open} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
