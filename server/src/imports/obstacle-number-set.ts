const NUMBERS_PER_REGION = 1_000_000;

/**
 * A set of obstacle numbers such as `06-001883`, with one flag for each number of a region. A `Set`
 * of the 650,000 strings would more than double the heap of a national import.
 */
export class ObstacleNumberSet {
  readonly #flagsByRegion = new Map<string, Uint8Array>();

  has(obstacleNumber: string): boolean {
    const { region, index } = parseObstacleNumber(obstacleNumber);
    return this.#flagsByRegion.get(region)?.[index] === 1;
  }

  add(obstacleNumber: string): void {
    const { region, index } = parseObstacleNumber(obstacleNumber);
    const flags = this.#flagsByRegion.get(region) ?? new Uint8Array(NUMBERS_PER_REGION);
    flags[index] = 1;
    this.#flagsByRegion.set(region, flags);
  }
}

function parseObstacleNumber(obstacleNumber: string) {
  return { region: obstacleNumber.slice(0, 2), index: Number(obstacleNumber.slice(3)) };
}
