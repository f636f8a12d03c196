import {
  DAY_MINUTES,
  VISITS_A_DAY,
  weekdaysInOrder,
  weekdayText,
  type WeeklySlot,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Text, TimeField, type SchemaForm } from '@/components';
import type { JobDraft } from '../jobDraft';

const BETWEEN_VISITS_MIN = 3 * 60;
const ADDED_VISIT_MIN = 60;

/** Each chosen day with its own hours, and perhaps several visits. */
export function VisitFields({ form }: { form: SchemaForm<JobDraft> }): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'recurrence.visits',
  });

  function visitAfter(index: number, weekday: number): WeeklySlot {
    const lastEnd = form.getValues(`recurrence.visits.${index}.endMin`) ?? 0;
    const startMin = (lastEnd + BETWEEN_VISITS_MIN) % DAY_MINUTES;
    return { weekday, startMin, endMin: (startMin + ADDED_VISIT_MIN) % DAY_MINUTES };
  }

  return (
    <>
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
                  <Column style={styles.time}>
                    <TimeField
                      form={form}
                      name={`recurrence.visits.${index}.startMin`}
                      label={`${which} from`}
                    />
                  </Column>
                  <Column style={styles.time}>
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

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 120 } });
