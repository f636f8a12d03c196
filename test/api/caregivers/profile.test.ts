import {
  addCertification,
  addExperience,
  blockPerson,
  deleteAccount,
  newCaregiver,
  newMember,
  samplePhoto,
  sampleVideo,
  upload,
} from '@tendnest/dev/cast';
import { AccountStandingService } from '@tendnest/server/modules/accounts';
import { CaregiversService } from '@tendnest/server/modules/caregivers';
import { caregiverRoutes, distanceInMetres, meRoutes, snapPosition } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { filesOn } from '../../support/stored-files';

const stack = await stackForFile();
const parent = await newMember(stack, { role: 'client' });
const change = (caregiver, body) => caregiver.call(caregiverRoutes.change, { body });
const open = ({ id }, viewer = parent) => viewer.call(caregiverRoutes.profile, { params: { id } });
const rowOf = ({ id }) => stack.server.get(CaregiversService).find(stack.database, id);
const newPhoto = async (owner) => (await upload(owner, 'profile_photo', samplePhoto())).id;

describe('building a profile', () => {
  test('saves step by step, and shows to families once the required steps are done', async () => {
    const maya = await newMember(stack, { role: 'caregiver' });
    const optional = ['video', 'experience', 'certification'];
    const steps = [
      [
        'about',
        { headline: ' Kind\n<b>& calm</b> ', bio: 'Hello 👋', personality: ['calm', 'calm'] },
      ],
      ['offer', { careTypes: ['pet'], yearsExperience: 0, hourlyRate: '20,50', languages: ['es'] }],
      ['area', { home: { town: 'Portland', lat: 43.66, lng: -70.25 }, radiusKm: 50 }],
      ['photos', { photoIds: [await newPhoto(maya)] }],
    ];
    for (const [step, body] of steps) {
      const { missingSteps, listed } = await maya.call(caregiverRoutes.mine);
      expect([missingSteps[0], listed]).toEqual([step, false]);
      await expect(open(maya)).rejects.toMatchObject({ status: 404 });
      await change(maya, body);
    }
    expect(await maya.call(caregiverRoutes.mine)).toMatchObject({
      complete: true,
      missingSteps: optional,
    });
    expect(await open(maya)).toMatchObject({
      headline: 'Kind <b>& calm</b>',
      bio: 'Hello 👋',
      personality: ['calm'],
      hourlyRate: '20.50',
      ratingAvg: null,
      listed: true,
    });
    expect(await open(maya, maya)).toEqual(await open(maya));

    expect((await maya.call(meRoutes.read)).setupFinished).toBe(false);
    await change(maya, { setupFinished: true });
    expect((await maya.call(meRoutes.read)).setupFinished).toBe(true);
  });

  test('refuses wrong values by field and changes nothing', async () => {
    const maya = await newCaregiver(stack);
    const before = await open(maya);
    for (const [field, value, message] of [
      ['hourlyRate', '4.99', 'Enter at least 5.00 an hour'],
      ['radiusKm', 51, 'Choose from 1 to 50 km'],
      ['radiusKm', 0, 'Choose from 1 to 50 km'],
      ['yearsExperience', 2.5, 'Enter a whole number of years, up to 60'],
      ['headline', '   ', 'Write a headline'],
      ['careTypes', [], 'Choose at least one type of care'],
      [
        'photoIds',
        Array.from({ length: 7 }, () => crypto.randomUUID()),
        'A profile holds up to 6 photos',
      ],
    ]) {
      await expect(change(maya, { bio: 'Changed', [field]: value })).rejects.toMatchObject({
        fields: { [field]: message },
      });
    }
    expect(await open(maya)).toEqual(before);
  });

  test('the first photo is the cover, and a removed photo or video is deleted', async () => {
    const photos = ['#FF0000', '#00FF00', '#0000FF'].map((colour) => samplePhoto({ colour }));
    const maya = await newCaregiver(stack, { photos, video: await sampleVideo({ seconds: 4 }) });
    const {
      photos: [red, green, blue],
      video,
      hasVideo,
    } = await open(maya);
    expect([hasVideo, video.durationSeconds]).toEqual([true, 4]);

    await change(maya, { photoIds: [blue.id, red.id], videoId: null });
    expect(await open(maya)).toMatchObject({
      photos: [blue, red],
      photoUrl: blue.cardUrl,
      photoPlaceholder: blue.placeholder,
      video: null,
      hasVideo: false,
    });
    expect((await parent.fetch(green.url)).status).toBe(404);
    await stack.settle();
    const files = (await filesOn(stack)).join();
    expect([red, green, blue, video].map(({ id }) => files.includes(id))).toEqual([
      true,
      false,
      true,
      false,
    ]);

    expect(await change(maya, { photoIds: [] })).toMatchObject({ listed: false, photoUrl: null });
  });

  test("takes neither another member's photo nor a private file", async () => {
    const maya = await newCaregiver(stack);
    const evidence = await upload(maya, 'evidence', samplePhoto());
    for (const id of [await newPhoto(parent), evidence.id]) {
      await expect(change(maya, { photoIds: [id] })).rejects.toMatchObject({ code: 'upload_gone' });
    }
    expect((await parent.fetch((await open(maya)).photoUrl)).status).toBe(200);
  });

  test('pausing unlists a profile, which families who know it can still open', async () => {
    const maya = await newCaregiver(stack, { paused: true });
    expect(await open(maya)).toMatchObject({ paused: true, listed: false });
    expect(await change(maya, { paused: false })).toMatchObject({ listed: true });
  });
});

