import { z } from 'zod';
import { adRoutes } from '../ads';
import { bookingRequestRoutes } from '../booking-requests';
import { defineRoute, routeUrl } from '../contract';
import { jobRoutes } from '../jobs';
import { notificationRoutes } from '../notifications';
import { reviewRoutes } from '../reviews';

const homeSchema = z.object({
  requests: bookingRequestRoutes.open.response,
  currentJobs: jobRoutes.mine.response,
  lastJob: jobRoutes.mine.response,
  reviewPrompt: reviewRoutes.prompt.response,
  unreadNotifications: notificationRoutes.unread.response,
  ads: adRoutes.running.response,
});
export type HomePart = keyof z.input<typeof homeSchema>;

export const homeRoute = defineRoute({
  method: 'GET',
  path: '/me/home',
  summary: "Several of Home's reads in one request, each as its own route gives it",
  access: ['client'],
  response: homeSchema,
});

/** The part that answers each of these requests. */
export const HOME_PARTS = new Map<string, HomePart>([
  [routeUrl(bookingRequestRoutes.open), 'requests'],
  [routeUrl(jobRoutes.mine, { query: { show: 'current' } }), 'currentJobs'],
  [routeUrl(jobRoutes.mine, { query: { show: 'past', limit: 1 } }), 'lastJob'],
  [routeUrl(reviewRoutes.prompt), 'reviewPrompt'],
  [routeUrl(notificationRoutes.unread), 'unreadNotifications'],
  [routeUrl(adRoutes.running), 'ads'],
]);
