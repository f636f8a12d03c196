import { Module } from '@nestjs/common';
import { Media } from './media.service';

@Module({ providers: [Media], exports: [Media] })
export class MediaModule {}
