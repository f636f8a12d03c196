import { familyProfileInput, type Address, type Family } from '@tendnest/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  CareTypeField,
  LanguagesField,
  MoneyField,
  NotLoaded,
  RowGroup,
  Screen,
  Section,
  SubmitButton,
  SwitchField,
  useSchemaForm,
} from '@/components';
import { isSameAddress, NewHomeSheet } from '@/features/changes';
import { AddressField } from '@/features/places';
import { withSetupDraft } from '@/services';
import { useFamily, useSaveFamily } from '@/services/api/endpoints/family';
import { askForBookingsElsewhere } from '@/services/api/endpoints/proposals';
import { ContactList } from './ContactList';
import { DependantList } from './DependantList';

const BLANK = {
  careTypes: [],
  languages: [],
  wantsNonSmoker: false,
  wantsCar: false,
  budgetPerHour: null,
};

interface Props {
  top: { title: string; actions?: ReactNode };
  saveLabel: string;
  onSaved: () => void;
  /** Goes below the fields. */
  children?: ReactNode;
}

/** With no answer the offer is still made, and asks again itself. */
function mayHaveCareElsewhere(): Promise<boolean> {
  return askForBookingsElsewhere().then(
    ({ items }) => items.length > 0,
    () => true
  );
}

function LoadedForm({
  top,
  saveLabel,
  onSaved,
  family,
  children,
}: Props & { family: Family }): ReactElement {
  const save = useSaveFamily();
  const [move, setMove] = useState<{ oldHome: Address; newHome: Address }>();

  async function finish(oldHome: Address | undefined, newHome: Address): Promise<void> {
    const hasMoved = oldHome && !isSameAddress(oldHome, newHome);
    if (hasMoved && (await mayHaveCareElsewhere())) setMove({ oldHome, newHome });
    else onSaved();
  }

  const form = useSchemaForm(familyProfileInput, {
    ...(family.profile ? { defaultValues: family.profile } : withSetupDraft('family', BLANK)),
    onSubmit: (body) =>
      save.mutateAsync({ body }).then(() => finish(family.profile?.address, body.address)),
  });
  const careTypes = useWatch({ control: form.control, name: 'careTypes' });
  return (
    <Screen {...top} footer={<SubmitButton form={form} label={saveLabel} />}>
      <CareTypeField form={form} name="careTypes" label="What care do you need?" multiple />
      <Section title="Who needs care">
        <DependantList dependants={family.dependants} careTypes={careTypes} />
      </Section>
      <Section title="Where">
        <AddressField
          form={form}
          name="address"
          label="Home address"
          hint="Until you book someone, caregivers see only your town and a rough distance."
        />
      </Section>
      <ContactList contacts={family.emergencyContacts} />
      <Section title="Preferences" hint="All optional. Caregivers who fit them are shown first.">
        <LanguagesField form={form} name="languages" label="Languages" />
        <RowGroup>
          <SwitchField form={form} name="wantsNonSmoker" label="Non-smoker" icon="leaf-outline" />
          <SwitchField form={form} name="wantsCar" label="Has a car" icon="car-outline" />
        </RowGroup>
        <MoneyField form={form} name="budgetPerHour" label="Budget" suffix="an hour" nullable />
      </Section>
      {children}
      {move && <NewHomeSheet {...move} onClose={onSaved} />}
    </Screen>
  );
}

/** The whole screen on which a client describes their family, at setup and later. */
export function FamilyForm(props: Props): ReactElement {
  const family = useFamily();
  if (family.data) return <LoadedForm {...props} family={family.data} />;
  return (
    <Screen {...props.top}>
      <NotLoaded query={family} />
    </Screen>
  );
}
