import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import {
  newMember,
  newOperator,
  samplePdf,
  samplePhoto,
  sampleVideo,
  upload,
} from '@tendnest/dev/cast';
import { MediaService } from '@tendnest/server/modules/media';
import { DAY_MS, mediaPath, MEGABYTE } from '@tendnest/shared';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { beginUpload, download, filesOn } from '../../support/stored-files';

const stack = await stackForFile();
const maya = await newMember(stack, { role: 'caregiver' });
const heic = await readFile(new URL('red-and-blue.heic', import.meta.url));
const media = stack.server.get(MediaService);
const inTransaction = (work) => stack.database.transaction(work);
const statusFor = async (visitor, url) => (await visitor.fetch(url, { method: 'HEAD' })).status;
const paddedTo = (bytes, file) => Buffer.concat([file], bytes);

/** Red on the left and blue on the right. */
const redAndBlue = () =>
  sharp(samplePhoto({ width: 60, height: 60, colour: '#FF0000' })).extend({
    right: 60,
    background: 'blue',
  });

async function cornerColours(photo) {
  const pixels = await sharp(photo).removeAlpha().raw().toBuffer();
  return [pixels.subarray(0, 3), pixels.subarray(-3)].map(([red, , blue]) =>
    red > blue ? 'red' : 'blue'
  );
}

describe('photos', () => {
  test.each(['jpeg', 'png', 'webp'])(
    'a sideways %s comes out upright and untagged',
    async (format) => {
      const tagged = await redAndBlue()
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 39/1 33/1' } })
        .toFormat(format)
        .toBuffer();
      expect((await sharp(tagged).metadata()).exif).toBeDefined();

      const { id, url } = await upload(maya, 'profile_photo', tagged);
      const full = await download(stack.nobody, url);
      const card = await download(stack.nobody, mediaPath(id, 'card'));
      expect(await sharp(full).metadata()).toMatchObject({ width: 60, height: 120 });
      expect(await sharp(card).metadata()).toMatchObject({ width: 60, height: 60 });
      for (const variant of [full, card]) {
        expect(await cornerColours(variant)).toEqual(['red', 'blue']);
        expect((await sharp(variant).metadata()).exif).toBeUndefined();
      }
    }
  );

  test('a HEIC named .jpg is read by its bytes and loses its location', async () => {
    expect(await sharp(heic).metadata()).toMatchObject({
      compression: 'hevc',
      exif: expect.any(Buffer),
    });
    const full = await download(maya, (await upload(maya, 'profile_photo', heic, 'IMG_1.jpg')).url);
    const { width, height, exif } = await sharp(full).metadata();
    expect([width, height, exif]).toEqual([128, 64, undefined]);
    expect(await cornerColours(full)).toEqual(['red', 'blue']);
  });

  test.each([60, 150, 450])(
    'a photo of %i specks across gets a light card and a placeholder of its colour',
    async (width) => {
      const raw = { width, height: (width * 2) / 3, channels: 3 };
      const specks = createHash('shake256', { outputLength: width * raw.height * 3 }).digest();
      const busy = await sharp(specks, { raw })
        .linear([0.6, 0.6, 0.6], [100, 0, 0])
        .resize(2400)
        .jpeg()
        .toBuffer();
      const { id } = await upload(maya, 'profile_photo', busy);
      const kept = await inTransaction((tx) =>
        media.attach(tx, { id, ownerId: maya.id, purpose: 'profile_photo' })
      );
      const card = await download(maya, mediaPath(id, 'card'));
      expect(kept).toMatchObject({ width: 1600, height: 1067 });
      expect(await sharp(card).metadata()).toMatchObject({ width: 288, height: 288 });
      expect(card.length).toBeLessThanOrEqual(11 * 1024);
      const { r, b } = thumbHashToAverageRGBA(Buffer.from(kept.placeholder, 'base64'));
      expect(r - b).toBeCloseTo(100 / 255, 1);
    }
  );

  test.each([
    ['greyscale', () => redAndBlue().toColourspace('b-w').jpeg()],
    ['CMYK', () => redAndBlue().toColourspace('cmyk').jpeg()],
    ['16-bit, see-through', () => redAndBlue().ensureAlpha(0.5).toColourspace('rgb16').png()],
    ['12-megapixel', () => redAndBlue().resize(4000, 3000).jpeg()],
    ['one pixel high', () => redAndBlue().resize(4000, 1, { fit: 'fill' }).png()],
  ])('a %s picture is accepted', async (_, make) => {
    const { url } = await upload(maya, 'profile_photo', await make().toBuffer());
    expect((await sharp(await download(maya, url)).metadata()).format).toBe('webp');
  });
});

