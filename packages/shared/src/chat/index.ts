import { z } from 'zod';
import { personSchema } from '../basics';
import {
  defineRoute,
  EITHER_SIDE,
  idField,
  instantField,
  pageOf,
  pageQuery,
  textField,
  type SocketEvent,
  type SocketRequest,
} from '../contract';
import { photoSchema } from '../media';

export const LONGEST_MESSAGE = 2000;
/** Unread counts stop here, and the app shows "99+". */
export const MOST_UNREAD_MESSAGES = 100;

/** A message's place in its thread, counted from 1 with no gaps. */
export const messagePositionField = z.int32().min(1);

const messageSchema = z.object({
  id: idField,
  localId: z.string(),
  position: messagePositionField,
  senderId: idField,
  recipientId: idField,
  text: z.string(),
  image: photoSchema.nullable(),
  /** Taken down by an operator, or erased with its sender's account. */
  removed: z.boolean(),
  sentAt: instantField,
  readAt: instantField.nullable(),
});
export type ThreadMessage = z.input<typeof messageSchema>;

const threadSchema = z.object({
  id: idField,
  person: personSchema,
  /** False after a block, or once the other account is suspended or deleted. */
  canSend: z.boolean(),
  unread: z.int(),
  lastMessageAt: instantField,
  lastMessage: messageSchema.pick({ senderId: true, text: true, removed: true }).nullable(),
});
export type ThreadSummary = z.input<typeof threadSchema>;

const underWaySchema = z.object({
  kind: z.enum(['session', 'invitation', 'application']),
  /** Of the session, or else of the job. */
  id: idField,
  start: instantField,
  timeZone: z.string(),
});
export type UnderWay = z.input<typeof underWaySchema>;

const personParams = z.object({ personId: idField });

export const chatRoutes = {
  threads: defineRoute({
    method: 'GET',
    path: '/chats',
    summary: "The caller's threads, the latest first",
    access: EITHER_SIDE,
    query: pageQuery,
    response: pageOf(threadSchema),
  }),
  unread: defineRoute({
    method: 'GET',
    path: '/chats/unread',
    summary: `How many messages the caller has not read, up to ${MOST_UNREAD_MESSAGES}`,
    access: EITHER_SIDE,
    response: z.object({ count: z.int() }),
  }),
  thread: defineRoute({
    method: 'GET',
    path: '/chats/:personId',
    summary:
      "The caller's thread with a person; null until an enquiry, application or invitation opens one",
    access: EITHER_SIDE,
    params: personParams,
    response: z.object({
      thread: threadSchema.nullable(),
      /** The pair's next session, or else a job that awaits an answer. */
      underWay: underWaySchema.nullish(),
    }),
  }),
  history: defineRoute({
    method: 'GET',
    path: '/chats/:personId/messages',
    summary: "The caller's messages with a person, newest first",
    access: EITHER_SIDE,
    params: personParams,
    query: pageQuery,
    response: pageOf(messageSchema),
  }),
};

/** Safe to repeat: the same `localId` always answers with the message that it first made. */
export const sendMessageRequest = {
  name: 'message:send',
  access: EITHER_SIDE,
  body: z
    .object({
      localId: z.string().regex(/^[\w-]{8,64}$/, 'Use 8 to 64 letters, digits or dashes'),
      recipientId: idField,
      text: textField(LONGEST_MESSAGE).default(''),
      imageId: idField.optional(),
      /** From a client to a caregiver with whom they have no thread, it opens one as an enquiry. */
      mayEnquire: z.boolean().default(false),
    })
    .refine(({ text, imageId }) => text !== '' || imageId !== undefined, {
      path: ['text'],
      error: 'Write a message or add a photo',
    }),
  response: messageSchema,
} satisfies SocketRequest;

export const markMessagesReadRequest = {
  name: 'message:read',
  access: EITHER_SIDE,
  body: z.object({ senderId: idField, upTo: messagePositionField }),
  response: z.object({}),
} satisfies SocketRequest;

/** Goes to both people. A message that an operator removes is announced again, emptied. */
export const newMessageEvent = {
  name: 'message:new',
  payload: messageSchema,
} satisfies SocketEvent;

/** The name or standing of someone with whom the member has a thread changed, or a block did. */
export const contactUpdateEvent = {
  name: 'contact:update',
  payload: z.object({}),
} satisfies SocketEvent;

export const messagesReadEvent = {
  name: 'message:read',
  payload: z.object({
    senderId: idField,
    recipientId: idField,
    upTo: messagePositionField,
    readAt: instantField,
  }),
} satisfies SocketEvent;
