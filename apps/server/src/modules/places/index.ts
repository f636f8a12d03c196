export { AddressImportService, type ImportCounts } from './import/address-import.service';
export { addressJson, locate, Located } from './located.entity';
export { PlacesModule } from './places.module';
export { PlacesService } from './places.service';
export { plainWords } from './spelling';
export { isStreetType } from './street-names';
export { timeZoneAt } from './time-zone';
