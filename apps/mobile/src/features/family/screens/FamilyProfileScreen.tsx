import type { ReactElement } from 'react';
import { Card, Section, toast } from '@/components';
import { FamilyRecord } from '@/features/familyRecord';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { FamilyForm } from '../components/FamilyForm';

export function FamilyProfileScreen({ navigation }: PropsOf<'FamilyProfile'>): ReactElement {
  const { id } = useMe();
  return (
    <FamilyForm
      top={{ title: 'Your family' }}
      saveLabel="Save changes"
      onSaved={() => {
        toast.success('Your changes are saved.');
        navigation.goBack();
      }}
    >
      <Section title="Your record" hint="Caregivers see this beside your jobs and requests.">
        <Card>
          <FamilyRecord clientId={id} />
        </Card>
      </Section>
    </FamilyForm>
  );
}
