import { z } from 'zod';
import { careTypeField, personSchema } from '../basics';
import { dayField, idField, instantField, textField, versionField } from '../contract';
import { FORMER_MEMBER, wordsOfName } from '../display/names';
import { reviewHighlightField, shortcomingField } from './highlights';

export const REVIEW_TEXT_LIMIT = 1000;
export const REVIEW_EDIT_HOURS = 48;
/** A rate from fewer sessions than this says nothing, so none is shown. */
export const SESSIONS_FOR_RATES = 5;

export const starsField = z.int('Choose from 1 to 5 stars').min(1).max(5);

/** With fewer stars, a review is asked what went wrong. */
export const isPleased = (stars: number): boolean => stars >= 4;

export const reviewInput = z.object({
  stars: starsField,
  highlights: z.array(reviewHighlightField).max(20).default([]),
  text: textField(REVIEW_TEXT_LIMIT).default(''),
  // An edit that leaves out one of these three keeps it.
  shortcomings: z.array(shortcomingField).max(20).optional(),
  /** For the caregiver alone. */
  privateNote: textField(REVIEW_TEXT_LIMIT).optional(),
  /** For the operators alone, who get it as a report. Once sent, it is final. */
  wordToOperators: textField(REVIEW_TEXT_LIMIT).optional(),
});

export const publicReviewSchema = z.object({
  id: idField,
  /** A first name and an initial. */
  signature: z.string(),
  isOwn: z.boolean(),
  stars: starsField,
  highlights: z.array(reviewHighlightField),
  shortcomings: z.array(shortcomingField).optional(),
  text: z.string(),
  /** Empty for everyone but its author and the caregiver. */
  privateNote: z.string().optional(),
  /** Its text and reply went when its author left. */
  wordsWithdrawn: z.boolean(),
  careType: careTypeField,
  /** The first day of the month in which it was written. */
  month: dayField,
  edited: z.boolean(),
  version: versionField,
  /** How many sessions this family has completed with the caregiver. */
  familySessions: z.int(),
  reply: z.string().nullable(),
  canReply: z.boolean(),
});
export type PublicReview = z.output<typeof publicReviewSchema>;

const ownReviewSchema = publicReviewSchema
  .pick({
    id: true,
    stars: true,
    highlights: true,
    shortcomings: true,
    text: true,
    privateNote: true,
    reply: true,
  })
  .extend({
    /** Null once it can no longer be edited. */
    editableUntil: instantField.nullable(),
    removed: z.boolean(),
    wordToOperators: z.string().optional(),
  });

/** A completed session as its client sees it when reviewing. `id` is the session's. */
export const reviewableSessionSchema = z.object({
  id: idField,
  jobId: idField,
  caregiver: personSchema,
  careType: careTypeField,
  start: instantField,
  timeZone: z.string(),
  canBookAgain: z.boolean(),
  review: ownReviewSchema.nullable(),
});
export type ReviewableSession = z.output<typeof reviewableSessionSchema>;

export const attendanceRecordSchema = z.object({
  sessions: z.int(),
  families: z.int(),
  returningFamilies: z.int(),
  onTimePercent: z.int().nullable(),
  /** In the last 12 months, like `lateCancellations`. */
  noShows: z.int(),
  lateCancellations: z.int(),
});
export type AttendanceRecord = z.output<typeof attendanceRecordSchema>;

export const reputationSchema = z.object({
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  reviewingFamilies: z.int(),
  /** How many reviews give one star, two, and so on. */
  starCounts: z.array(z.int()),
  highlights: z.array(z.object({ highlight: reviewHighlightField, count: z.int() })),
  careTypes: z.array(careTypeField),
  record: attendanceRecordSchema,
  latest: z.array(publicReviewSchema),
});
export type Reputation = z.output<typeof reputationSchema>;

/** "Dana W." for Dana Whitfield. */
export function reviewSignature(displayName: string): string {
  if (displayName === FORMER_MEMBER) return displayName;
  const [first = '', ...others] = wordsOfName(displayName).flatMap((word) => word.split(' '));
  const initial = others.at(-1)?.match(/\p{L}\p{M}*/u)?.[0];
  return initial ? `${first} ${initial.toUpperCase()}.` : first;
}
