export * from './members';
export * from './reports';
