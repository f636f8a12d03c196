import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Door } from './door.entity';
import { AddressImportService } from './import/address-import.service';
import { PlacesController } from './places.controller';
import { PlacesService } from './places.service';
import { StreetWord } from './street-word.entity';
import { Street } from './street.entity';

@Module({
  imports: [TypeOrmModule.forFeature([Door, Street, StreetWord])],
  controllers: [PlacesController],
  providers: [AddressImportService, PlacesService],
  exports: [PlacesService],
})
export class PlacesModule {}
