export const TEST_CARDS = {
  works: { number: '4242424242424242', brand: 'Visa', behaviour: 'Always works' },
  alsoWorks: { number: '5555555555554444', brand: 'Mastercard', behaviour: 'Works too' },
  challenges: { number: '4000002760003184', brand: 'Visa', behaviour: 'Bank asks for approval' },
  declines: { number: '4000000000000341', brand: 'Visa', behaviour: 'Saves, then is declined' },
  insufficientFunds: { number: '4000000000009995', brand: 'Visa', behaviour: 'Has no money' },
  captureFails: {
    number: '4000000000005126',
    brand: 'Visa',
    behaviour: 'Holds, but the charge fails',
  },
  refused: { number: '4000000000000002', brand: 'Visa', behaviour: "Can't be saved" },
} as const;
export type TestCard = keyof typeof TEST_CARDS;

export const TEST_ROUTING_NUMBER = '110000000';

/** Payouts succeed to every account but the closed one. */
export const TEST_BANK_ACCOUNTS = {
  works: '000123456789',
  alsoWorks: '000222224321',
  closed: '000111111113',
} as const;
