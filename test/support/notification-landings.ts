/**
 * For each role, the subjects that a notification may have, and words from the screen that opens.
 * The notifications screen test opens each of them.
 */
export const LANDINGS = {
  caregiver: {
    quick_care: 'No longer needed',
    booking_request: 'This request has lapsed',
    job: 'Your note',
    applications: 'My applications',
    dispute: 'Change your answer',
    earnings: 'Get paid to your bank',
    my_reviews: 'Juniper adored her.',
    session: 'Attendance',
    my_profile: 'What families see',
    chat: 'See you at six.',
    jobs_feed: 'Evening babysitter',
    support: 'Our answer',
    account: 'Sign out',
  },
  client: {
    quick_care: 'Ask again',
    booking_request: 'Your request has lapsed',
    job: /I know the way by now\.|Closed/,
    dispute: 'Your report',
    receipt: 'Held on card',
    review_request: 'Juniper adored her.',
    session: 'Attendance',
    chat: 'See you at six.',
    caregiver: /^About /,
    caregiver_reviews: 'Juniper adored her.',
    support: 'Our answer',
    account: 'Sign out',
  },
};

/** Each kind of notification that this server has sent with a subject that is not listed above. */
export async function kindsOpeningNothing(stack) {
  const { dataSource } = stack.database.manager;
  // A test of shutting down leaves no database to ask.
  if (!dataSource.isInitialized) return [];
  const sent = await dataSource.query(`
    SELECT DISTINCT kind, role, subject ->> 'type' AS type
    FROM notifications JOIN users ON users.id = user_id WHERE role <> 'newcomer'`);
  return sent.filter(({ role, type }) => !LANDINGS[role][type]);
}
