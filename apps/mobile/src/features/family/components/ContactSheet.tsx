import {
  emergencyContactInput,
  savedByEarlierTry,
  type EmergencyContactDetails,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Sheet, SubmitButton, TextField, useSchemaForm } from '@/components';
import { useAddContact, useEditContact, useRemoveContact } from '@/services/api/endpoints/family';
import { PhoneField } from './PhoneField';
import { RemoveButton } from './RemoveButton';

interface Props {
  /** The one to edit. Without it, the sheet adds one. */
  contact?: EmergencyContactDetails;
  onClose: () => void;
}

export function ContactSheet({ contact, onClose }: Props): ReactElement {
  const adding = useAddContact();
  const editing = useEditContact();
  const removal = useRemoveContact();
  const form = useSchemaForm(emergencyContactInput, {
    defaultValues: contact ?? { name: '', relationship: '', phone: '' },
    askBeforeLeaving: false,
    async onSubmit(body) {
      const overwrite = ({ id }: EmergencyContactDetails): Promise<void> =>
        editing.mutateAsync({ params: { id }, body });
      if (contact) await overwrite(contact);
      else await adding.mutateAsync({ body }).catch((error) => overwrite(savedByEarlierTry(error)));
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title="Emergency contact"
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save contact" />}
    >
      <TextField form={form} name="name" label="Name" autoCapitalize="words" autoFocus={!contact} />
      <TextField
        form={form}
        name="relationship"
        label="Who they are (optional)"
        placeholder="Parent, neighbour, doctor"
      />
      <PhoneField
        form={form}
        name="phone"
        label="Phone number"
        hint="Only a caregiver you have booked sees it."
      />
      {contact && (
        <RemoveButton
          label="Remove contact"
          subject={contact}
          consequence="Caregivers will no longer see this number."
          removal={removal}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
