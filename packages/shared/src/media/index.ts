export * from './limits';
export * from './routes';
