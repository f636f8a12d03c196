import { Module } from '@nestjs/common';
import { AddressImport } from './import/address-import.service';
import { PlacesController } from './places.controller';
import { Places } from './places.service';

@Module({
  controllers: [PlacesController],
  providers: [AddressImport, Places],
  exports: [Places],
})
export class PlacesModule {}
