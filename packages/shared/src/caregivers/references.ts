import { z } from 'zod';
import { emailField } from '../accounts';
import { defineRoute, idParams, textField } from '../contract';

export const REFERENCE_LINK_DAYS = 14;
/** How long a reference is left in peace before the link can be sent again. */
export const REFERENCE_REMINDER_DAYS = 2;
export const REFERENCE_WORDS_LIMIT = 400;

/** The email in a reference's contact details, which may also hold a name or a phone number. */
export function referenceEmailIn(contact: string): string | undefined {
  const word = contact.split(/[\s<>(),;:/]+/).find((each) => each.includes('@'));
  return emailField.safeParse(word?.replace(/\.$/, '')).data;
}

/** What a reference said. Only operators read it whole. */
export const referenceAnswerSchema = z.object({
  /** The caregiver's name at the time. */
  about: z.string(),
  confirms: z.boolean(),
  text: z.string(),
  /** They agreed to their words being shown on the profile. */
  mayShow: z.boolean(),
  signedAs: z.string(),
  givenOn: z.string(),
});
export type ReferenceAnswer = z.output<typeof referenceAnswerSchema>;

export function hasWordsToShow(answer: ReferenceAnswer | null | undefined): boolean {
  return Boolean(answer?.confirms && answer.mayShow && answer.text);
}

export const referenceFormSchema = z
  .object({
    confirms: z.stringbool('Choose an answer'),
    text: textField(REFERENCE_WORDS_LIMIT).default(''),
    mayShow: z.stringbool().optional().catch(undefined),
    signedAs: textField(40).default(''),
  })
  // The link works once, so a question skipped by mistake would hide the words for good.
  .refine(({ confirms, text, mayShow }) => !confirms || !text || mayShow !== undefined, {
    path: ['mayShow'],
    error: 'Choose whether families may read your words',
  })
  .refine(({ mayShow, text, signedAs }) => !mayShow || !text || signedAs !== '', {
    path: ['signedAs'],
    error: 'Enter the name to show with your words',
  })
  .transform(({ mayShow = false, ...form }) => ({ ...form, mayShow }));
export type ReferenceForm = z.output<typeof referenceFormSchema>;

const link = {
  path: '/reference/:token',
  access: 'public',
  params: z.object({ token: z.string().max(100) }),
  produces: 'text/html',
} as const;

export const referenceRoutes = {
  ask: defineRoute({
    method: 'POST',
    path: '/me/caregiver/claims/:id/reference-link',
    summary: "Mails a new link to a role's reference, who has not answered yet",
    access: ['caregiver'],
    params: idParams,
  }),
  page: defineRoute({ ...link, method: 'GET', summary: 'The page on which a reference answers' }),
  answer: defineRoute({
    ...link,
    method: 'POST',
    summary: "That page's form, which can be sent once",
    body: z.record(z.string(), z.string()),
  }),
};
