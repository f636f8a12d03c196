import { useState, type ComponentProps, type ReactElement } from 'react';
import { Chip } from './Chip';
import { Sheet } from '../overlays/Sheet';
import { RadioCards } from './RadioCards';

/** A chip that shows the chosen option and opens the others. The first option is the usual one. */
export function ChipMenu<Value>({
  icon = 'chevron-down',
  ...menu
}: ComponentProps<typeof RadioCards<Value>> &
  Pick<ComponentProps<typeof Chip>, 'icon'>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = menu.options.find(({ value }) => value === menu.value);
  return (
    <>
      <Chip
        icon={icon}
        label={chosen?.label ?? menu.label}
        selected={chosen !== menu.options[0]}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={menu.label} onClose={() => setOpen(false)}>
        <RadioCards
          {...menu}
          onChange={(value) => {
            setOpen(false);
            menu.onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
