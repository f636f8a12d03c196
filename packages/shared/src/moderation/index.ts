export * from './conversations';
export * from './members';
export * from './reports';
export * from './support';
