import { z } from 'zod';
import { defineRoute, EITHER_SIDE, instantField, type RouteReply } from '../contract';
import { settledSchema } from '../payments';

const secretParams = z.object({ token: z.string().max(100) });
const totalsSchema = settledSchema.extend({ sessions: z.int() });
const monthField = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Name a month, like 2027-03');

export const statementRoutes = {
  totals: defineRoute({
    method: 'GET',
    path: '/me/totals',
    summary: 'What I have paid or earned in twelve months, by the month of the care',
    access: EITHER_SIDE,
    query: z.object({
      /** The first of the twelve; by default, January of the latest of `years`. */
      from: monthField.optional(),
    }),
    response: totalsSchema.extend({
      /** Those with any paid care, from the latest. */
      months: z.array(totalsSchema.extend({ month: monthField })),
      /** Every year with any, from the latest. */
      years: z.array(z.int()),
    }),
  }),
  link: defineRoute({
    method: 'POST',
    path: '/me/statement-links',
    summary: "Short-lived addresses of a year's statement, which replace the last ones",
    access: EITHER_SIDE,
    repeatable: true,
    body: z.object({ year: z.int('Choose a year').min(2000).max(2199) }),
    response: z.object({ pageUrl: z.string(), csvUrl: z.string(), expiresAt: instantField }),
  }),
  page: defineRoute({
    method: 'GET',
    path: '/statements/:token',
    summary: 'A statement as a page to print',
    access: 'public',
    params: secretParams,
    produces: 'text/html',
  }),
  csv: defineRoute({
    method: 'GET',
    path: '/statements/:token/csv',
    summary: 'A statement as a spreadsheet',
    access: 'public',
    params: secretParams,
    produces: 'text/csv',
  }),
};

export type YearTotals = RouteReply<typeof statementRoutes.totals>;

const feedSchema = z.object({ url: z.string().nullable() });

export const calendarFeedRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/me/calendar-feed',
    summary: "My calendar feed's secret address, if it is on",
    access: EITHER_SIDE,
    response: feedSchema,
  }),
  turnOn: defineRoute({
    method: 'PUT',
    path: '/me/calendar-feed',
    summary: 'Make a secret address for my sessions, unless there is one',
    access: EITHER_SIDE,
    repeatable: true,
    response: feedSchema,
  }),
  revoke: defineRoute({
    method: 'DELETE',
    path: '/me/calendar-feed',
    summary: 'Stop that address from working, for good',
    access: EITHER_SIDE,
  }),
  feed: defineRoute({
    method: 'GET',
    path: '/calendars/:token/tendnest.ics',
    summary: "A member's sessions as iCalendar, with no address or dependant's name",
    access: 'public',
    params: secretParams,
    produces: 'text/calendar',
  }),
};
