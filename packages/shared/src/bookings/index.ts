export * from './bookings';
export * from './date-ranges';
export * from './proposals';
export * from './rules';
export * from './sessions';
export * from './states';
export * from './words';
