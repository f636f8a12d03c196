export * from './colours';
export * from './dates';
export * from './quantities';
