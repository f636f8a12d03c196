export * from './colours';
export * from './dates';
export * from './distances';
export * from './quantities';
export * from './names';
export * from './second-tap';
export * from './weekdays';
