import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

export interface ConformanceCase {
  name: string;
  /** Throws, typically through `node:assert`, when the product disagrees with the record. */
  verify: () => void | Promise<void>;
}

/** The exports of a suite's module. */
export interface ConformanceSuite {
  /** Yields one case per record in `suiteDirectory`, the subdirectory named after the suite. */
  listCases: (suiteDirectory: string) => Iterable<ConformanceCase> | AsyncIterable<ConformanceCase>;
}

/** Reads a JSON Lines file. The caller states the type of its records. */
export function readJsonLines<Row>(filePath: string): Row[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line) as Row);
}

/** Null agrees only with null. */
export function assertClose(
  fieldName: string,
  actual: number | null,
  expected: number | null,
  tolerance: number,
): void {
  const isClose =
    actual === null || expected === null
      ? actual === expected
      : Math.abs(actual - expected) <= tolerance;
  assert.ok(
    isClose,
    `${fieldName} is ${String(actual)}, expected ${String(expected)} ± ${tolerance}`,
  );
}
