export * from './claims';
export * from './credentials';
export * from './profile';
export * from './references';
export * from './routes';
export * from './summary';
export * from './verification';
export * from './words';
