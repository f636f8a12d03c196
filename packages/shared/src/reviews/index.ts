export * from './highlights';
export * from './review';
export * from './routes';
