import { weekdaysInOrder, weekdayText, type Tone } from '@tendnest/shared';
import type { Glyph } from '../display/Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  tone?: Tone;
}

export interface ChoosesOne<Value> {
  multiple?: false;
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

interface ChoosesSeveral<Value> {
  multiple: true;
  value: readonly Value[] | undefined;
  onChange: (values: NoInfer<Value>[]) => void;
}

export type Chooses<Value> = ChoosesOne<Value> | ChoosesSeveral<Value>;

export interface Checkable {
  role: 'radio' | 'checkbox';
  'aria-checked': boolean;
  onPress: () => void;
}

/** The role, state and press of one option in a group. */
export function checkable<Value>(group: Chooses<Value>, option: Value): Checkable {
  if (!group.multiple) {
    return {
      role: 'radio',
      'aria-checked': group.value === option,
      onPress: () => group.onChange(option),
    };
  }
  const chosen = group.value ?? [];
  const isChosen = chosen.includes(option);
  return {
    role: 'checkbox',
    'aria-checked': isChosen,
    onPress: () =>
      group.onChange(isChosen ? chosen.filter((other) => other !== option) : [...chosen, option]),
  };
}

export function weekdayChoices(): Choice<number>[] {
  return weekdaysInOrder().map((value) => ({ value, label: weekdayText(value) }));
}
