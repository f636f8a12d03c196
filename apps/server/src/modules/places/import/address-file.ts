import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';
import { SetupError } from '#platform';

const LONGEST_LINE = 65_536;
const LINES_ABOVE_HEADER = 20;
const REQUIRED_COLUMNS = ['lon', 'lat', 'number', 'street'];
const OTHER_COLUMN_NAMES = new Map([
  ['longitude', 'lon'],
  ['lng', 'lon'],
  ['latitude', 'lat'],
]);
const FORMATS =
  'Give an OpenAddresses CSV with the columns LON, LAT, NUMBER and STREET, or GeoJSON with one feature on each line.';

/** A row's cells by lower-case column name, or why it has none. */
export type Cells = Record<string, string | undefined> | string;
type ReadLine = (line: string) => Cells | undefined;

const pointFeature = z.object({
  geometry: z.object({ type: z.literal('Point'), coordinates: z.array(z.unknown()).min(2) }),
  properties: z.record(z.string(), z.unknown()),
});

function readFeature(line: string): Cells {
  try {
    const { geometry, properties } = pointFeature.parse(JSON.parse(line.replace(/,\s*$/, '')));
    const [lon, lat] = geometry.coordinates;
    return Object.fromEntries(
      Object.entries({ ...properties, lon, lat }).map(([name, value]) => [
        name.toLowerCase(),
        String(value ?? ''),
      ])
    );
  } catch {
    return 'not a GeoJSON point';
  }
}

// No address holds a line break, so each line is parsed alone and a stray quote costs one row.
function splitRow(line: string, delimiter: string): string[] | undefined {
  if (!line.includes('"')) return line.split(delimiter);
  const options = { delimiter, trim: true, relax_quotes: true, skip_records_with_error: true };
  return parse(line, options)[0];
}

function columnName(heading: string): string {
  const name = heading.trim().toLowerCase();
  return OTHER_COLUMN_NAMES.get(name) ?? name;
}

function csvReaderFor(header: string): ReadLine | undefined {
  for (const delimiter of [',', ';', '\t', '|']) {
    const columns = splitRow(header, delimiter)?.map(columnName) ?? [];
    if (!REQUIRED_COLUMNS.every((name) => columns.includes(name))) continue;
    return (line) => {
      const cells = splitRow(line, delimiter);
      if (!cells) return 'a quote is not closed';
      if (cells.every((cell) => cell.trim() === '')) return undefined;
      if (cells.slice(columns.length).some((cell) => cell.trim() !== '')) {
        return 'more cells than the header has columns';
      }
      return Object.fromEntries(columns.map((name, at) => [name, cells[at]]));
    };
  }
  return undefined;
}

async function* linesOf(path: string, onBytes: (count: number) => void): AsyncGenerator<string[]> {
  const gzipped = (await fileTypeFromFile(path))?.ext === 'gz';
  const file = createReadStream(path);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let unfinished = '';
  // A failure anywhere in the pipeline surfaces in this loop.
  for await (const bytes of pipeline(
    file,
    gzipped ? createGunzip() : new PassThrough(),
    () => {}
  )) {
    const lines = (unfinished + decoder.decode(bytes, { stream: true })).split(/\r*\n|\r(?!\r*$)/);
    unfinished = lines.pop() ?? '';
    if (unfinished.length > LONGEST_LINE) throw new Error(`a line is over 64 KB long. ${FORMATS}`);
    onBytes(file.bytesRead);
    yield lines;
  }
  yield [unfinished + decoder.decode()];
}

function causeOf(error: NodeJS.ErrnoException): string {
  if (error.code === 'ENOENT') return 'there is no such file.';
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return 'it is not UTF-8 text. Unpack a zip first; from a spreadsheet, save as "CSV UTF-8".';
  }
  return error.code?.startsWith('Z_') ? 'the gzip data is damaged or cut short.' : error.message;
}

/** Streams the rows of an OpenAddresses file: CSV or GeoJSON lines, gzipped or not. */
export async function* rowsOfAddressFile(
  path: string,
  onBytes: (count: number) => void
): AsyncGenerator<{ line: number; cells: Cells }> {
  let read: ReadLine | undefined;
  let line = 0;
  try {
    for await (const lines of linesOf(path, onBytes)) {
      for (const text of lines) {
        line += 1;
        if (text.trim() === '') continue;
        if (!read && /^\s*\{.*"Feature"/.test(text)) read = readFeature;
        const cells = read?.(text);
        if (cells) yield { line, cells };
        read ??= csvReaderFor(text);
      }
      if (!read && line > LINES_ABOVE_HEADER) break;
    }
  } catch (error) {
    throw new SetupError(`Could not read ${path}: ${causeOf(error as Error)}`);
  }
  if (!read) throw new SetupError(`Could not read ${path}: it has no header row. ${FORMATS}`);
}
