import '../support/app';

// The acceptance checks stand in these files, among their other tests. Here they run again as on Android.
const SUBJECTS = ['jobs', 'availability', 'caregiver', 'chat', 'bookings', 'reviews'];

// A release has one. The other Android tests go without.
process.env.EXPO_PUBLIC_MAPS_KEY = 'a-key';

const declare = test;
const numbers = [];

function declareIfAcceptance(name, ...rest) {
  const [, number] = name.match(/^acceptance (\d+):/) ?? [];
  if (!number) return;
  numbers.push(Number(number));
  declare(name, ...rest);
}

globalThis.test = Object.assign(declareIfAcceptance, { each: () => () => {} });
describe.each(SUBJECTS)('%s', (subject) => void jest.requireActual(`./${subject}.test`));
globalThis.test = declare;

test('all twelve checks are among them', () => {
  expect(numbers.sort((one, other) => one - other)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12,
  ]);
});
