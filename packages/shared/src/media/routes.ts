import { z } from 'zod';
import { defineRoute, EITHER_SIDE, idField, routeUrl } from '../contract';
import { MEDIA_KINDS } from './limits';

const UPLOAD_PURPOSES = [
  'profile_photo',
  'intro_video',
  'evidence',
  'id_document',
  'selfie',
  'background_report',
  'chat_image',
  'visit_photo',
  'expense_photo',
] as const;
const uploadPurposeField = z.enum(
  UPLOAD_PURPOSES,
  `Say what the file is for: ${UPLOAD_PURPOSES.join(', ')}`
);
export type UploadPurpose = z.output<typeof uploadPurposeField>;

/** Every file has `full`, a photo also `card`, and a converted video `720p` and `poster`. */
export const MEDIA_VARIANTS = ['full', 'card', '720p', 'poster'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** `placeholder` is a base64 ThumbHash, to show until the picture has loaded. */
export const photoSchema = z.object({
  id: idField,
  url: z.string(),
  cardUrl: z.string(),
  placeholder: z.string(),
  width: z.int(),
  height: z.int(),
});
export type Photo = z.output<typeof photoSchema>;

export const videoSchema = z.object({
  id: idField,
  url: z.string(),
  posterUrl: z.string().nullable(),
  durationSeconds: z.number(),
  width: z.int(),
  height: z.int(),
});
export type IntroVideo = z.output<typeof videoSchema>;

export const attachmentSchema = z.object({
  id: idField,
  url: z.string(),
  kind: z.enum(MEDIA_KINDS),
});
export type Attachment = z.output<typeof attachmentSchema>;

export const mediaRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/media',
    summary: 'Takes one file in the field "file". Unless it is used within a day, it is deleted',
    access: EITHER_SIDE,
    query: z.object({ purpose: uploadPurposeField }),
    consumes: 'multipart/form-data',
    response: attachmentSchema,
  }),
  uploadAdImage: defineRoute({
    method: 'POST',
    path: '/operator/media',
    summary: 'Takes the picture for an ad in the field "file"',
    access: ['operator'],
    consumes: 'multipart/form-data',
    response: attachmentSchema,
  }),
  download: defineRoute({
    method: 'GET',
    path: '/media/:id/:variant',
    summary: 'Sends a file or a range of it. Private files need an entitled token',
    access: 'public',
    params: z.object({ id: idField, variant: z.enum(MEDIA_VARIANTS) }),
    produces: 'application/octet-stream',
  }),
};

/** Relative to the server's address. */
export function mediaPath(id: string, variant: MediaVariant = 'full'): string {
  return routeUrl(mediaRoutes.download, { params: { id, variant } });
}
