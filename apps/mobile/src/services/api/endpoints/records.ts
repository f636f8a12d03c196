import { calendarFeedRoutes, statementRoutes } from '@tendnest/shared';
import { amend } from '../amendments';
import { reads } from '../reads';
import { writes } from '../writes';

export const useTotals = reads(statementRoutes.totals, { shows: ['money'] });
export const useStatementLink = writes(statementRoutes.link, { changes: [] });

export const useCalendarFeed = reads(calendarFeedRoutes.read, { shows: ['account'] });
export const useTurnOnCalendarFeed = writes(calendarFeedRoutes.turnOn, {
  changes: ['account'],
  fromReply: (feed) => [amend(calendarFeedRoutes.read, () => feed)],
});
export const useRevokeCalendarFeed = writes(calendarFeedRoutes.revoke, {
  changes: ['account'],
  fromReply: () => [amend(calendarFeedRoutes.read, () => ({ url: null }))],
});
