import {
  caregiverAreaSchema,
  radiusField,
  radiusFromKm,
  radiusText,
  radiusToKm,
  SERVICE_RADIUS_LIMIT_KM,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, ItemRow, NumberField, RowGroup } from '@/components';
import { AddressField } from '@/features/places';
import { useDistanceUnit } from '@/services';
import { GoingRates } from '../components/GoingRates';
import { FormStep, type StepProps } from './StepFrame';
import { useStepForm } from './useStepForm';

const IN_MILES = {
  shown: (km: number): number => radiusFromKm(km, 'mi'),
  held: (miles: number): number => radiusToKm(miles, 'mi'),
};

export function AreaStep(step: StepProps): ReactElement {
  const { town, radiusKm } = step.profile;
  const [asksForHome, setAsksForHome] = useState(town === '');
  const unit = useDistanceUnit();
  const schema = caregiverAreaSchema.extend({ radiusKm: radiusField(unit) });
  // The server never gives a home back, not even to its owner, so an unchanged one is left out.
  const form = useStepForm(step, town ? schema.partial({ home: true }) : schema, {
    radiusKm,
    home: undefined,
  });
  const home = useWatch({ control: form.control, name: 'home' });
  return (
    <FormStep {...step} form={form}>
      {asksForHome ? (
        <AddressField form={form} name="home" label="Where you live" areaOnly />
      ) : (
        <RowGroup>
          <ItemRow
            icon="home-outline"
            title={town}
            subtitle="Where you live"
            aside={
              <Button
                variant="quiet"
                compact
                label="Change"
                spokenLabel="Change where you live"
                onPress={() => setAsksForHome(true)}
              />
            }
          />
        </RowGroup>
      )}
      <NumberField
        form={form}
        name="radiusKm"
        label="How far you will travel"
        icon="navigate-outline"
        suffix={unit}
        scale={unit === 'mi' ? IN_MILES : undefined}
        hint={`From 1 to ${radiusText(SERVICE_RADIUS_LIMIT_KM, unit)}. You see jobs, and families find you, within this distance.`}
      />
      {home && <GoingRates careTypes={step.profile.careTypes} near={home} />}
    </FormStep>
  );
}
