import { z } from 'zod';
import { moneyField } from '../basics';
import { defineRoute, instantField, pageOf } from '../contract';

const okSchema = z.object({ status: z.literal('ok') });

export const ABANDONED_MESSAGE_DAYS = 7;

const deliveryFaultSchema = z.object({
  channel: z.enum(['mail', 'sms']),
  fault: z.string(),
  messages: z.int(),
  /** When the next of them is tried again, or the last was abandoned. */
  at: instantField,
});

export const serviceRoutes = {
  health: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Answers while the process is alive',
    access: 'public',
    response: okSchema,
  }),
  ready: defineRoute({
    method: 'GET',
    path: '/ready',
    summary: 'Answers while the server reaches the database, hears events and is not stopping',
    access: 'public',
    response: okSchema,
  }),
  openApi: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
  }),
  deployment: defineRoute({
    method: 'GET',
    path: '/deployment',
    summary: 'The currency, links and features that this deployment offers',
    access: 'public',
    response: z.object({
      currency: z.string(),
      minimumRate: moneyField,
      /** Whose numbers need no country code, as "US". A copy saved on a phone may have none. */
      phoneCountry: z.string().optional(),
      offers: z.object({ payments: z.boolean(), mail: z.boolean(), sms: z.boolean() }),
      links: z.object({
        terms: z.string().nullable(),
        privacy: z.string().nullable(),
        support: z.string().nullable(),
      }),
      /** Always sent. A copy that release 1.0.0 saved on a phone has none. */
      app: z
        .object({
          oldestVersion: z.string(),
          appStoreUrl: z.string().nullable(),
          playStoreUrl: z.string().nullable(),
        })
        .optional(),
    }),
  }),
  privacy: defineRoute({
    method: 'GET',
    path: '/privacy',
    summary: "What is stored and for how long, or a redirect to the operator's own policy",
    access: 'public',
    produces: 'text/html',
  }),
  terms: defineRoute({
    method: 'GET',
    path: '/terms',
    summary: "The rules of use, or a redirect to the operator's own terms",
    access: 'public',
    produces: 'text/html',
  }),
  deliveryFaults: defineRoute({
    method: 'GET',
    path: '/operator/delivery-faults',
    summary: 'Why mail and SMS are waiting, or were lately abandoned; the commonest causes first',
    access: ['operator'],
    response: pageOf(deliveryFaultSchema).extend({ abandoned: z.array(deliveryFaultSchema) }),
  }),
};
