import { Injectable } from '@nestjs/common';
import type { MediaKind, MediaVariant } from '@tendnest/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import sql from 'sql-template-tag';
import { AuditLogService } from '#modules/operators';
import { DatabaseService, Refusal, type ByteRange, type Caller } from '#platform';
import { PURPOSES } from '../uploads/purposes.rules';
import { UploadFilesService } from './upload-files.service';
import type { Upload } from '../upload.entity';

const MEDIA_TYPES: Record<MediaKind, string> = {
  photo: 'image/webp',
  video: 'video/mp4',
  document: 'application/pdf',
};
// A file never changes, but a removed one should leave shared caches within a day.
const PUBLIC_CACHING = 'public, max-age=86400, immutable';
const UNSATISFIABLE = -1;

type Served = Pick<Upload, 'ownerId' | 'purpose' | 'kind' | 'state' | 'sizes' | 'viewerIds'>;

function maySee(caller: Caller | undefined, upload: Served): boolean {
  if (caller?.role === 'operator') return true;
  if (upload.state === 'released') return false;
  if (PURPOSES[upload.purpose].isPublic) return true;
  return caller !== undefined && [upload.ownerId, ...upload.viewerIds].includes(caller.id);
}

/** Several ranges, or a header that cannot be read, get the whole file. */
function wantedRange(
  { headers }: FastifyRequest,
  size: number,
  etag: string
): ByteRange | typeof UNSATISFIABLE | undefined {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) return;
  const ranges = parseRange(size, headers.range, { combine: true });
  if (ranges === UNSATISFIABLE) return UNSATISFIABLE;
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Sends stored files to those who may see them. */
@Injectable()
export class DownloadsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly files: UploadFilesService,
    private readonly auditLog: AuditLogService
  ) {}

  async send(
    reply: FastifyReply,
    caller: Caller | undefined,
    { id, variant }: { id: string; variant: MediaVariant }
  ): Promise<FastifyReply> {
    const upload = await this.database.row<Served>(
      sql`SELECT owner_id, purpose, kind, state, sizes, viewer_ids FROM uploads WHERE id = ${id}`,
      { prepared: true }
    );
    const size = upload?.sizes[variant];
    if (!upload || !size || !maySee(caller, upload)) throw Refusal.notFound('file');

    const { request } = reply;
    const etag = `"${id}.${variant}"`;
    const isPublic = PURPOSES[upload.purpose].isPublic && upload.state !== 'released';
    const caching = { etag, 'cache-control': isPublic ? PUBLIC_CACHING : 'private, no-store' };
    if (request.headers['if-none-match']?.includes(etag)) {
      return reply.status(304).headers(caching).send();
    }

    const range = wantedRange(request, size, etag);
    if (range === UNSATISFIABLE) {
      reply.header('content-range', `bytes */${size}`);
      throw new Refusal(416, 'outside_file', `This file has only ${size} bytes.`);
    }
    if (caller?.role === 'operator') await this.logViewing(caller.id, upload);
    const content = await this.files.read(id, variant, range);
    if (range)
      reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
    return reply
      .headers({
        ...caching,
        'accept-ranges': 'bytes',
        'content-length': range ? range.end - range.start + 1 : size,
        'content-type': MEDIA_TYPES[variant === 'poster' ? 'photo' : upload.kind],
      })
      .send(content);
  }

  private async logViewing(operatorId: string, { purpose, ownerId }: Served): Promise<void> {
    const { loggedAs } = PURPOSES[purpose];
    if (!loggedAs) return;
    const viewing = { action: 'file.view', summary: `Viewed ${loggedAs}`, subjectId: ownerId };
    await this.database.transaction((tx) => this.auditLog.record(tx, operatorId, viewing));
  }
}
