import { z } from 'zod';
import { plainCharacters } from '../basics';
import { defineRoute, idField, idParams, textField } from '../contract';

export const EMERGENCY_CONTACTS_PER_FAMILY = 5;
export const CARE_DETAIL_LENGTH = 500;

const NUMBER_AND_EXTENSION =
  /^([+(]*\d{0,6}[\s\d)]{0,8}\/)?([+\d\s().‐-―-]+?)(?:,? ?(?:x|ext\.?) ?(\d{1,6}))?$/i;

/** What a phone dials for a number as it was typed. Landlines and short numbers count too. */
export function diallingOf(typed: string): string | undefined {
  const [, area = '', rest = '', extension] = NUMBER_AND_EXTENSION.exec(typed) ?? [];
  // "+44 (0)20" shows a zero that is dialled only without the country's code.
  const number = `${area}${rest}`.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');
  // A slash follows an area code, or else parts two numbers.
  if (area.replace(/\D/g, '').length > 6 || !/^\+?\d{3,15}$/.test(number)) return undefined;
  return extension ? `${number},${extension}` : number;
}

const callableField = (required?: string): z.ZodString =>
  textField(40, required)
    .overwrite(plainCharacters)
    .refine((typed) => !typed || diallingOf(typed), 'Enter one phone number, in digits');

/** Part of a dependant. An edit that leaves one out keeps it. */
export const careDetailFields = {
  allergies: textField(CARE_DETAIL_LENGTH).optional(),
  medicines: textField(CARE_DETAIL_LENGTH).optional(),
  // These three are kept only for a pet.
  species: textField(60).optional(),
  vetName: textField(80).optional(),
  vetPhone: callableField().optional(),
};

export const emergencyContactInput = z.object({
  name: textField(60, 'Enter a name'),
  relationship: textField(60),
  phone: callableField('Enter a phone number'),
});
export const emergencyContactSchema = emergencyContactInput.extend({ id: idField });
export type EmergencyContactDetails = z.input<typeof emergencyContactSchema>;

export const emergencyContactRoutes = {
  add: defineRoute({
    method: 'POST',
    path: '/family/emergency-contacts',
    summary: 'Add someone whom a booked caregiver can call',
    access: ['client'],
    adds: 'emergency contact',
    body: emergencyContactInput,
    response: emergencyContactSchema,
  }),
  edit: defineRoute({
    method: 'PUT',
    path: '/family/emergency-contacts/:id',
    summary: 'Change an emergency contact',
    access: ['client'],
    params: idParams,
    body: emergencyContactInput,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/family/emergency-contacts/:id',
    summary: 'Remove an emergency contact',
    access: ['client'],
    params: idParams,
  }),
};
