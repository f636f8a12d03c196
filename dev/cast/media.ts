import {
  mediaRoutes,
  routeUrl,
  type Attachment,
  type Problem,
  type UploadPurpose,
} from '@tendnest/shared';
import { Refused, type Visitor } from '../http';

export * from '../samples';

/** Rejects with `Refused` unless the server keeps the file. Only operators upload ad images. */
export async function upload(
  visitor: Pick<Visitor, 'fetch'>,
  purpose: UploadPurpose | 'ad_image',
  content: Uint8Array,
  name = 'upload'
): Promise<Attachment> {
  const path =
    purpose === 'ad_image'
      ? mediaRoutes.uploadAdImage.path
      : routeUrl(mediaRoutes.upload, { query: { purpose } });
  const body = new FormData();
  body.append('file', new Blob([content as Uint8Array<ArrayBuffer>]), name);
  const response = await visitor.fetch(path, { method: 'POST', body });
  const reply: unknown = await response.json();
  if (!response.ok) throw new Refused(response.status, reply as Problem, `POST ${path}`);
  return reply as Attachment;
}
