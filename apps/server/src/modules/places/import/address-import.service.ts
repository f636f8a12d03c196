import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '#platform';
import { Gazetteer } from '../towns/gazetteer';
import { AddressBatch } from './address-batch';
import { rowsOfAddressFile } from './address-file';
import { readAddressRow } from './address-row';

const BATCH_SIZE = 1000;

export interface ImportTally {
  bytesRead: number;
  added: number;
  /** From an earlier import, or further flats at one door. */
  known: number;
  skipped: Map<string, { rows: number; firstLine: number }>;
}

@Injectable()
export class AddressImport {
  constructor(private readonly database: Database) {}

  /** Commits batch by batch, so an import that stops is finished by running it again. */
  async run(path: string, onProgress: (tally: ImportTally) => void): Promise<ImportTally> {
    const gazetteer = await Gazetteer.load();
    const tally: ImportTally = { bytesRead: 0, added: 0, known: 0, skipped: new Map() };
    let batch = new AddressBatch(gazetteer);
    const writeBatch = async (): Promise<void> => {
      const added = await this.database.transaction((tx) => batch.write(tx));
      tally.added += added;
      tally.known += batch.size - added;
      batch = new AddressBatch(gazetteer);
      onProgress(tally);
    };
    const rows = rowsOfAddressFile(path, (count) => (tally.bytesRead = count));
    for await (const { line, cells } of rows) {
      const row = readAddressRow(cells);
      if (typeof row === 'string') {
        const { rows = 0, firstLine = line } = tally.skipped.get(row) ?? {};
        tally.skipped.set(row, { rows: rows + 1, firstLine });
      } else batch.add(row);
      if (batch.size === BATCH_SIZE) await writeBatch();
    }
    await writeBatch();
    await this.database.rows(sql`ANALYZE streets, street_words, doors`);
    return tally;
  }
}
