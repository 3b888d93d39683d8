import {
  getTileEntryName,
  listPackageTiles,
  type TileIndex,
  type TilePackage,
} from '@drone-airspace/contract';
import { zipSync } from 'fflate';

import { UpstreamError, type UpstreamClient } from '../upstream/upstream-client';
import { ZIP_ENTRY_TIME } from '../zip-entry-time';

interface TileArchive {
  /** Null when the source has none of the package's tiles. */
  zip: Buffer | null;
  hasEveryTile: boolean;
}

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47]);

function isImage(body: Buffer): boolean {
  return [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    signature.equals(body.subarray(0, signature.length)),
  );
}

/** Returns null for a tile that the source does not have. */
async function fetchTile(
  client: UpstreamClient,
  urlTemplate: string,
  tile: TileIndex,
  signal: AbortSignal,
): Promise<Buffer | null> {
  const url = urlTemplate.replace(/\{([zxy])\}/g, (_, axis: keyof TileIndex) => String(tile[axis]));
  try {
    const body = await client.getBuffer(url, { signal });
    if (!isImage(body)) throw new UpstreamError(url, 'the tile is neither JPEG nor PNG');
    return body;
  } catch (error) {
    if (error instanceof UpstreamError && error.statusCode === 404) return null;
    throw error;
  }
}

/** Rejects when any tile fails, so that an archive never has a gap that the source does not have. */
export async function buildTileArchive(
  client: UpstreamClient,
  urlTemplate: string,
  tilePackage: TilePackage,
): Promise<TileArchive> {
  const tiles = listPackageTiles(tilePackage);
  const abortController = new AbortController();
  const images = await Promise.all(
    tiles.map((tile) => fetchTile(client, urlTemplate, tile, abortController.signal)),
  ).catch((error: unknown) => {
    abortController.abort();
    throw error;
  });

  const entries = tiles.flatMap((tile, index): [string, Buffer][] => {
    const image = images[index];
    return image ? [[getTileEntryName(tile), image]] : [];
  });
  if (entries.length === 0) return { zip: null, hasEveryTile: false };
  // Level 0 stores the images, which are compressed already.
  const zip = zipSync(Object.fromEntries(entries), { level: 0, mtime: ZIP_ENTRY_TIME });
  return { zip: Buffer.from(zip), hasEveryTile: entries.length === tiles.length };
}
