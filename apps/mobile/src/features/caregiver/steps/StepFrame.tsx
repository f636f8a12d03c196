import { PROFILE_STEPS, type OwnCaregiverProfileReply, type ProfileStep } from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, ProgressBar, Screen, SubmitButton, Text, type SchemaForm } from '@/components';
import { useSaveAction } from '../hooks/useSaveAction';
import { stepWords } from '../stepWords';

export interface StepProps {
  step: ProfileStep;
  profile: OwnCaregiverProfileReply;
  inSetup: boolean;
  moveOn: () => unknown;
}

type Framed = StepProps & { children: ReactNode };

function StepFrame({
  step,
  inSetup,
  footer,
  children,
}: Framed & { footer: ReactNode }): ReactElement {
  const { title, intro } = stepWords[step];
  const place = PROFILE_STEPS.indexOf(step) + 1;
  const subtitle = inSetup ? `Step ${place} of ${PROFILE_STEPS.length}` : undefined;
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      {inSetup && <ProgressBar value={place / PROFILE_STEPS.length} label="Setup progress" />}
      <Text colour="secondary">{intro}</Text>
      {children}
    </Screen>
  );
}

/** A step that is saved by its button. */
export function FormStep<Values extends FieldValues>({
  form,
  ...step
}: Framed & { form: SchemaForm<Values> }): ReactElement {
  const label = step.inSetup ? 'Save and continue' : 'Save';
  return <StepFrame {...step} footer={<SubmitButton form={form} label={label} />} />;
}

/** A step whose parts are saved as they are added. */
export function CollectionStep({ isBusy, ...step }: Framed & { isBusy?: boolean }): ReactElement {
  const skips = step.inSetup && !isBusy && step.profile.missingSteps.includes(step.step);
  const onward = step.inSetup ? 'Continue' : 'Done';
  return (
    <StepFrame
      {...step}
      footer={
        <Button
          {...useSaveAction(step.moveOn)}
          variant={skips ? 'secondary' : 'primary'}
          label={skips ? 'Skip for now' : onward}
          disabled={isBusy}
        />
      }
    />
  );
}
