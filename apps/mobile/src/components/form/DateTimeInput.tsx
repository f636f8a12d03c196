import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayAndTimeText, dayText, HOUR_MS, timeText } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useColours, useScheme } from '@/theme';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Layout';
import { Sheet } from '../overlays/Sheet';
import { PickerBox } from './TextBox';

const MODES = {
  date: { icon: 'calendar-outline', placeholder: 'Choose a date', write: dayText },
  time: { icon: 'time-outline', placeholder: 'Choose a time', write: timeText },
  datetime: {
    icon: 'calendar-outline',
    placeholder: 'Choose a date and time',
    write: dayAndTimeText,
  },
} as const;

export interface DateTimeLimits {
  minimumDate?: Date;
  maximumDate?: Date;
  /** Where the picker opens while nothing is chosen, if not at the next whole hour. */
  opensAt?: Date;
}

interface Props extends DateTimeLimits {
  label: string;
  mode: keyof typeof MODES;
  value: Date | undefined;
  onChange: (value: Date) => void;
  onClear?: () => void;
  /** The zone whose clocks the picker shows; the phone's own without it. */
  timeZone?: string;
  invalid?: boolean;
}

export function nextWholeHour(earliest?: Date): Date {
  return new Date(Math.ceil(Math.max(Date.now(), earliest?.getTime() ?? 0) / HOUR_MS) * HOUR_MS);
}

/** The system's own picker: dialogs on Android, and wheels in a sheet on iOS. */
export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  onClear,
  timeZone,
  invalid,
  minimumDate,
  maximumDate,
  opensAt,
}: Props): ReactElement {
  const { icon, placeholder, write } = MODES[mode];
  const { action } = useColours();
  const scheme = useScheme();
  const [draft, setDraft] = useState<Date>();
  const common = { minimumDate, maximumDate, timeZoneName: timeZone };

  // Android has no dialog for both, so the time is asked for after the date.
  function askAndroid(step: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      ...common,
      mode: step,
      value: from,
      onValueChange: (_, chosen) =>
        step === 'date' && mode === 'datetime' ? askAndroid('time', chosen) : onChange(chosen),
    });
  }

  function open(): void {
    const wanted = value ?? opensAt ?? nextWholeHour(minimumDate);
    const from = new Date(
      Math.min(Math.max(+wanted, +(minimumDate ?? wanted)), +(maximumDate ?? Infinity))
    );
    Keyboard.dismiss();
    if (Platform.OS === 'android') askAndroid(mode === 'time' ? 'time' : 'date', from);
    else setDraft(from);
  }

  return (
    <Row gap={4}>
      <Column grow>
        <PickerBox
          label={label}
          icon={icon}
          value={value && write(value, timeZone)}
          placeholder={placeholder}
          invalid={invalid}
          onPress={open}
        />
      </Column>
      {value && onClear && (
        <IconButton
          icon="close-circle"
          colour="caption"
          label={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
        />
      )}
      {draft && (
        <Sheet
          visible
          title={label}
          onClose={() => setDraft(undefined)}
          footer={
            <Button
              label="Done"
              onPress={() => {
                onChange(draft);
                setDraft(undefined);
              }}
            />
          }
        >
          <Column align="center">
            <DateTimePicker
              {...common}
              mode={mode}
              display="spinner"
              value={draft}
              onValueChange={(_, chosen) => setDraft(chosen)}
              accentColor={action}
              themeVariant={scheme}
            />
          </Column>
        </Sheet>
      )}
    </Row>
  );
}
