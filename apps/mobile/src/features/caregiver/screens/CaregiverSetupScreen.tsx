import { PROFILE_STEPS, REQUIRED_PROFILE_STEPS, type ProfileStep } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  IconButton,
  ItemRow,
  Loaded,
  Pill,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@/components';
import type { PropsOf } from '@/navigation';
import { useMyProfile } from '@/services/api/endpoints/caregivers';
import { finishSetup } from '../finishSetup';
import { useSaveAction } from '../hooks/useSaveAction';
import { stepWords } from '../stepWords';

const GROUPS = [
  { title: 'To be found', steps: REQUIRED_PROFILE_STEPS },
  { title: 'To be trusted', steps: PROFILE_STEPS.slice(REQUIRED_PROFILE_STEPS.length) },
];

export function CaregiverSetupScreen({ navigation }: PropsOf<'CaregiverSetup'>): ReactElement {
  const profile = useMyProfile();
  const missing = profile.data?.missingSteps.filter((step) => PROFILE_STEPS.includes(step));
  const open = (step: ProfileStep): void =>
    navigation.navigate('ProfileStep', { step, inSetup: true });
  const goOn = useSaveAction(() => (missing?.[0] ? open(missing[0]) : finishSetup('Availability')));
  const putOff = useSaveAction(finishSetup);
  return (
    <Screen
      title="Build your profile"
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        missing && (
          <Button
            {...goOn}
            label={missing.length === PROFILE_STEPS.length ? 'Start' : 'Continue'}
          />
        )
      }
    >
      <Text colour="secondary">
        This is how families get to know you. Each step is saved, and you can change it later.
      </Text>
      <Loaded query={profile}>
        {({ missingSteps }) => (
          <>
            {GROUPS.map(({ title, steps }) => (
              <Section key={title} title={title}>
                <RowGroup>
                  {steps.map((step) => (
                    <ItemRow
                      key={step}
                      icon={stepWords[step].icon}
                      title={stepWords[step].title}
                      aside={
                        !missingSteps.includes(step) && (
                          <Pill label="Done" tone="success" icon="checkmark" />
                        )
                      }
                      onPress={() => open(step)}
                    />
                  ))}
                </RowGroup>
              </Section>
            ))}
            <Button {...putOff} variant="quiet" compact label="Finish later" />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
