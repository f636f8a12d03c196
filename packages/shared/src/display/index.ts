export * from './colours';
export * from './dates';
export * from './quantities';
export * from './names';
export * from './nearby';
export * from './second-tap';
export * from './weekdays';
