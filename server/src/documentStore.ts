import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Private files, by a name that the server generates. */
export interface DocumentStore {
  saveFile(fileName: string, content: Buffer): Promise<void>;
  readFile(fileName: string): Promise<Buffer>;
  deleteFile(fileName: string): Promise<void>;
}

export async function createDocumentStore(directory: string): Promise<DocumentStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return {
    saveFile: (fileName, content) =>
      writeFile(join(directory, fileName), content, { mode: 0o600, flush: true }),
    readFile: fileName => readFile(join(directory, fileName)),
    deleteFile: fileName => rm(join(directory, fileName), { force: true }),
  };
}
