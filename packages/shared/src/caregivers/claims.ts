import { z } from 'zod';
import { careTypeField, plainCharacters } from '../basics';
import { dayField, idField, instantField, textField } from '../contract';
import { attachmentSchema, type UploadPurpose } from '../media';
import {
  certificateTypeField,
  roleTagField,
  roleTagsField,
  tagsFitting,
  UNFIT_TAGS,
} from './credentials';

export const CLAIM_LIMIT = 20;
export const CLAIM_DETAILS_LIMIT = 500;
export const EXPIRY_WARNING_DAYS = 30;
/** How long an ID or a background report is kept while a better scan is awaited. */
export const SCAN_WAIT_DAYS = 14;

/** A calendar month, as "2024-09". */
const monthField = z
  .string('Choose a month and year')
  .regex(/^(19[4-9]|20\d)\d-(0[1-9]|1[0-2])$/, 'Choose a month and year');

const refereeSchema = z.object({
  name: textField(80, "Enter your reference's name"),
  contact: textField(120, "Enter your reference's phone number or email")
    .overwrite(plainCharacters)
    .refine(
      (contact) => /\S@\S/.test(contact) || contact.replace(/\D/g, '').length >= 7,
      'Enter a full phone number or email address'
    ),
});

const fileField = (missing: string): z.ZodNullable<typeof idField> =>
  idField.nullable().refine(Boolean, missing);

const experienceClaimSchema = z
  .object({
    kind: z.literal('experience'),
    title: textField(80, 'Say what your role was'),
    careType: careTypeField,
    /** Left out, they stay as they were. */
    tags: roleTagsField.optional(),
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
  .refine(({ careType, tags = [] }) => tagsFitting(careType, tags).length === tags.length, {
    path: ['tags'],
    error: UNFIT_TAGS,
  })
  .refine(({ referee, evidenceId }) => referee !== null || evidenceId !== null, {
    path: ['evidenceId'],
    error: 'Add a document or a reference, so that we can check this',
  });

const certificationClaimSchema = z.object({
  kind: z.literal('certification'),
  title: textField(80, 'Enter the name of the certification'),
  /** Left out or null, it stays as it was. */
  certificateType: certificateTypeField.nullish(),
  issuer: textField(80).default(''),
  expiresOn: dayField.nullable().default(null),
  evidenceId: fileField('Add the certificate as a PDF or a photo'),
});

const identityClaimSchema = z.object({
  kind: z.literal('identity'),
  evidenceId: fileField('Add a photo of your ID'),
  selfieId: fileField('Add a selfie'),
});

const backgroundReportClaimSchema = z.object({
  kind: z.literal('background_report'),
  issuer: textField(80, 'Enter who issued the report'),
  issuedOn: dayField,
  evidenceId: fileField('Add the report as a PDF or a photo'),
});

/** Something that a caregiver states and an operator can verify. */
export const claimEntrySchema = z.discriminatedUnion(
  'kind',
  [
    experienceClaimSchema,
    certificationClaimSchema,
    identityClaimSchema,
    backgroundReportClaimSchema,
  ],
  'Choose experience, certification, identity or background_report'
);
export type ClaimEntry = z.output<typeof claimEntrySchema>;
export type ClaimKind = ClaimEntry['kind'];

/** What each kind's `evidenceId` must have been uploaded as. */
export const EVIDENCE_PURPOSES: Record<ClaimKind, UploadPurpose> = {
  experience: 'evidence',
  certification: 'evidence',
  identity: 'id_document',
  background_report: 'background_report',
};

export const checkMethodField = z.enum(['document', 'referee'], 'Say what you checked');
export type CheckMethod = z.output<typeof checkMethodField>;

const claimStatusField = z.enum(['submitted', 'verified', 'rejected', 'expired']);
export type ClaimStatus = z.output<typeof claimStatusField>;

/** A role or a certificate as families see it. Fields of the other kind are empty or null. */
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
  /** Null for a certificate that nobody has typed yet. */
  certificateType: certificateTypeField.nullable().default(null),
  tags: z.array(roleTagField).default([]),
  /** What a verified role's reference wrote and agreed to have shown. */
  referenceWords: z
    .object({ text: z.string(), signedAs: z.string(), givenOn: z.string() })
    .nullable()
    .default(null),
});
export type ShownClaim = z.input<typeof shownClaimSchema>;

/** Families learn of these only while they are verified. */
export const personalChecksSchema = z.object({
  identity: z.object({ checkedOn: z.string() }).nullable().default(null),
  backgroundReport: z
    .object({
      issuer: z.string(),
      issuedOn: z.string(),
      checkedOn: z.string(),
      lapsesOn: z.string(),
    })
    .nullable()
    .default(null),
});

/** A claim as its owner and operators see it. */
export const fullClaimSchema = shownClaimSchema.extend({
  /** The server makes a `cover_photo` claim when someone whose identity is verified changes theirs. */
  kind: z.enum(['experience', 'certification', 'identity', 'background_report', 'cover_photo']),
  version: z.int(),
  submittedAt: instantField,
  referee: z.object({ name: z.string(), contact: z.string() }).nullable(),
  /** When the reference's link was mailed. */
  referenceAskedAt: instantField.nullable().default(null),
  referenceAnswered: z.boolean().default(false),
  /** A background report's date. It lapses on `expiresOn`. */
  issuedOn: z.string().nullable().default(null),
  evidence: attachmentSchema.nullable(),
  selfie: attachmentSchema.nullable().default(null),
  /** Why a pending claim waits for its owner to send a new file. */
  scanRequest: z.string().nullable().default(null),
  /** Kept through a resubmission, so that the next operator sees it. */
  rejectionReason: z.string().nullable(),
  /** That rejection took a badge away. */
  takenBack: z.boolean().default(false),
});
export type FullClaim = z.output<typeof fullClaimSchema>;
export type FullClaimReply = z.input<typeof fullClaimSchema>;
