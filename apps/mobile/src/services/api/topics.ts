/** What a read shows, and what a write or a socket event changes. */
export const TOPICS = [
  /** The server's settings. They change with a restart, which the socket notices. */
  'deployment',
  'account',
  'family',
  /** The caregiver's own profile and claims. */
  'profile',
  'availability',
  /** Other members' names and standing, and the blocks between them and this one. */
  'people',
  'favourites',
  /** Jobs, applications and quick care. */
  'jobs',
  'feed',
  /** Bookings and their sessions. */
  'sessions',
  /** Cards, payments, earnings and payouts. */
  'money',
  'disputes',
  'reviews',
  /** The list of threads and the unread counts. */
  'chats',
  'messages',
  'inbox',
  /** What the member wrote to the operators, and their reports of ads. */
  'support',
] as const;
export type Topic = (typeof TOPICS)[number];

export interface Change {
  topics: readonly Topic[];
  /** Where only one thing changed. Reads that are `about` another are left alone. */
  id?: string | null;
}

export const EVERYTHING: Change = { topics: TOPICS };
