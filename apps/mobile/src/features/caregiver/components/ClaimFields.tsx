import { CLAIM_DETAILS_LIMIT, DAY_MS, shifted, type claimEntrySchema } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  Card,
  CareTypeField,
  DateField,
  Section,
  SwitchRow,
  TextField,
  type SchemaForm,
} from '@/components';
import { MonthField } from './MonthField';

export type ClaimForm = SchemaForm<z.input<typeof claimEntrySchema>>;

function RefereeFields({ form }: { form: ClaimForm }): ReactElement {
  const hasReferee = useWatch({ control: form.control, name: 'referee', compute: Boolean });
  const setHasReferee = (has: boolean): void =>
    form.setValue('referee', has ? { name: '', contact: '' } : null, { shouldDirty: true });
  return (
    <Card style={{ paddingTop: 4, paddingBottom: hasReferee ? 16 : 4 }}>
      <SwitchRow
        icon="call-outline"
        title="Give a referee"
        subtitle="Someone you worked for, who has agreed to hear from us"
        value={hasReferee}
        onChange={(has) => {
          setHasReferee(has);
          form.clearErrors(['referee', 'evidenceId']);
        }}
      />
      {hasReferee && (
        <>
          <TextField
            form={form}
            name="referee.name"
            label="Referee's name"
            autoCapitalize="words"
          />
          <TextField
            form={form}
            name="referee.contact"
            label="Their phone number or email"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </Card>
  );
}

export function ExperienceFields({ form }: { form: ClaimForm }): ReactElement {
  return (
    <>
      <TextField
        form={form}
        name="title"
        label="Your role"
        placeholder="Nanny to two toddlers"
        hint="Leave out the family's name."
      />
      <CareTypeField form={form} name="careType" label="Type of care" />
      <MonthField form={form} name="startMonth" label="From" />
      <MonthField form={form} name="endMonth" label="Until" noneLabel="I still do this" />
      <TextField
        form={form}
        name="details"
        label="What you did (optional)"
        multiline
        limit={CLAIM_DETAILS_LIMIT}
      />
      <Section
        title="How we can check it"
        hint="Give a referee, a document or both. Families see neither."
      >
        <RefereeFields form={form} />
      </Section>
    </>
  );
}

export function CertificationFields({ form }: { form: ClaimForm }): ReactElement {
  return (
    <>
      <TextField
        form={form}
        name="title"
        label="Certification"
        placeholder="Paediatric first aid"
      />
      <TextField form={form} name="issuer" label="Issued by (optional)" autoCapitalize="words" />
      <DateField
        form={form}
        name="expiresOn"
        label="Expiry date"
        hint="Leave it empty if the certificate doesn't expire."
        minimumDate={shifted(new Date(), DAY_MS)}
        nullable
      />
    </>
  );
}
