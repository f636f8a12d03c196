import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { DatabaseService } from '#platform';
import { Gazetteer } from '../towns/gazetteer';
import { AddressBatch } from './address-batch';
import { rowsOfAddressFile } from './address-file';
import { readAddressRow } from './address-row';

const BATCH_SIZE = 1000;

export interface ImportCounts {
  bytesRead: number;
  added: number;
  /** From an earlier import, or further flats at one door. */
  known: number;
  skipped: Map<string, { rows: number; firstLine: number }>;
}

@Injectable()
export class AddressImportService {
  constructor(private readonly database: DatabaseService) {}

  /** Commits batch by batch, so an import that stops is finished by running it again. */
  async run(path: string, onProgress: (counts: ImportCounts) => void): Promise<ImportCounts> {
    const gazetteer = await Gazetteer.load();
    const counts: ImportCounts = { bytesRead: 0, added: 0, known: 0, skipped: new Map() };
    let batch = new AddressBatch(gazetteer);
    const writeBatch = async (): Promise<void> => {
      const added = await this.database.transaction((tx) => batch.write(tx));
      counts.added += added;
      counts.known += batch.size - added;
      batch = new AddressBatch(gazetteer);
      onProgress(counts);
    };
    const rows = rowsOfAddressFile(path, (count) => (counts.bytesRead = count));
    for await (const { line, cells } of rows) {
      const row = readAddressRow(cells);
      if (typeof row === 'string') {
        const { rows = 0, firstLine = line } = counts.skipped.get(row) ?? {};
        counts.skipped.set(row, { rows: rows + 1, firstLine });
      } else batch.add(row);
      if (batch.size === BATCH_SIZE) await writeBatch();
    }
    await writeBatch();
    await this.database.rows(sql`ANALYZE streets, street_words, doors`);
    return counts;
  }
}
