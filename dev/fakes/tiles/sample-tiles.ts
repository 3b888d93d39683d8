import { getTileEntryName, type TileIndex } from '@drone-airspace/contract';
import { toByteArray } from 'base64-js';

/** Written by `npm run generate:sample-tiles`. */
export interface SampleTileSet {
  attribution: string;
  /** Base64 PNG files. Tiles of plain land or water share one. */
  images: string[];
  imageIndexByEntryName: Record<string, number>;
}

/** Returns the PNG file of a tile, or null outside the sample. */
export function findSampleTile(tile: TileIndex): Uint8Array | null {
  // An import would parse the file in every test that creates the fakes.
  const { images, imageIndexByEntryName } = require('./sample-tile-set.json') as SampleTileSet;
  const image = images[imageIndexByEntryName[getTileEntryName(tile)] ?? -1];
  return image === undefined ? null : toByteArray(image);
}
