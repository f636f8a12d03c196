import type { ReactElement } from 'react';

const FIELDS = {
  date: { type: 'date', from: 0, to: 10 },
  time: { type: 'time', from: 11, to: 16 },
  datetime: { type: 'datetime-local', from: 0, to: 16 },
};

interface PickerProps {
  value: Date;
  mode?: keyof typeof FIELDS;
  timeZoneName?: string;
  accessibilityLabel?: string;
  onValueChange?(event: object, date: Date): void;
}

function wallClock(instant: Date, timeZone?: string): string {
  return instant.toLocaleString('sv', { timeZone }).replace(' ', 'T').slice(0, 16);
}

function instantOf(wall: string, timeZone?: string): Date {
  const wanted = Date.parse(`${wall}Z`);
  const corrected = (guess: number): number =>
    guess + wanted - Date.parse(`${wallClock(new Date(guess), timeZone)}Z`);
  // The second pass settles a first guess that fell on the other side of a clock change.
  return new Date(corrected(corrected(wanted)));
}

export default function DateTimePicker({
  value,
  mode = 'date',
  timeZoneName,
  accessibilityLabel = 'Date and time picker',
  onValueChange,
}: PickerProps): ReactElement {
  const { type, from, to } = FIELDS[mode];
  const wall = wallClock(value, timeZoneName);
  return (
    <input
      key={mode}
      type={type}
      data-testid="date-time-picker"
      aria-label={accessibilityLabel}
      defaultValue={wall.slice(from, to)}
      style={{
        alignSelf: 'center',
        font: '20px system-ui',
        padding: 12,
        border: 0,
        borderRadius: 8,
      }}
      onChange={({ target }) => {
        const typed = wall.slice(0, from) + target.value + wall.slice(to);
        if (/^[12]\d{3}-.{11}$/.test(typed)) onValueChange?.({}, instantOf(typed, timeZoneName));
      }}
    />
  );
}

export const DateTimePickerAndroid = undefined;
