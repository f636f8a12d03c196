export * from './feed';
export * from './overview';
export * from './proofs';
export * from './search';
