import { claimPeriodText, type FullClaimReply, type ShownClaim } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  CareTypeTile,
  Column,
  Empty,
  IconButton,
  IconTile,
  Notice,
  Pill,
  Row,
  Text,
} from '@/components';
import { useStack } from '@/navigation';
import { claimStatusLook } from '../claimStatus';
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

function ClaimCard({ claim, onEdit }: { claim: FullClaimReply; onEdit: () => void }): ReactElement {
  const { pill, note, remedy } = claimStatusLook(claim);
  return (
    <Card>
      <Row gap={12} align="flex-start">
        {claim.careType ? (
          <CareTypeTile careType={claim.careType} />
        ) : (
          <IconTile icon="ribbon-outline" />
        )}
        <Column gap={0} grow>
          <Text variant="strong">{claim.title}</Text>
          <Text variant="small">{claimPeriodText(claim)}</Text>
        </Column>
        <IconButton
          icon="create-outline"
          colour="action"
          label={`Edit ${claim.title}`}
          onPress={onEdit}
        />
      </Row>
      <Pill {...pill} />
      {remedy ? (
        <Notice
          tone={pill.tone === 'error' ? 'error' : 'warning'}
          action={{ label: remedy, onPress: onEdit }}
        >
          {note}
        </Notice>
      ) : (
        <Text variant="small">{note}</Text>
      )}
    </Card>
  );
}

export function ClaimsStep(step: StepProps): ReactElement {
  const { navigate } = useStack();
  const kind = step.step === 'experience' ? 'experience' : 'certification';
  const claims = step.profile.claims.filter((claim) => claim.kind === kind);
  const { icon, todo } = stepWords[kind];
  const add = (): void => navigate('EditClaim', { kind });
  return (
    <CollectionStep {...step}>
      {claims.map((claim) => (
        <ClaimCard
          key={claim.id}
          claim={claim}
          onEdit={() => navigate('EditClaim', { kind, claimId: claim.id })}
        />
      ))}
      {claims.length === 0 ? (
        <Empty icon={icon} {...NONE_YET[kind]} action={{ label: todo, onPress: add }} />
      ) : (
        <Button variant="secondary" icon="add" label="Add another" onPress={add} />
      )}
    </CollectionStep>
  );
}