describe('privacy', () => {
  test('the home is kept only as its 500 m cell and zone, and is in no reply', async () => {
    const home = { town: 'Berlin', street: 'Lindenweg 7', lat: 52.51234, lng: 13.39123 };
    const maya = await newCaregiver(stack, { home });
    const row = await rowOf(maya);
    expect(row).toMatchObject({ ...snapPosition(home), timeZone: 'Europe/Berlin' });
    expect(distanceInMetres(row, home)).toBeGreaterThan(10);
    const replies = JSON.stringify([await open(maya), await maya.call(caregiverRoutes.mine)]);
    expect(replies).not.toMatch(/"lat"|"lng"|52\.5|Lindenweg|@/);
  });

  test('other caregivers, and a family after a block, cannot open a profile', async () => {
    const [maya, rival] = [await newCaregiver(stack), await newCaregiver(stack)];
    await expect(open(maya, rival)).rejects.toMatchObject({ status: 404 });
    await blockPerson(parent, maya.id);
    await expect(open(maya)).rejects.toMatchObject({ status: 404 });
  });

  test('a suspended profile is hidden until it is restored', async () => {
    const maya = await newCaregiver(stack);
    const standing = stack.server.get(AccountStandingService);
    await stack.database.transaction((tx) => standing.suspend(tx, maya.id));
    await expect(open(maya)).rejects.toMatchObject({ status: 404 });
    expect((await rowOf(maya)).listed).toBe(false);
    await stack.database.transaction((tx) => standing.restore(tx, maya.id));
    expect((await open(maya)).listed).toBe(true);
  });

  test('deleting the account erases profile, claims and every upload', async () => {
    await stack.settle();
    const before = await filesOn(stack);
    const maya = await newCaregiver(stack, { video: await sampleVideo() });
    await Promise.all([addExperience(maya), addCertification(maya), newPhoto(maya)]);
    await deleteAccount(maya);
    await stack.settle();
    expect(await filesOn(stack)).toEqual(before);
    expect(await rowOf(maya)).toMatchObject({
      headline: '',
      bio: '',
      town: '',
      lat: null,
      photoPlaceholder: null,
      listed: false,
    });
    expect(
      await stack.database.rows(sql`
        SELECT id FROM caregiver_claims WHERE caregiver_id = ${maya.id}
        UNION SELECT id FROM uploads WHERE owner_id = ${maya.id}`)
    ).toEqual([]);
  });
});
