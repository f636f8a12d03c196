import type { ReactElement } from 'react';
import { toast } from '@/components';
import type { PropsOf } from '@/navigation';
import { FamilyForm } from '../components/FamilyForm';

export function FamilyProfileScreen({ navigation }: PropsOf<'FamilyProfile'>): ReactElement {
  return (
    <FamilyForm
      top={{ title: 'Your family' }}
      saveLabel="Save changes"
      onSaved={() => {
        toast.success('Your changes are saved.');
        navigation.goBack();
      }}
    />
  );
}
