import { z } from 'zod';
import { ownProfileSchema } from '../caregivers';
import {
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  textField,
} from '../contract';
import { dependantOutlineSchema, familyProfileInput } from '../families';

const NOTE_LIMIT = 2000;

/** Both are null for someone who has set up neither, or has left. */
const profileOnFileSchema = z.object({
  caregiver: ownProfileSchema.omit({ claims: true }).nullable(),
  /** As any caregiver may know a family: no street, names or care notes. */
  family: familyProfileInput
    .omit({ address: true })
    .extend({ dependants: z.array(dependantOutlineSchema) })
    .nullable(),
});
export type ProfileOnFile = z.output<typeof profileOnFileSchema>;

const memberNoteSchema = z.object({
  id: idField,
  text: z.string(),
  operatorName: z.string(),
  createdAt: instantField,
});
export type SignedNote = z.output<typeof memberNoteSchema>;

export const memberFileRoutes = {
  profile: defineRoute({
    method: 'GET',
    path: '/operator/members/:id/profile',
    summary: "A member's profile, even while it is hidden from other members",
    access: ['operator'],
    params: idParams,
    response: profileOnFileSchema,
  }),
  notes: defineRoute({
    method: 'GET',
    path: '/operator/members/:id/notes',
    summary: "Operators' notes on a member, newest first",
    access: ['operator'],
    params: idParams,
    query: pageQuery,
    response: pageOf(memberNoteSchema),
  }),
  addNote: defineRoute({
    method: 'POST',
    path: '/operator/members/:id/notes',
    summary: 'Keep a note on a member, which only operators see',
    access: ['operator'],
    adds: 'note',
    params: idParams,
    body: z.object({ text: textField(NOTE_LIMIT, 'Write your note') }),
    response: z.object({ id: idField }),
  }),
  removeNote: defineRoute({
    method: 'DELETE',
    path: '/operator/member-notes/:id',
    summary: 'Remove a note',
    access: ['operator'],
    params: idParams,
  }),
};