describe('video', () => {
  test.each(['mp4', 'mov'])(
    'an upright %s comes out fast-start, with no location',
    async (container) => {
      const location = '+43.6591-070.2568/';
      const recorded = await sampleVideo({ container, location, rotation: 90, seconds: 90.04 });
      expect(recorded.includes(location)).toBe(true);
      expect(recorded.indexOf('moov')).toBeGreaterThan(recorded.indexOf('mdat'));

      const served = await download(
        stack.nobody,
        (await upload(maya, 'intro_video', recorded)).url
      );
      expect(served.includes(location)).toBe(false);
      expect(served.subarray(0, served.indexOf('mdat')).includes('moov')).toBe(true);
      const input = new Input({ source: new BufferSource(served), formats: ALL_FORMATS });
      expect(await input.computeDuration()).toBeCloseTo(90.04);
      expect(await (await input.getPrimaryVideoTrack()).getRotation()).toBe(90);
    }
  );

  test('is served in ranges, and can be cached', async () => {
    const { url } = await upload(maya, 'intro_video', await sampleVideo());
    const whole = await download(maya, url);
    const size = whole.length;
    const get = (headers) => stack.nobody.fetch(url, { headers });
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-', 100, size - 1],
      ['-10', size - 10, size - 1],
      ['5-99999999', 5, size - 1],
    ]) {
      const part = await get({ range: `bytes=${range}` });
      expect([part.status, part.headers.get('content-range')]).toEqual([
        206,
        `bytes ${start}-${end}/${size}`,
      ]);
      expect(Buffer.from(await part.arrayBuffer()).equals(whole.subarray(start, end + 1))).toBe(
        true
      );
    }
    const { headers, status } = await get({ range: 'bytes=0-1', 'if-range': '"another"' });
    expect(status).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': 'public, max-age=86400, immutable',
      'content-length': String(size),
      'content-type': 'video/mp4',
    });
    expect((await get({ 'if-none-match': headers.get('etag') })).status).toBe(304);
    expect((await get({ range: `bytes=${size}-` })).status).toBe(416);
    expect((await get({ range: 'pages=1' })).status).toBe(200);
  });
});

