import { countText, PROFILE_STEPS, REQUIRED_PROFILE_STEPS } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Card, Column, ProgressBar, Row, Text } from '@/components';
import { useStack } from '@/navigation';
import { useMyProfile } from '@/services/api/endpoints/caregivers';
import { stepWords } from '../stepWords';

/** How much of the caller's profile is done, and the next step. Nothing once all are. */
export function ProfileProgress(): ReactElement | null {
  const { navigate } = useStack();
  const { data: profile } = useMyProfile();
  const missing = PROFILE_STEPS.filter((each) => profile?.missingSteps.includes(each));
  const [step] = missing;
  if (!profile || !step) return null;
  const needed = REQUIRED_PROFILE_STEPS.filter((each) => missing.includes(each));
  const done = PROFILE_STEPS.length - missing.length;
  return (
    <Card>
      <Column gap={2}>
        <Row>
          <Text variant="strong" role="heading" grow>
            {profile.complete ? 'Make your profile stand out' : 'Finish your profile'}
          </Text>
          <Text variant="label" colour="action">
            {done} of {PROFILE_STEPS.length}
          </Text>
        </Row>
        {!profile.complete && (
          <Text variant="small">{`Families can find you after ${countText(needed.length, 'more step')}.`}</Text>
        )}
      </Column>
      <ProgressBar value={done / PROFILE_STEPS.length} label="Profile completion" />
      <Button
        compact
        label={stepWords[step].todo}
        onPress={() => navigate('ProfileStep', { step })}
      />
    </Card>
  );
}
