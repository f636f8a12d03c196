import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { newMember } from '@tendnest/dev/cast';
import { AddressImportService } from '@tendnest/server/modules/places';
import { placeRoutes } from '@tendnest/shared';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const member = await newMember(stack);
const folder = await mkdtemp(join(tmpdir(), 'tendnest-addresses-'));
afterAll(() => rm(folder, { recursive: true }));

const MAINE = { lat: 43.66, lng: -70.26 };
const OREGON = { lat: 45.52, lng: -122.67 };
const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';
const ROWS = [
  '13.4011,52.5011,7,Gärtnerhofstraße,,Berlin,,,10117,,a1',
  '13.4012,52.5012,7 A,Gärtnerhofstraße,,Berlin,,,10117,,a2',
  '13.3013,52.6013,7,Gärtnerhofstraße,,Berlin,,,13465,,a3',
  '-70.2661,43.6511,12,PINE ST,1,PORTLAND,,ME,04102,,b1',
  '-70.2661,43.6511,12,PINE ST,2,PORTLAND,,ME,04102,,b2',
  '-122.6711,45.5211,12,Pine Street,,Portland,,OR,97204,,b3',
  '-70.2801,43.6701,5,North 5th Avenue,,,,,,,b4',
];
const CSV = [HEADER, ...ROWS, ''].join('\r\n');
const GEOJSON = ROWS.map((row) => {
  const [lon, lat, number, street, unit, city, , region, postcode] = row.split(',');
  return JSON.stringify({
    type: 'Feature',
    properties: { number, street, unit, city: city || null, region, postcode },
    geometry: { type: 'Point', coordinates: [Number(lon), Number(lat)] },
  });
}).join('\n');

const search = async (q, near) =>
  (await member.call(placeRoutes.search, { query: { q, ...near } })).items;
const forget = () => stack.database.manager.query('DELETE FROM streets; DELETE FROM doors');

async function importFile(content) {
  const path = join(folder, 'addresses');
  await writeFile(path, content);
  return stack.server.get(AddressImportService).run(path, () => {});
}

describe('towns', () => {
  test.each([
    ['portland', undefined, 'Portland, Oregon, United States'],
    ['portland', MAINE, 'Portland, Maine, United States'],
    ['Portland, ME 04101', undefined, 'Portland, Maine, United States'],
    ['protland maine', undefined, 'Portland, Maine, United States'],
    ['SAO PAULO', undefined, 'São Paulo, Brazil'],
    ['lodz', undefined, 'Łódź, Poland'],
    ['saint louis mo', undefined, 'St. Louis, Missouri, United States'],
    ['edinb', { lat: 56, lng: -3 }, 'Edinburgh, United Kingdom'],
    ['birmingham', undefined, 'Birmingham, Alabama, United States'],
    ['new york', undefined, 'New York City, New York, United States'],
    ['12 Pine St, South Portland', undefined, '12 Pine St, South Portland, Maine, United States'],
    ['14 Alder Lane Portland', MAINE, '14 Alder Lane, Portland, Maine, United States'],
    ['Am Markt 3, 10117 Berlin', undefined, 'Am Markt 3, Berlin, Germany'],
  ])('"%s" near %j finds %s', async (q, near, label) => {
    expect((await search(q, near))[0]).toMatchObject({ label, precision: 'town' });
  });

  const NEW_YORK = 'New York City, New York, United States';
  const PORTLAND = 'Portland, Maine, United States';
  test.each([
    ['New York, NY', '', NEW_YORK],
    ['350 5th Ave, New York, NY 10118', '350 5th Ave', NEW_YORK],
    ['20 W 26th St, New York, NY 10010, USA', '20 W 26th St', NEW_YORK],
    ['20 W 26th St\nNew York, NY 10010\nUSA', '20 W 26th St', NEW_YORK],
    ['20 W 26th St New York N.Y. 10010-1011 U.S.A.', '20 W 26th St', NEW_YORK],
    ['100 Queen St W, Toronto, ON, Canada', '100 Queen St W', 'Toronto, Ontario, Canada'],
    ['Vancouver BC', '', 'Vancouver, British Columbia, Canada'],
    ['Sydney NSW', '', 'Sydney, New South Wales, Australia'],
    ['04101', '', PORTLAND],
    ['12 Pine St, ME 04101', '12 Pine St', PORTLAND],
    ['12 Pine St\nApt 2\nPortland, Cumberland County, Maine', '12 Pine St, Apt 2', PORTLAND],
    ['12 Pine St South Portland ME', '12 Pine St', `South ${PORTLAND}`],
    ['Vestergade 2, Copenhagen, 1456 K, Denmark', 'Vestergade 2', 'Copenhagen, Denmark'],
    ['12 Pine St, Athens, Georgia', '12 Pine St', 'Athens, Georgia, United States'],
    ['München', '', 'Munich, Germany'],
    ['Tal 4, 80331 München, Deutschland', 'Tal 4', 'Munich, Germany'],
    ['Damrak 1, 1012 LG Amsterdam', 'Damrak 1', 'Amsterdam, Netherlands'],
    ['Via Roma, Milano', 'Via Roma', 'Milan, Italy'],
    ['3 High St, Guildford, Surrey GU1 3AA', '3 High St', 'Guildford, United Kingdom'],
  ])('%j is read from its end', async (q, street, town) => {
    const label = street ? `${street}, ${town}` : town;
    expect((await search(q))[0]).toMatchObject({ street, label, precision: 'town' });
  });

  test.each([
    ['350 5th Ave, New York, NY 10118', 'New York City'],
    ['1 E 161st St, Bronx, NY 10451', 'The Bronx'],
    ['700 Clark Ave, Saint Louis, MO 63102', 'St. Louis'],
  ])('%j is offered under one name of its town', async (q, town) => {
    expect((await search(q)).map((place) => place.town)).toEqual([town]);
  });

  test.each([
    '12 Pine Street',
    '4 Old Salem Ct',
    '100 Queen St W',
    '12 Pine St, USA',
    '10452 Main St',
    '2 The Green, Unlisted Hamlet, United Kingdom',
  ])('%j names no town', async (q) => {
    expect(await search(q)).toEqual([]);
  });

  test.each(['', '12', "'&|!:*\\", 'zzzzqqqq', 'constructor __proto__'])(
    '%j finds nothing',
    async (q) => {
      expect(await search(q)).toEqual([]);
    }
  );

  test('a position has a town and a zone', async () => {
    expect(await member.call(placeRoutes.locate, { body: { lat: 52.508, lng: 13.394 } })).toEqual({
      town: 'Berlin',
      timeZone: 'Europe/Berlin',
    });
  });
});

