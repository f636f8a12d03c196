import { calendarFeedRoutes } from '@tendnest/shared';
import { any, EITHER, open } from '../row';

export default async function rows({ owners: { client } }) {
  const { url } = await client.call(calendarFeedRoutes.turnOn);
  const feed = { params: { token: url.split('/').at(-2) } };
  return {
    'GET /me/totals': any(EITHER),
    'POST /me/statement-links': any(EITHER, { body: { year: 2027 } }),
    // Whoever follows a calendar must not get a statement with its secret.
    'GET /statements/:token': open(feed),
    'GET /statements/:token/csv': open(feed),
    'GET /me/calendar-feed': any(EITHER),
    'PUT /me/calendar-feed': any(EITHER),
    'DELETE /me/calendar-feed': any(EITHER),
    'GET /calendars/:token/tendnest.ics': open(feed),
  };
}
