import { z } from 'zod';
import { looksBlank } from '../basics/typed-text';

export const idField = z.uuid('That link or reference is not valid').toLowerCase();
export const idParams = z.object({ id: idField });

const isPlausibleYear = (text: string): boolean => text >= '1900' && text < '2200';

export const instantField = z.codec(
  z.iso
    .datetime({ offset: true, error: 'Choose a date and time' })
    .refine(isPlausibleYear, 'Check the year'),
  z.date(),
  { decode: (text) => new Date(text), encode: (date) => date.toISOString() }
);

/** A calendar day with no zone, as "2027-03-12". */
export const dayField = z.iso.date('Choose a date').refine(isPlausibleYear, 'Check the year');

/** 0 is Sunday. */
export const weekdayField = z.int().min(0).max(6);

/** Counts as PostgreSQL does, by code point, so a counter on screen agrees with the server. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Text that a person types. It may be empty unless `required` gives the message for that. */
export function textField(max: number, required?: string): z.ZodString {
  // A browser sends each line break as two characters, though it counts it as one.
  const trimmed = z
    .string(required)
    .overwrite((text) => (looksBlank(text) ? '' : text.trim().replaceAll('\r\n', '\n')));
  return (required ? trimmed.min(1, required) : trimmed).refine(
    (text) => countCharacters(text) <= max,
    `Use ${max.toLocaleString('en')} characters or fewer`
  );
}

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** A number that arrives as text in a query string. */
export function queryNumber<S extends z.ZodType<number, number>>(
  schema: S
): z.ZodPipe<z.ZodCoercedNumber<number>, S> {
  return z.pipe(z.coerce.number<number>(), schema);
}

/** A list that arrives in a query string with commas between its items. */
export function queryList<S extends z.ZodType>(
  item: S,
  most: number
): z.ZodType<z.output<S>[], z.input<S>[]> {
  return z.preprocess(
    (given: unknown) => (typeof given === 'string' ? (given.match(/[^,\s]+/g) ?? []) : given),
    z.array(item).max(most)
  ) as z.ZodType<z.output<S>[], z.input<S>[]>;
}
