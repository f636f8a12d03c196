export * from './conversations';
export * from './member-file';
export * from './members';
export * from './reports';
export * from './support';
