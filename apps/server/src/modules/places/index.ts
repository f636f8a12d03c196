export { PlacesModule } from './places.module';
export { timeZoneAt } from './time-zone';
export { locate, Located } from './located';
