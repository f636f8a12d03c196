export * from './claims';
export * from './profile';
export * from './routes';
export * from './summary';
export * from './verification';
export * from './words';
