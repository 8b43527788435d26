import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Clock } from '../../src/clock';
import { getDocumentDirectory } from '../databases';

/** The system time plus an offset in a file, so that all processes of one database have one time. */
export class SharedClock implements Clock {
  private readonly offsetPath: string;

  constructor(databaseUrl: string) {
    this.offsetPath = `${getDocumentDirectory(databaseUrl)}/clock-offset-ms`;
  }

  now(): Date {
    return new Date(Date.now() + Number(readFileSync(this.offsetPath, 'utf8')));
  }

  setTime(time: Date): void {
    // A rename is atomic, so no process reads a partly written offset.
    const temporaryPath = `${this.offsetPath}.tmp`;
    mkdirSync(dirname(temporaryPath), { recursive: true });
    writeFileSync(temporaryPath, String(time.getTime() - Date.now()));
    renameSync(temporaryPath, this.offsetPath);
  }
}
