import { mediaPath, type Attachment, type IntroVideo, type Photo } from '@tendnest/shared';
import type { Upload } from './upload.entity';

export type PhotoFacts = Pick<Upload, 'id' | 'placeholder' | 'width' | 'height'>;
export type VideoFacts = Pick<Upload, 'id' | 'sizes' | 'durationSeconds' | 'width' | 'height'>;

export function photoOf({ id, placeholder, width, height }: PhotoFacts): Photo {
  return { id, url: mediaPath(id), cardUrl: mediaPath(id, 'card'), placeholder, width, height };
}

export function videoOf({ id, sizes, durationSeconds, width, height }: VideoFacts): IntroVideo {
  const url = mediaPath(id, sizes['720p'] ? '720p' : 'full');
  const posterUrl = sizes.poster ? mediaPath(id, 'poster') : null;
  return { id, url, posterUrl, durationSeconds, width, height };
}

export function attachmentOf({ id, kind }: Pick<Upload, 'id' | 'kind'>): Attachment {
  return { id, kind, url: mediaPath(id) };
}
