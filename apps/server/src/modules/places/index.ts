export { PlacesModule } from './places.module';
export { timeZoneAt } from './time-zone';
