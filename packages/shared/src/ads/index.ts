import { z } from 'zod';
import {
  ANY_MEMBER,
  defineRoute,
  idField,
  idParams,
  pageOf,
  pageQuery,
  textField,
  versionField,
} from '../contract';

const NOT_HTTPS = 'Enter a link that starts with https://';

const adLinkField = z
  .string('Enter the link')
  .trim()
  .max(2000, 'Use 2,000 characters or fewer')
  .overwrite((link) => link.replace(/^https:/i, 'https:'))
  // A name before an "@" would disguise where the link leads.
  .regex(/^https:\/\/[^\s/@\\?#]+([/?#]\S*)?$/, NOT_HTTPS)
  .pipe(z.url({ hostname: z.regexes.domain, error: NOT_HTTPS }));

export const adDraftSchema = z.object({
  title: textField(80, 'Say what the ad offers'),
  link: adLinkField,
  imageId: z.uuid('Choose an image').toLowerCase(),
  running: z.boolean().default(true),
});
export type AdDraft = z.output<typeof adDraftSchema>;

const adSchema = z.object({ id: idField, title: z.string(), image: z.string(), link: z.string() });
const managedAdSchema = adSchema.extend({
  imageId: idField,
  running: z.boolean(),
  version: versionField,
});
export type ManagedAd = z.output<typeof managedAdSchema>;

export const adRoutes = {
  running: defineRoute({
    method: 'GET',
    path: '/ads',
    summary: 'The ads now running, the same for everyone',
    access: ANY_MEMBER,
    query: pageQuery,
    response: pageOf(adSchema),
  }),
  all: defineRoute({
    method: 'GET',
    path: '/operator/ads',
    summary: 'Every ad, newest first',
    access: ['operator'],
    query: pageQuery,
    response: pageOf(managedAdSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/operator/ads',
    summary: 'Add an ad',
    access: ['operator'],
    adds: 'ad',
    body: adDraftSchema,
    response: managedAdSchema,
  }),
  change: defineRoute({
    method: 'PUT',
    path: '/operator/ads/:id',
    summary: 'Change, pause or resume an ad',
    access: ['operator'],
    params: idParams,
    body: adDraftSchema.extend({ version: versionField.optional() }),
    response: managedAdSchema,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/operator/ads/:id',
    summary: 'Delete an ad and its image',
    access: ['operator'],
    params: idParams,
  }),
};
