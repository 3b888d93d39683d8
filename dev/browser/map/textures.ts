const TERRAIN_SIZE_PX = 256;
const TERRAIN_PATCH_COUNT = 5000;
const TERRAIN_COLORS = ['#2F4029', '#46532F', '#5E5B41', '#6B675C', '#37452F', '#847B63'];

/** Has the colors and the clutter of aerial imagery, against which symbols must stay legible. */
export function createTerrainTexture(): ImageData {
  // A Lehmer generator with a fixed seed keeps screenshots identical.
  let seed = 1;
  function getRandomInteger(limit: number): number {
    seed = (seed * 48_271) % 2_147_483_647;
    return seed % limit;
  }

  const canvas = new OffscreenCanvas(TERRAIN_SIZE_PX, TERRAIN_SIZE_PX);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = '#454C36';
  context.fillRect(0, 0, TERRAIN_SIZE_PX, TERRAIN_SIZE_PX);
  context.globalAlpha = 0.45;
  for (let count = 0; count < TERRAIN_PATCH_COUNT; count += TERRAIN_COLORS.length) {
    for (const color of TERRAIN_COLORS) {
      context.fillStyle = color;
      context.fillRect(
        getRandomInteger(TERRAIN_SIZE_PX + 4) - 4,
        getRandomInteger(TERRAIN_SIZE_PX + 4) - 4,
        1 + getRandomInteger(7),
        1 + getRandomInteger(7),
      );
    }
  }
  return context.getImageData(0, 0, TERRAIN_SIZE_PX, TERRAIN_SIZE_PX);
}
