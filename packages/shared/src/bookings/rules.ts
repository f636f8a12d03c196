import { DAY_MS, HOUR_MS, MINUTE_MS } from '../basics';

export const CHECK_IN_OPENS_MS = 15 * MINUTE_MS;
export const CHECK_IN_RADIUS_M = 200;
export const CHECK_IN_ACCURACY_M = 100;
export const MISSED_AFTER_MS = 30 * MINUTE_MS;
/** Arriving later, or leaving earlier, than this is pointed out. */
export const PUNCTUALITY_MARGIN_MS = 15 * MINUTE_MS;
export const COMPLETES_ITSELF_AFTER_MS = 2 * HOUR_MS;
/** Further than this, a distance could lead a family to the caregiver's home. */
export const FURTHEST_SHOWN_M = 1000;

/** A booking asks each side's opinion once a week. The week when clocks go forward is an hour short. */
export const ASK_AGAIN_AFTER_MS = 7 * DAY_MS - HOUR_MS;

export const FREE_CANCELLATION_MS = 24 * HOUR_MS;
export const LATE_CANCELLATION_PERCENT = 50;
