import { Controller, Req, Res } from '@nestjs/common';
import { mediaRoutes } from '@tendnest/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Handles, Input, type Call, type Reply } from '#platform';
import { DownloadsService } from './files/downloads.service';
import { UploadsService } from './uploads/uploads.service';

const { upload, uploadAdImage, download } = mediaRoutes;

@Controller()
export class MediaController {
  constructor(
    private readonly uploads: UploadsService,
    private readonly downloads: DownloadsService
  ) {}

  @Handles(upload)
  upload(
    @Input() { caller, query }: Call<typeof upload>,
    @Req() request: FastifyRequest
  ): Reply<typeof upload> {
    return this.uploads.take(request, caller.id, query.purpose);
  }

  @Handles(uploadAdImage)
  uploadAdImage(
    @Input() { caller }: Call<typeof uploadAdImage>,
    @Req() request: FastifyRequest
  ): Reply<typeof uploadAdImage> {
    return this.uploads.take(request, caller.id, 'ad_image');
  }

  @Handles(download)
  async download(
    @Input() { caller, params }: Call<typeof download>,
    @Res() reply: FastifyReply
  ): Promise<void> {
    await this.downloads.send(reply, caller, params);
  }
}
