import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { shifted } from '@tendnest/shared';
import { MovableClock } from '../clock';

/** Remembers how far it was moved, so that kept data never lies in the next start's future. */
export class KeptClock extends MovableClock {
  constructor(private readonly file: string) {
    super(shifted(new Date(), existsSync(file) ? Number(readFileSync(file, 'utf8')) : 0), true);
  }

  override set(reading: Date): void {
    super.set(reading);
    writeFileSync(this.file, String(reading.getTime() - Date.now()));
  }
}
