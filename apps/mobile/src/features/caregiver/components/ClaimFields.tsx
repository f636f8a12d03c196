import {
  CERTIFICATE_TYPES,
  certificateTypeNames,
  CLAIM_DETAILS_LIMIT,
  DAY_MS,
  roleTagNames,
  shifted,
  TAGS_OF_CARE,
  tagsFitting,
  type CareType,
  type claimEntrySchema,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  Card,
  CareTypePicker,
  ChoiceField,
  DateField,
  Field,
  Section,
  SwitchRow,
  TextField,
  type SchemaForm,
} from '@/components';
import { useNow } from '@/services';
import { MonthField } from './MonthField';

export type ClaimForm = SchemaForm<z.input<typeof claimEntrySchema>>;

const TYPE_CHOICES = CERTIFICATE_TYPES.map((value) => ({
  value,
  label: certificateTypeNames[value],
}));

function ReferenceFields({ form }: { form: ClaimForm }): ReactElement {
  const hasReferee = useWatch({ control: form.control, name: 'referee', compute: Boolean });
  const setHasReferee = (has: boolean): void =>
    form.setValue('referee', has ? { name: '', contact: '' } : null, { shouldDirty: true });
  return (
    <Card style={{ paddingTop: 4, paddingBottom: hasReferee ? 16 : 4 }}>
      <SwitchRow
        icon="call-outline"
        title="Give a reference"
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
            label="Reference's name"
            autoCapitalize="words"
          />
          <TextField
            form={form}
            name="referee.contact"
            label="Their phone number or email"
            hint="By email they get a link to confirm the role, and can leave a few words for your profile."
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </Card>
  );
}

/** The type of care, and the tags that go with it. */
function CareFields({ form }: { form: ClaimForm }): ReactElement {
  const careType: CareType | undefined = useWatch({ control: form.control, name: 'careType' });
  return (
    <>
      <Field form={form} name="careType" label="Type of care">
        {({ value, onChange }) => (
          <CareTypePicker
            value={value}
            onChange={(chosen: CareType) => {
              form.setValue('tags', tagsFitting(chosen, form.getValues('tags') ?? []));
              onChange(chosen);
            }}
          />
        )}
      </Field>
      {careType && (
        <ChoiceField
          form={form}
          name="tags"
          label="What it involved (optional)"
          hint="Families search by these, so choose only what your reference or document can confirm."
          options={TAGS_OF_CARE[careType].map((value) => ({ value, label: roleTagNames[value] }))}
          multiple
        />
      )}
    </>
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
      <CareFields form={form} />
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
        hint="Give a reference, a document or both. Families see no contact details or files."
      >
        <ReferenceFields form={form} />
      </Section>
    </>
  );
}

export function CertificationFields({ form }: { form: ClaimForm }): ReactElement {
  const now = useNow();
  return (
    <>
      <ChoiceField form={form} name="certificateType" label="Type" options={TYPE_CHOICES} />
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
        minimumDate={shifted(now, DAY_MS)}
        nullable
      />
    </>
  );
}

export function BackgroundReportFields({ form }: { form: ClaimForm }): ReactElement {
  const now = useNow();
  return (
    <>
      <TextField
        form={form}
        name="issuer"
        label="Issued by"
        hint="The police force or screening company."
        autoCapitalize="words"
      />
      <DateField
        form={form}
        name="issuedOn"
        label="Date on the report"
        hint="The badge lasts one year from this date."
        opensAt={now}
        maximumDate={now}
      />
    </>
  );
}
