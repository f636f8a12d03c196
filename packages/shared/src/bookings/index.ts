export * from './bookings';
export * from './rules';
export * from './sessions';
export * from './states';
export * from './words';
