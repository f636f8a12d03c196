import { calendarDayOf, dayTileTexts, monthText, YEARS_EXPERIENCE_LIMIT } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Button, Column, Field, PickerBox, Row, Sheet, Stepper, type FieldOf } from '@/components';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface Props<Values extends FieldValues> extends FieldOf<Values> {
  /** Offers null as a choice, under these words. */
  noneLabel?: string;
}

/** Holds this month or an earlier one, as "2024-09". The system's pickers all ask for a day. */
export function MonthField<Values extends FieldValues>({
  noneLabel,
  ...field
}: Props<Values>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const today = calendarDayOf(new Date());
  const thisYear = parseInt(today);
  const [year, setYear] = useState<number>();
  const close = (): void => setYear(undefined);
  return (
    <Field {...field}>
      {({ value, onChange }, invalid) => {
        const choose = (month: string | null): void => {
          onChange(month);
          close();
        };
        return (
          <>
            <PickerBox
              label={field.label}
              icon="calendar-outline"
              value={value === null ? noneLabel : value && monthText(`${value}-01`, 'long')}
              placeholder="Choose a month"
              invalid={invalid}
              onPress={() => {
                Keyboard.dismiss();
                setYear(value ? parseInt(value) : thisYear);
              }}
            />
            {year !== undefined && (
              <Sheet visible title={field.label} onClose={close}>
                <Stepper
                  label="Year"
                  value={year}
                  onChange={setYear}
                  min={thisYear - YEARS_EXPERIENCE_LIMIT}
                  max={thisYear}
                />
                <Row wrap>
                  {MONTHS.map((number) => `${year}-${number}`).map((month) => (
                    <Column
                      key={month}
                      style={{ flexGrow: 1, flexBasis: '22%', minWidth: 36 + 36 * fontScale }}
                    >
                      <Button
                        compact
                        variant={month === value ? 'primary' : 'secondary'}
                        label={dayTileTexts(`${month}-01`).month}
                        spokenLabel={monthText(`${month}-01`)}
                        disabled={month > today}
                        onPress={() => choose(month)}
                      />
                    </Column>
                  ))}
                </Row>
                {noneLabel ? (
                  <Button variant="quiet" label={noneLabel} onPress={() => choose(null)} />
                ) : null}
              </Sheet>
            )}
          </>
        );
      }}
    </Field>
  );
}
