export * from './care';
export * from './languages';
export * from './money';
export * from './person';
export * from './position';
export * from './street-line';
export * from './time';
export * from './typed-text';
