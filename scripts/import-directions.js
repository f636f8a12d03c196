// A server module may import only from the rows before its own.
const MODULE_ROWS = [
  ['operators'],
  ['accounts'],
  ['media', 'places', 'notifications'],
  ['ads', 'families', 'caregivers', 'payments'],
  ['availability'],
  ['jobs'],
  ['bookings'],
  ['reviews', 'family-records', 'visit-reports', 'disputes', 'chat'],
  ['matching', 'extras', 'records'],
  ['quick-care', 'booking-requests', 'reminders'],
  ['moderation', 'overview', 'home'],
  ['account-closure', 'account-recovery'],
];
const MODULES = MODULE_ROWS.flat().join('|');

const outsideTheApp = {
  regex: '^@tendnest/(?!shared$)|^(\\.\\./)+(apps|dev|test|packages)/',
  message: 'Shipped code imports @tendnest/shared, and never another app, dev/ or test/.',
};
const behindAnIndex = {
  regex: `^(\\.\\./)+(platform|modules|${MODULES})(/|$)`,
  message: 'Reach another module through #modules/<name>, and the platform through #platform.',
};

function restrict(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [outsideTheApp, ...patterns] }] },
  };
}

export const importDirections = [
  restrict(['apps/**']),
  restrict(['packages/**'], { regex: '^node:', message: 'The shared package does no I/O.' }),
  restrict(['apps/server/src/platform/**'], {
    regex: '^#modules/|/modules/',
    message: 'The platform lies beneath every module.',
  }),
  ...MODULE_ROWS.flatMap((row, index) =>
    row.map((name) =>
      restrict([`apps/server/src/modules/${name}/**`], behindAnIndex, {
        regex: `^#modules/(${MODULE_ROWS.slice(index).flat().join('|')})$`,
        message: `${name} imports only from lower rows; tell higher ones with a DomainEvent.`,
      })
    )
  ),
  restrict(['apps/mobile/src/{components,services,theme}/**'], {
    regex: '^@/features/',
    message: 'The kit, services and theme lie beneath every feature.',
  }),
];