describe('a refused upload says why and leaves nothing behind', () => {
  function claimingPixels(side) {
    const photo = samplePhoto();
    photo.writeUInt32BE(side, 16);
    photo.writeUInt32BE(side, 20);
    photo.writeUInt32BE(crc32(photo.subarray(12, 29)), 29);
    return photo;
  }

  async function avifClaimingPixels(side) {
    const photo = await redAndBlue().avif({ effort: 0 }).toBuffer();
    for (const offset of [8, 12]) photo.writeUInt32BE(side, photo.indexOf('ispe') + offset);
    return photo;
  }

  async function claimingToBeShort() {
    const video = await sampleVideo({ seconds: 100 });
    for (const [box, offset] of [
      ['mvhd', 20],
      ['mdhd', 20],
      ['tkhd', 24],
    ]) {
      video.writeUInt32BE(1000, video.lastIndexOf(box) + offset);
    }
    return video;
  }

  async function namingItsBytesManyTimes() {
    const video = await sampleVideo({ seconds: 90, bytes: MEGABYTE });
    const [sizes, offsets] = [video.lastIndexOf('stsz') + 16, video.lastIndexOf('stco') + 12];
    for (let frame = 1; frame < 90; frame += 1) {
      video.writeUInt32BE(video.readUInt32BE(sizes) * 80, sizes + frame * 4);
      video.writeUInt32BE(video.readUInt32BE(offsets), offsets + frame * 4);
    }
    return video;
  }

  const fastStart = async () =>
    download(maya, (await upload(maya, 'intro_video', await sampleVideo({ seconds: 30 }))).url);
  const cutShort = (file) => file.subarray(0, Math.floor(file.length * 0.7));
  const noise = { create: { width: 200, height: 200, channels: 3, noise: { type: 'gaussian' } } };

  test.each([
    [
      'This video is 3 min long. The limit is 90 seconds.',
      'intro_video',
      () => sampleVideo({ seconds: 180 }),
    ],
    [
      'This video is 1 min 31 s long. The limit is 90 seconds.',
      'intro_video',
      () => sampleVideo({ seconds: 90.2 }),
    ],
    ['This video is 1 min 40 s long.', 'intro_video', claimingToBeShort],
    [
      'This video is 104 MB. The limit is 100 MB.',
      'intro_video',
      () => Buffer.alloc(104 * MEGABYTE),
    ],
    [
      'This photo is 12 MB. The limit is 10 MB.',
      'profile_photo',
      () => paddedTo(12 * MEGABYTE, samplePhoto()),
    ],
    [
      'This document is 10.1 MB. The limit is 10 MB.',
      'evidence',
      () => paddedTo(10 * MEGABYTE + 1, samplePdf()),
    ],
    [
      'This photo has 900 megapixels. The limit is 210.',
      'chat_image',
      () => claimingPixels(30_000),
    ],
    [
      'This photo has 50 megapixels. The limit is 26.',
      'chat_image',
      () => avifClaimingPixels(7070),
    ],
    [
      'This photo needs over 800 MB of memory to open.',
      'chat_image',
      () => samplePhoto({ width: 6_000_000, height: 4 }),
    ],
    [
      "We can't use PDF files here. Choose a JPEG, PNG, WebP or HEIC photo.",
      'profile_photo',
      samplePdf,
    ],
    ["We can't use PNG files here. Choose an MP4 or MOV video.", 'intro_video', samplePhoto],
    [
      "We can't use this kind of file here.",
      'evidence',
      () => Buffer.from('<svg onload="alert(1)"/>'),
    ],
    ['This file is empty.', 'profile_photo', () => Buffer.alloc(0)],
    [
      'This photo is damaged',
      'profile_photo',
      async () => cutShort(await sharp(noise).jpeg().toBuffer()),
    ],
    ['This video is damaged', 'intro_video', async () => cutShort(await sampleVideo())],
    ['This video is damaged', 'intro_video', async () => cutShort(await fastStart())],
    ['This video is damaged', 'intro_video', namingItsBytesManyTimes],
    ['This photo is damaged', 'chat_image', () => heic.subarray(0, -40)],
    ['Say what the file is for', 'avatar', samplePhoto],
  ])('%s', async (message, purpose, make) => {
    const file = await make();
    const before = await filesOn(stack);
    await expect(upload(maya, purpose, file, 'harmless.jpg')).rejects.toThrow(message);
    expect(await filesOn(stack)).toEqual(before);
  });

  test('a file exactly at the limit is kept as it came', async () => {
    const pdf = paddedTo(10 * MEGABYTE, samplePdf());
    expect((await download(maya, (await upload(maya, 'evidence', pdf)).url)).equals(pdf)).toBe(
      true
    );
  });

  test('a stream of unstated length is stopped past the limit', async () => {
    const form = new FormData();
    form.append('file', new Blob([paddedTo(14 * MEGABYTE, samplePhoto())]));
    const { body, headers } = new Response(form);
    const response = await maya.fetch('/media?purpose=chat_image', {
      method: 'POST',
      body,
      headers,
      duplex: 'half',
    });
    expect([response.status, (await response.json()).message]).toEqual([
      413,
      'This photo is over the limit of 10 MB.',
    ]);
  });

  test.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=edge', ''],
    [
      'multipart/form-data; boundary=edge',
      '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nx\r\n--edge--',
    ],
    [
      'multipart/form-data; boundary=edge',
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nunended',
    ],
  ])('a body that holds no whole file: %s %j', async (type, body) => {
    const headers = { 'content-type': type };
    expect(
      (await maya.fetch('/media?purpose=evidence', { method: 'POST', headers, body })).status
    ).toBe(400);
  });

  test('broken-off uploads are cleared away, and count toward the daily volume', async () => {
    const eager = await newMember(stack, { role: 'caregiver' });
    const before = await filesOn(stack);
    const sending = Array.from({ length: 10 }, () => beginUpload(eager, 100 * MEGABYTE));
    await expect.poll(() => filesOn(stack), { timeout: 30_000 }).toHaveLength(before.length + 10);
    for (const one of sending) one.destroy();
    await expect.poll(() => filesOn(stack), { timeout: 30_000 }).toEqual(before);

    await expect(upload(eager, 'profile_photo', samplePhoto())).rejects.toMatchObject({
      status: 429,
      message: 'You can upload 1,000 MB or 500 files a day. Try again in 24 hours.',
    });
  });
});

