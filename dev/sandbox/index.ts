export type { Mishap, Operation } from './mishaps';
export { startSandbox, type Sandbox } from './sandbox';
export { TEST_BANK_ACCOUNTS, TEST_CARDS, TEST_ROUTING_NUMBER, type TestCard } from './test-cards';
