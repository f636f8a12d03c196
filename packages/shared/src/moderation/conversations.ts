import { z } from 'zod';
import { defineRoute, idField, idParams, instantField } from '../contract';

/** How far an operator can read to either side of what was reported or disputed. */
export const CONVERSATION_REACH = 25;

const excerptSchema = z.object({
  messages: z.array(
    z.object({
      id: idField,
      senderName: z.string(),
      text: z.string(),
      imageUrl: z.string().nullable(),
      removed: z.boolean(),
      reported: z.boolean(),
      sentAt: instantField,
    })
  ),
  /** How many messages are left out on each side. */
  earlier: z.int(),
  later: z.int(),
});
export type ConversationExcerpt = z.output<typeof excerptSchema>;

export const conversationRoutes = {
  ofReport: defineRoute({
    method: 'POST',
    path: '/operator/reports/:id/conversation',
    summary: 'Read the chat around an open report of a message, session or person. This is logged',
    access: ['operator'],
    repeatable: true,
    params: idParams,
    response: excerptSchema,
  }),
  ofDispute: defineRoute({
    method: 'POST',
    path: '/operator/disputes/:id/conversation',
    summary: 'Read the chat around the session of an open dispute. This is logged',
    access: ['operator'],
    repeatable: true,
    params: idParams,
    response: excerptSchema,
  }),
};
