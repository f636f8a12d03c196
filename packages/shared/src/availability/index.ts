export * from './routes';
export * from './week';
