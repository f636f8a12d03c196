import multipart from '@fastify/multipart';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { FastifyInstance } from 'fastify';
import { accountErased } from '#modules/accounts';
import { OperatorsModule } from '#modules/operators';
import { EventsService } from '#platform';
import { DownloadsService } from './files/downloads.service';
import { Upload } from './upload.entity';
import { UploadsService } from './uploads/uploads.service';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { TempFoldersService } from './uploads/temp-folders.service';
import { UploadFilesService } from './files/upload-files.service';
import { VideoConverterService } from './processing/video-converter.service';
import { MediaProcessingService } from './processing/media-processing.service';

@Module({
  imports: [TypeOrmModule.forFeature([Upload]), OperatorsModule],
  controllers: [MediaController],
  providers: [
    DownloadsService,
    UploadsService,
    MediaService,
    TempFoldersService,
    UploadFilesService,
    VideoConverterService,
    MediaProcessingService,
  ],
  exports: [MediaService],
})
export class MediaModule implements OnModuleInit {
  constructor(
    private readonly host: HttpAdapterHost,
    private readonly events: EventsService,
    private readonly media: MediaService
  ) {}

  onModuleInit(): void {
    // Awaiting this would start Fastify before Nest has given it our error handler.
    void this.host.httpAdapter.getInstance<FastifyInstance>().register(multipart);
    this.events.on(accountErased, (tx, { userId }) => this.media.releaseAllOf(tx, userId));
  }
}
