import { z } from 'zod';
import { careTypeField, plainCharacters } from '../basics';
import { dayField, idField, instantField, textField } from '../contract';
import { attachmentSchema } from '../media';

export const CLAIM_LIMIT = 20;
export const CLAIM_DETAILS_LIMIT = 500;
export const EXPIRY_WARNING_DAYS = 30;

/** A calendar month, as "2024-09". */
const monthField = z
  .string('Choose a month and year')
  .regex(/^(19[4-9]|20\d)\d-(0[1-9]|1[0-2])$/, 'Choose a month and year');

const refereeSchema = z.object({
  name: textField(80, "Enter your referee's name"),
  contact: textField(120, "Enter your referee's phone number or email")
    .overwrite(plainCharacters)
    .refine(
      (contact) => /\S@\S/.test(contact) || contact.replace(/\D/g, '').length >= 7,
      'Enter a full phone number or email address'
    ),
});

export const experienceClaimSchema = z
  .object({
    kind: z.literal('experience'),
    title: textField(80, 'Say what your role was'),
    careType: careTypeField,
    details: textField(CLAIM_DETAILS_LIMIT).default(''),
    startMonth: monthField,
    /** Null while the role goes on. */
    endMonth: monthField.nullable(),
    referee: refereeSchema.nullable().default(null),
    evidenceId: idField.nullable().default(null),
  })
  .refine(({ startMonth, endMonth }) => endMonth === null || endMonth >= startMonth, {
    path: ['endMonth'],
    error: "The end can't be before the start",
  })
  .refine(({ referee, evidenceId }) => referee !== null || evidenceId !== null, {
    path: ['evidenceId'],
    error: 'Add a document or a referee, so that we can check this',
  });

export const certificationClaimSchema = z.object({
  kind: z.literal('certification'),
  title: textField(80, 'Enter the name of the certification'),
  issuer: textField(80).default(''),
  expiresOn: dayField.nullable().default(null),
  evidenceId: idField.nullable().refine(Boolean, 'Add the certificate as a PDF or a photo'),
});

/** Something that a caregiver states and an operator can verify. */
export const claimEntrySchema = z.discriminatedUnion(
  'kind',
  [experienceClaimSchema, certificationClaimSchema],
  'Choose experience or certification'
);
export type ClaimEntry = z.output<typeof claimEntrySchema>;
export type ClaimKind = ClaimEntry['kind'];

export const checkMethodField = z.enum(['document', 'referee'], 'Say what you checked');
export type CheckMethod = z.output<typeof checkMethodField>;

const claimStatusField = z.enum(['submitted', 'verified', 'rejected', 'expired']);
export type ClaimStatus = z.output<typeof claimStatusField>;

/** A claim as families see it. Fields of the other kind are empty or null. */
export const shownClaimSchema = z.object({
  id: idField,
  kind: z.enum(['experience', 'certification']),
  status: claimStatusField,
  title: z.string(),
  careType: careTypeField.nullable(),
  details: z.string(),
  startMonth: z.string().nullable(),
  endMonth: z.string().nullable(),
  issuer: z.string(),
  expiresOn: z.string().nullable(),
  checkedBy: checkMethodField.nullable(),
  /** The day of the check, where the caregiver lives. */
  checkedOn: z.string().nullable(),
});
export type ShownClaim = z.output<typeof shownClaimSchema>;

/** A claim as its owner and operators see it. */
export const fullClaimSchema = shownClaimSchema.extend({
  version: z.int(),
  submittedAt: instantField,
  referee: z.object({ name: z.string(), contact: z.string() }).nullable(),
  evidence: attachmentSchema.nullable(),
  /** Kept through a resubmission, so that the next operator sees it. */
  rejectionReason: z.string().nullable(),
});
export type FullClaim = z.output<typeof fullClaimSchema>;
export type FullClaimReply = z.input<typeof fullClaimSchema>;
