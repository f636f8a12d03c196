import { Module } from '@nestjs/common';
import { AddressImportService } from './import/address-import.service';
import { PlacesController } from './places.controller';
import { PlacesService } from './places.service';

@Module({
  controllers: [PlacesController],
  providers: [AddressImportService, PlacesService],
  exports: [PlacesService],
})
export class PlacesModule {}
