import multipart from '@fastify/multipart';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { accountErased } from '#modules/accounts';
import { DomainEvents } from '#platform';
import { Delivery } from './delivery.service';
import { Intake } from './intake.service';
import { MediaController } from './media.controller';
import { Media } from './media.service';
import { Scratch } from './scratch';
import { UploadFiles } from './upload-files';
import { VideoConverter } from './video-converter';
import { Workshop } from './workshop';

@Module({
  controllers: [MediaController],
  providers: [Delivery, Intake, Media, Scratch, UploadFiles, VideoConverter, Workshop],
  exports: [Media],
})
export class MediaModule implements OnModuleInit {
  constructor(
    private readonly host: HttpAdapterHost,
    private readonly events: DomainEvents,
    private readonly media: Media
  ) {}

  onModuleInit(): void {
    // Awaiting this would start Fastify before Nest has given it our error handler.
    void this.host.httpAdapter.getInstance<FastifyInstance>().register(multipart);
    this.events.on(accountErased, (tx, { userId }) => this.media.releaseAllOf(tx, userId));
  }
}
