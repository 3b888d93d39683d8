import { formatInteger } from './format-quantity';

/** Uses decimal units, as both platforms do. A size that is not 0 shows as at least 0.1 MB. */
export function formatSize(sizeBytes: number): string {
  const sizeMb = sizeBytes / 1_000_000;
  if (sizeMb >= 999.5) return `${(sizeMb / 1000).toFixed(1)} GB`;
  if (sizeMb >= 9.95 || sizeMb === 0) return `${formatInteger(sizeMb)} MB`;
  return `${Math.max(0.1, sizeMb).toFixed(1)} MB`;
}
