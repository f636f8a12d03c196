export { AddressImport, type ImportTally } from './import/address-import.service';
export { addressJson, Located } from './located';
export { PlacesModule } from './places.module';
export { Places } from './places.service';
export { timeZoneAt } from './time-zone';
