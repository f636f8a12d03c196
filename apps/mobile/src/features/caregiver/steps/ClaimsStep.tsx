import type { ShownClaim } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Empty } from '@/components';
import { useStack } from '@/navigation';
import { ClaimCard } from '../components/ClaimCard';
import { stepWords } from '../stepWords';
import { CollectionStep, type StepProps } from './StepFrame';

const NONE_YET: Record<ShownClaim['kind'], { title: string; message: string }> = {
  experience: {
    title: 'No experience added yet',
    message:
      'With a verified role, you also appear to families who ask for verified caregivers only.',
  },
  certification: {
    title: 'No certifications yet',
    message: 'First aid, CPR, a childcare diploma or a care certificate all count.',
  },
};

export function ClaimsStep(step: StepProps): ReactElement {
  const { navigate } = useStack();
  const kind = step.step === 'experience' ? 'experience' : 'certification';
  const claims = step.profile.claims.filter((claim) => claim.kind === kind);
  const { icon, todo } = stepWords[kind];
  const add = (): void => navigate('EditClaim', { kind });
  return (
    <CollectionStep {...step}>
      {claims.map((claim) => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
      {claims.length === 0 ? (
        <Empty icon={icon} {...NONE_YET[kind]} action={{ label: todo, onPress: add }} />
      ) : (
        <Button variant="secondary" icon="add" label="Add another" onPress={add} />
      )}
    </CollectionStep>
  );
}