describe('keeping and sharing', () => {
  test('a private file goes only to its owner, those it was sent to, and operators', async () => {
    const [recipient, stranger] = [
      await newMember(stack, { role: 'client' }),
      await newMember(stack, { role: 'client' }),
    ];
    const everyone = [maya, await newOperator(stack), recipient, stranger, stack.nobody];
    const statuses = (url) => Promise.all(everyone.map((visitor) => statusFor(visitor, url)));
    const { id, url } = await upload(maya, 'chat_image', samplePhoto());
    expect(await statuses(url)).toEqual([200, 200, 404, 404, 404]);

    await inTransaction((tx) =>
      media.attach(tx, { id, ownerId: maya.id, purpose: 'chat_image', viewerIds: [recipient.id] })
    );
    expect(await statuses(url)).toEqual([200, 200, 200, 404, 404]);
    expect(await statuses(mediaPath(id, 'card'))).toEqual([200, 200, 200, 404, 404]);
    expect((await recipient.fetch(url)).headers.get('cache-control')).toBe('private, no-store');
  });

  test('a file under report outlives its removal, for operators alone', async () => {
    const operator = await newOperator(stack);
    const { id, url } = await upload(maya, 'profile_photo', samplePhoto());
    const reports = [randomUUID(), randomUUID()];
    await inTransaction(async (tx) => {
      await media.attach(tx, { id, ownerId: maya.id, purpose: 'profile_photo' });
      for (const report of reports) await media.hold(tx, [id], report);
      await media.release(tx, [id]);
      await media.endHold(tx, [id], reports[0]);
    });
    await stack.settle();
    expect([await statusFor(maya, url), await statusFor(operator, url)]).toEqual([404, 200]);

    await inTransaction((tx) => media.endHold(tx, [id], reports[1]));
    await stack.settle();
    expect(await statusFor(operator, url)).toBe(404);
    expect((await filesOn(stack)).join()).not.toContain(id);
  });

  test('an upload that nothing uses is deleted after a day', async () => {
    const [used, unused] = [
      await upload(maya, 'evidence', samplePdf()),
      await upload(maya, 'evidence', samplePdf()),
    ];
    const attach = ({ id }) =>
      inTransaction((tx) => media.attach(tx, { id, ownerId: maya.id, purpose: 'evidence' }));
    await attach(used);
    await stack.advance(DAY_MS);
    const files = (await filesOn(stack)).join();
    expect(files).toContain(used.id);
    expect(files).not.toContain(unused.id);
    await expect(attach(unused)).rejects.toMatchObject({ code: 'upload_gone' });
  });
});
