import { extendAirspaceRecord } from './airspace-visits';

const EMPTY_RECORD = { airspaceVisits: [], airspaceCoverage: null };
const SAMPLE = { coverage: 'sample', enclosing: [{ name: 'Sample Class D', type: 'classD' }] };
const REAL = { coverage: 'current', enclosing: [{ name: 'Palo Alto Class D', type: 'classD' }] };
const MISSING = { coverage: 'none', enclosing: [] };

it.each([
  ['starts with sample data', [SAMPLE, REAL, REAL]],
  ['ends with sample data', [REAL, REAL, SAMPLE, SAMPLE]],
  ['has a period without data', [REAL, MISSING, REAL]],
])('records only real airspace, as partial, for a track that %s', (_, lookups) => {
  const record = lookups.reduce(
    (previous, lookup) => extendAirspaceRecord(previous, lookup, 1000),
    EMPTY_RECORD,
  );

  expect(record).toEqual({
    airspaceVisits: [{ name: 'Palo Alto Class D', type: 'classD', durationMs: 2000 }],
    airspaceCoverage: 'partial',
  });
});
