import { durationText, type WeeklySlot } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, ItemRow, RowGroup, Section } from '@/components';
import { minutesIn, otherZoneName, weekLines, withoutSlots, withSlots } from '../weekHours';
import { ExactHoursSheet } from './ExactHoursSheet';
import { WeekGrid } from './WeekGrid';

interface Props {
  week: WeeklySlot[];
  timeZone: string;
  onChange: (week: WeeklySlot[]) => void;
}

export function WeekSection({ week, timeZone, onChange }: Props): ReactElement {
  const [isAdding, setAdding] = useState(false);
  const zone = otherZoneName(timeZone);
  const total = week.length > 0 ? `${durationText(minutesIn(week))} a week` : 'No hours yet';
  return (
    <Section
      title="Your usual week"
      hint={`Tap the times when you can work${zone ? `, in ${zone}` : ''}.\n${total}.`}
    >
      <WeekGrid week={week} onChange={onChange} />
      {week.length > 0 && (
        <RowGroup>
          {weekLines(week).map(({ days, hours, slots }) => (
            <ItemRow
              key={hours}
              title={days}
              subtitle={hours}
              trailing={
                <IconButton
                  icon="close"
                  colour="secondary"
                  label={`Remove ${days}, ${hours}`}
                  onPress={() => onChange(withoutSlots(week, slots))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="add"
        label="Add exact hours"
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <ExactHoursSheet
          onAdd={(slots) => onChange(withSlots(week, slots))}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
