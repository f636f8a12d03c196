import { z } from 'zod';
import { personSchema } from '../basics';
import { dayField, defineRoute, EITHER_SIDE, idField, idParams, instantField } from '../contract';

export const FAMILY_QUESTION_DAYS = 14;
/** What is shown of a family changes only once this many more caregivers have answered. */
export const CAREGIVERS_PER_STEP = 3;

const familyTagField = z.enum(
  ['as_described', 'home_on_time', 'respectful'],
  'Choose from the tags offered'
);
export type FamilyTag = z.output<typeof familyTagField>;
export const FAMILY_TAGS = familyTagField.options;

export const familyTagNames: Record<FamilyTag, string> = {
  as_described: 'As described',
  home_on_time: 'Home on time',
  respectful: 'Respectful',
};

const familyRecordSchema = z.object({
  /** The first day of the month. */
  memberSince: dayField,
  emailConfirmed: z.boolean(),
  phoneConfirmed: z.boolean(),
  sessionsPaid: z.int(),
  /** Those who have completed more than one session here. */
  returningCaregivers: z.int(),
  /** In the last 12 months. */
  lateCancellations: z.int(),
  /** Praise, or null. Too few answers and poor answers look alike. */
  line: z.string().nullable(),
});
export type FamilyRecordFacts = z.output<typeof familyRecordSchema>;

/** `id` is the session's. */
const familyQuestionSchema = z.object({
  id: idField,
  family: personSchema,
  start: instantField,
  timeZone: z.string(),
});
export type OpenFamilyQuestion = z.input<typeof familyQuestionSchema>;

export const familyRecordRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/families/:id/record',
    summary: 'What is counted of a family. A client reads only their own',
    access: EITHER_SIDE,
    params: idParams,
    response: familyRecordSchema,
  }),
  questions: defineRoute({
    method: 'GET',
    path: '/me/family-questions',
    summary: 'The sessions of which I am asked "Would you work here again?", latest first',
    access: ['caregiver'],
    response: z.object({ items: z.array(familyQuestionSchema) }),
  }),
  answer: defineRoute({
    method: 'PUT',
    path: '/sessions/:id/family-question',
    summary: `Answer, or change my answer, within ${FAMILY_QUESTION_DAYS} days. Nobody can read it`,
    access: ['caregiver'],
    params: idParams,
    body: z.object({
      wouldReturn: z.boolean('Choose yes or no'),
      tags: z.array(familyTagField).max(FAMILY_TAGS.length).default([]),
    }),
  }),
  skip: defineRoute({
    method: 'DELETE',
    path: '/sessions/:id/family-question',
    summary: 'Stop asking me about this session',
    access: ['caregiver'],
    params: idParams,
  }),
};
