import {
  CARE_TYPES,
  careTypeNames,
  careTypeTones,
  withFallback,
  type CareType,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { checkable, type Choice, type Chooses } from './choices';
import { IconTile, type Glyph } from '../display/Icon';
import { Row } from '../layout/Layout';
import { ChoiceCard } from './RadioCards';
import { Text } from '../display/Text';

const careTypeIcons: Record<CareType, Glyph> = withFallback(
  {
    nanny: 'home-outline',
    babysitter: 'happy-outline',
    pet: 'paw-outline',
    elder: 'heart-outline',
  },
  'people-outline'
);

export const careTypeChoices: Choice<CareType>[] = CARE_TYPES.map((value) => ({
  value,
  label: careTypeNames[value],
  icon: careTypeIcons[value],
}));

export function CareTypeTile({
  careType,
  size,
}: {
  careType: CareType;
  size?: number;
}): ReactElement {
  return <IconTile icon={careTypeIcons[careType]} tone={careTypeTones[careType]} size={size} />;
}

export function CareTypePicker(props: Chooses<CareType>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const twoAcross = {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 62 + 82 * fontScale,
    padding: 9,
  } as const;
  return (
    <Row
      wrap
      align="stretch"
      role={props.multiple ? 'group' : 'radiogroup'}
      aria-label="Type of care"
    >
      {careTypeChoices.map(({ value, label }) => {
        const state = checkable(props, value);
        return (
          <ChoiceCard key={value} {...state} style={twoAcross}>
            <Row>
              {state['aria-checked'] ? (
                <IconTile icon="checkmark" size={32} solid />
              ) : (
                <CareTypeTile careType={value} size={32} />
              )}
              <Text variant="label" grow>
                {label}
              </Text>
            </Row>
          </ChoiceCard>
        );
      })}
    </Row>
  );
}
