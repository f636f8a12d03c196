export * from './additions';
export * from './conflicts';
export * from './fields';
export * from './idempotency';
export * from './paging';
export * from './problem';
export * from './route';
export type * from './socket';
export * from './write-tries';
