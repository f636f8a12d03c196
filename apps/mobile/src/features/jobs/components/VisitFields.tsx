import {
  DAY_MINUTES,
  minuteOfDayOf,
  VISITS_A_DAY,
  weekdaysInOrder,
  weekdayText,
  type WeeklySlot,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Button, Card, Column, Row, Text, TimeField } from '@/components';
import { otherZoneName } from '@/features/availability';
import type { DraftInZone } from '../hooks/useDraftQuote';

const BETWEEN_VISITS_MIN = 3 * 60;
const ADDED_VISIT_MIN = 60;

/** Each chosen day with its own hours, and perhaps several visits. */
export function VisitFields({ form, timeZone }: DraftInZone): ReactElement {
  const zone = timeZone && otherZoneName(timeZone);
  const twoAcross = {
    flexGrow: 1,
    // The box's icons, and "10:00 PM" on one line.
    flexBasis: 82 + 72 * useWindowDimensions().fontScale,
    flexShrink: 1,
  };
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'recurrence.visits',
  });

  function visitAfter(index: number, weekday: number): WeeklySlot {
    const lastEnd = form.getValues(`recurrence.visits.${index}.endMin`) ?? 0;
    const startMin = (lastEnd + BETWEEN_VISITS_MIN) % DAY_MINUTES;
    return { weekday, startMin, endMin: (startMin + ADDED_VISIT_MIN) % DAY_MINUTES };
  }

  /** A start that overtakes its end takes the end along, or a short walk would last overnight. */
  function keepEndAhead(index: number, from: number, to: number): void {
    const name = `recurrence.visits.${index}.endMin` as const;
    const end = form.getValues(name) ?? 0;
    if (from < end && end <= to) form.setValue(name, (end + to - from) % DAY_MINUTES);
  }

  return (
    <>
      {zone ? <Text variant="caption">Hours are in {zone}.</Text> : null}
      {weekdaysInOrder().map((day) => {
        const visits = fields.flatMap(({ id, weekday }, index) =>
          weekday === day ? { id, index } : []
        );
        const last = visits.at(-1);
        if (!last) return null;
        const name = weekdayText(day, 'long');
        return (
          <Card key={day}>
            <Row wrap justify="space-between">
              <Text variant="strong">{name}</Text>
              {visits.length < VISITS_A_DAY && (
                <Button
                  variant="quiet"
                  compact
                  icon="add"
                  label="Add a visit"
                  spokenLabel={`Add a visit on ${name}`}
                  onPress={() => append(visitAfter(last.index, day), { shouldFocus: false })}
                />
              )}
            </Row>
            {visits.map(({ id, index }, place) => {
              const which = place > 0 ? `${weekdayText(day)} visit ${place + 1}` : weekdayText(day);
              return (
                <Row key={id} wrap align="flex-start">
                  <Column style={twoAcross}>
                    <TimeField
                      form={form}
                      name={`recurrence.visits.${index}.startMin`}
                      label={`${which} from`}
                      onMove={(from, to) =>
                        keepEndAhead(index, minuteOfDayOf(from), minuteOfDayOf(to))
                      }
                    />
                  </Column>
                  <Column style={twoAcross}>
                    <TimeField
                      form={form}
                      name={`recurrence.visits.${index}.endMin`}
                      label={`${which} until`}
                    />
                  </Column>
                </Row>
              );
            })}
            {visits.length > 1 && (
              <Button
                variant="quiet"
                compact
                label={`Remove visit ${visits.length}`}
                spokenLabel={`Remove visit ${visits.length} on ${name}`}
                onPress={() => remove(last.index)}
              />
            )}
          </Card>
        );
      })}
    </>
  );
}