describe('streets', () => {
  const AWKWARD = [
    '-123.3701,48.4301,527 1/2,Fisgard Street,,Victoria,,BC,V8W 1R3',
    '-123.3702,48.4302,527,Fisgard Street,,Victoria,,BC,V8W 1R3',
    '-123.3703,48.4303,529½,Fisgard Street,,Victoria,,BC,V8W 1R3',
    '-73.9101,40.8862,560,West 235th Street,,Bronx,,NY,10463',
    '-75.1641,39.9531,140,STATE RD,,02,,,',
  ];
  const HALF_A_NUMBER = '527 1/2 Fisgard Street, Victoria BC V8W 1R3';
  beforeAll(() => importFile(CSV + AWKWARD.join('\n')));

  test.each([
    ['Gärtnerhofstraße 7 A', undefined, 'Gärtnerhofstraße 7 A, 10117 Berlin'],
    ['gartnerhofstrasse 7a berlin', undefined, 'Gärtnerhofstraße 7 A, 10117 Berlin'],
    ['GAERTNERHOFSTR. 7, 13465 Berlin, Germany', undefined, 'Gärtnerhofstraße 7, 13465 Berlin'],
    ['7a Gärtnerhof Straße', undefined, 'Gärtnerhofstraße 7 A, 10117 Berlin'],
    ['gärtnerhofstraße 7', { lat: 52.6, lng: 13.3 }, 'Gärtnerhofstraße 7, 13465 Berlin'],
    ['12 pine street', MAINE, '12 Pine St, Portland ME 04102'],
    ['12 Pine St', OREGON, '12 Pine Street, Portland OR 97204'],
    ['12 Pnie St Apt 2, Portland, Maine', undefined, '12 Pine St Apt 2, Portland ME 04102'],
    ['12 pi', MAINE, '12 Pine St, Portland ME 04102'],
    ['12 pine st, p', MAINE, '12 Pine St, Portland ME 04102'],
    ['12 pine stre', MAINE, '12 Pine St, Portland ME 04102'],
    ['527½ Fisgard Street', undefined, HALF_A_NUMBER],
    ['527 1/2 Fisgard St', undefined, HALF_A_NUMBER],
    ['527½ Fisgard St, Victoria, British Columbia, Canada', undefined, HALF_A_NUMBER],
    ['527 Fisgard St', undefined, '527 Fisgard Street, Victoria BC V8W 1R3'],
    ['529 1/2 Fisgard St', undefined, '529½ Fisgard Street, Victoria BC V8W 1R3'],
    ['140 State Rd', undefined, '140 State Rd, Philadelphia'],
    ['140 State Rd, Philadelphia, PA 19136', undefined, '140 State Rd, Philadelphia'],
    ['5 n fifth ave', undefined, '5 North 5th Avenue, Portland'],
  ])('"%s" near %j finds %s', async (q, near, label) => {
    expect((await search(q, near))[0]).toMatchObject({ label, precision: 'door' });
  });

  test('a door keeps the flat that was typed', async () => {
    expect((await search('560 W 235th St #5C, The Bronx, NY 10463'))[0]).toMatchObject({
      street: '560 West 235th Street #5C',
      precision: 'door',
      lat: 40.8862,
    });
  });

  test.each([
    ['13465', 'Berlin, Germany'],
    ['v8w 1r3', 'Victoria, British Columbia, Canada'],
    ['9 Unlisted Way, V8W1R3', '9 Unlisted Way, Victoria, British Columbia, Canada'],
  ])('the imported postcode in %j gives its town', async (q, label) => {
    expect((await search(q))[0]).toMatchObject({ label, precision: 'town' });
  });

  test('a number that the data lacks keeps the street, and leaves the pin to the user', async () => {
    expect((await search('99 pine st', MAINE))[0]).toMatchObject({
      street: '99 Pine St',
      town: 'Portland',
      precision: 'street',
    });
  });

  test('half a name finds each street of that name, and a town alone finds no street', async () => {
    expect(await search('gärtnerh')).toHaveLength(2);
    expect((await search('berlin')).map(({ precision }) => precision)).not.toContain('street');
  });
});

