import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { UpstreamClient } from '../upstream/upstream-client';

export interface TfrSource {
  /** `fetchedAt` is the time at which the list was the FAA's current one. */
  readList: () => Promise<{ body: unknown; fetchedAt: Date }>;
  /** Returns the XNOTAM document of a notice. */
  readDetails: (notamId: string) => Promise<string>;
}

const LIST_FILE_PATTERN = /TfrList.*\.json$/i;
const NOTAM_ID_PATTERN = /^\d\/\d{4,5}$/;

function getDetailFileName(notamId: string): string {
  if (!NOTAM_ID_PATTERN.test(notamId)) throw new Error('notam_id must have the form 6/0100');
  return `detail_${notamId.replace('/', '_')}.xml`;
}

export function createHttpTfrSource(client: UpstreamClient, baseUrl: string): TfrSource {
  return {
    async readList() {
      const body = await client.getJson(`${baseUrl}/tfrapi/getTfrList`);
      return { body, fetchedAt: new Date() };
    },
    async readDetails(notamId) {
      const url = `${baseUrl}/download/${getDetailFileName(notamId)}`;
      return (await client.getBuffer(url)).toString('utf8');
    },
  };
}

async function findListFile(inputPath: string): Promise<string> {
  if (!(await stat(inputPath)).isDirectory()) return inputPath;
  const fileNames = (await readdir(inputPath)).filter((name) => LIST_FILE_PATTERN.test(name));
  const [fileName] = fileNames;
  if (fileName === undefined) {
    throw new Error(`${inputPath} has no getTfrList*.json or exportTfrList*.json`);
  }
  if (fileNames.length > 1) {
    throw new Error(`${inputPath} has several TFR lists. Pass one of: ${fileNames.join(', ')}`);
  }
  return path.join(inputPath, fileName);
}

async function readJsonFile(filePath: string): Promise<unknown> {
  // TextDecoder removes a byte order mark.
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON`, { cause: error });
  }
}

/**
 * Reads saved replies. `inputPath` is a list file, or a directory with one. The details are beside
 * the list or in `detail/`. The fetch time is the list's modification time, so an old copy is stale.
 */
export async function openLocalTfrSource(inputPath: string): Promise<TfrSource> {
  const listPath = await findListFile(inputPath);
  const directory = path.dirname(listPath);
  return {
    async readList() {
      return { body: await readJsonFile(listPath), fetchedAt: (await stat(listPath)).mtime };
    },
    async readDetails(notamId) {
      const fileName = getDetailFileName(notamId);
      const filePath = [
        path.join(directory, fileName),
        path.join(directory, 'detail', fileName),
      ].find(existsSync);
      if (filePath === undefined) {
        throw new Error(`${fileName} is neither in ${directory} nor in its detail directory`);
      }
      return readFile(filePath, 'utf8');
    },
  };
}
