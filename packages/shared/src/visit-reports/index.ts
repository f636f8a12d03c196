import { z } from 'zod';
import { careTypeField } from '../basics';
import { defineRoute, EITHER_SIDE, idField, idParams, instantField, textField } from '../contract';
import { photoSchema } from '../media';
import { visitChipField } from './chips';

export * from './chips';

export const VISIT_NOTE_LENGTH = 2000;
export const VISIT_PHOTOS = 4;
export const VISIT_REPORT_DAYS = 14;

export const visitReportInput = z
  .object({
    chips: z.array(visitChipField).max(20).default([]),
    note: textField(VISIT_NOTE_LENGTH).default(''),
    photoIds: z.array(idField).max(VISIT_PHOTOS, `Add ${VISIT_PHOTOS} photos at most`).default([]),
  })
  .refine(({ chips, note, photoIds }) => note || chips.length + photoIds.length > 0, {
    path: ['chips'],
    error: 'Tap an answer, or add a note or a photo',
  });

const sentReportSchema = z.object({
  chips: z.array(visitChipField),
  note: z.string(),
  photos: z.array(photoSchema),
  sentAt: instantField,
});
export type SentVisitReport = z.input<typeof sentReportSchema>;

const reportOfSession = z.object({
  report: sentReportSchema.nullable(),
  canSend: z.boolean(),
  careType: careTypeField,
});

export const visitReportRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/sessions/:id/visit-report',
    summary: "The caregiver's report of a session, or whether I can still send one",
    access: EITHER_SIDE,
    params: idParams,
    response: reportOfSession,
  }),
  send: defineRoute({
    method: 'POST',
    path: '/sessions/:id/visit-report',
    summary: `Tell the family how a session went: once, within ${VISIT_REPORT_DAYS} days`,
    access: ['caregiver'],
    params: idParams,
    body: visitReportInput,
    response: reportOfSession,
  }),
  readAsOperator: defineRoute({
    method: 'GET',
    path: '/operator/sessions/:id/visit-report',
    summary: 'The visit report of a session that has been disputed or reported',
    access: ['operator'],
    params: idParams,
    response: reportOfSession.pick({ report: true }),
  }),
};
