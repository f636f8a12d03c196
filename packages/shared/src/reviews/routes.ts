import { z } from 'zod';
import { careTypeField } from '../basics';
import {
  defineRoute,
  EITHER_SIDE,
  idParams,
  pageOf,
  pageQuery,
  queryNumber,
  textField,
  versionField,
} from '../contract';
import {
  publicReviewSchema,
  reputationSchema,
  REVIEW_EDIT_HOURS,
  REVIEW_TEXT_LIMIT,
  reviewableSessionSchema,
  reviewInput,
  starsField,
} from './review';

const draftCheck = {
  method: 'POST',
  repeatable: 'look-up',
  body: z.object({ text: textField(REVIEW_TEXT_LIMIT) }),
  response: z.object({ details: z.array(z.string()) }),
} as const;

export const reviewRoutes = {
  ofSession: defineRoute({
    method: 'GET',
    path: '/sessions/:id/review',
    summary: 'A completed session of mine, with my review if there is one',
    access: ['client'],
    params: idParams,
    response: reviewableSessionSchema,
  }),
  submit: defineRoute({
    method: 'POST',
    path: '/sessions/:id/review',
    summary: 'Review a completed session, once',
    access: ['client'],
    params: idParams,
    body: reviewInput,
    response: reviewableSessionSchema,
  }),
  edit: defineRoute({
    method: 'PUT',
    path: '/sessions/:id/review',
    summary: `Change my review, within ${REVIEW_EDIT_HOURS} hours and before a reply`,
    access: ['client'],
    params: idParams,
    body: reviewInput,
    response: reviewableSessionSchema,
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/reviews',
    summary: 'The sessions I have reviewed, latest review first',
    access: ['client'],
    query: pageQuery,
    response: pageOf(reviewableSessionSchema),
  }),
  prompt: defineRoute({
    method: 'GET',
    path: '/me/review-prompt',
    summary: 'The latest session that I am asked to review',
    access: ['client'],
    response: z.object({ session: reviewableSessionSchema.nullable() }),
  }),
  dismissPrompt: defineRoute({
    method: 'DELETE',
    path: '/sessions/:id/review-prompt',
    summary: 'Stop asking me to review this session',
    access: ['client'],
    params: idParams,
  }),
  reputation: defineRoute({
    method: 'GET',
    path: '/caregivers/:id/reputation',
    summary: "A caregiver's rating, attendance record and latest reviews",
    access: EITHER_SIDE,
    params: idParams,
    response: reputationSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/caregivers/:id/reviews',
    summary: "A caregiver's reviews",
    access: EITHER_SIDE,
    params: idParams,
    query: pageQuery.extend({
      stars: queryNumber(starsField).optional(),
      careType: careTypeField.optional(),
      sort: z.enum(['newest', 'oldest', 'highest', 'lowest']).default('newest'),
    }),
    response: pageOf(publicReviewSchema),
  }),
  checkReview: defineRoute({
    ...draftCheck,
    path: '/me/review-check',
    summary: 'The words of a draft review that would identify my family. Nothing is stored',
    access: ['client'],
  }),
  checkReply: defineRoute({
    ...draftCheck,
    path: '/reviews/:id/reply-check',
    summary: 'The words of a draft reply that would identify the family. Nothing is stored',
    access: ['caregiver'],
    params: idParams,
  }),
  reply: defineRoute({
    method: 'POST',
    path: '/reviews/:id/reply',
    summary: 'Reply to a review of me, once',
    access: ['caregiver'],
    params: idParams,
    body: z.object({
      text: textField(REVIEW_TEXT_LIMIT, 'Write your reply'),
      version: versionField.optional(),
    }),
  }),
};