describe('import', () => {
  beforeEach(forget);

  test.each([
    ['commas', CSV],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a byte-order mark', `\uFEFF${CSV}`],
    ['lower-case headers', CSV.replace(HEADER, HEADER.toLowerCase())],
    ['a title and empty rows', `Addresses\n\n${CSV},,,,,,,,,,\n\n`],
    ['every cell quoted', CSV.replace(/[^,\r\n]+/g, '"$&"')],
    ['numbers written as 7.0', CSV.replace(/,(\d+),(?=\D)/g, ',$1.0,')],
    ['gzip', gzipSync(CSV)],
    ['GeoJSON lines', GEOJSON],
    ['gzipped GeoJSON lines', gzipSync(GEOJSON)],
  ])('a file with %s imports and is found', async (_, content) => {
    expect(await importFile(content)).toMatchObject({ added: 6, known: 1, skipped: new Map() });
    expect((await search('gärtnerhofstraße 7 10117'))[0]).toMatchObject({
      label: 'Gärtnerhofstraße 7, 10117 Berlin',
      lat: 52.5011,
      lng: 13.4011,
    });
  });

  test('importing again adds nothing, and takes a corrected position', async () => {
    await importFile(CSV);
    expect(await importFile(CSV.replace('52.5012', '52.5019'))).toMatchObject({
      added: 0,
      known: 7,
    });
    expect((await search('gärtnerhofstraße 7a'))[0].lat).toBe(52.5019);
  });

  test('rows that cannot be used are counted by reason, and cost no others', async () => {
    const bad = [
      ',,1,A St',
      '0,0,1,A St',
      '391000,5820000,1,A St',
      '1,1,1,',
      '1,1,,A St',
      '1,1,1,"A St',
    ];
    const { added, skipped } = await importFile([HEADER, ...bad, ...ROWS].join('\n'));
    expect(added).toBe(6);
    expect(Object.fromEntries(skipped)).toEqual({
      'no readable position': { rows: 2, firstLine: 2 },
      'position is not in degrees': { rows: 1, firstLine: 4 },
      'no street': { rows: 1, firstLine: 5 },
      'no house number': { rows: 1, firstLine: 6 },
      'a quote is not closed': { rows: 1, firstLine: 7 },
    });
  });

  test.each([
    ['no header row', 'name,age\nJo,4\n'],
    ['not UTF-8', Buffer.from(CSV, 'latin1')],
    ['cut short', gzipSync(CSV).subarray(0, 90)],
    ['over 64 KB', 'x'.repeat(200_000)],
  ])('a file is refused with its cause: %s', async (cause, content) => {
    await expect(importFile(content)).rejects.toThrow(cause);
  });
});
