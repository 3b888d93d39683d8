import { tfrDocumentSchema } from '@drone-airspace/contract';

import { buildCircle, buildTfr } from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../../dev/simulator/encoders';
import { createTfrParser } from './tfr-parser';

const KNOWN_TFR = buildTfr(buildCircle(DEFAULT_CENTER, 1), { notamId: '6/0100' });
const NEW_TFR = buildTfr(buildCircle(DEFAULT_CENTER, 2), { notamId: '6/0200' });

function buildDocument(features) {
  return { type: 'FeatureCollection', fetchedAt: '2027-01-09T12:00:00Z', features };
}

function createParserWithKnownTfr() {
  const parseTfrs = createTfrParser();
  parseTfrs(buildDocument([KNOWN_TFR]));
  return parseTfrs;
}

afterEach(() => jest.restoreAllMocks());

it('returns known and new features', () => {
  const parseTfrs = createParserWithKnownTfr();

  expect(parseTfrs(buildDocument([KNOWN_TFR, NEW_TFR])).features).toEqual([KNOWN_TFR, NEW_TFR]);
});

it('validates only the features that the previous document lacked', () => {
  const parseTfrs = createParserWithKnownTfr();
  const validateSync = jest.spyOn(tfrDocumentSchema, 'validateSync');

  parseTfrs(buildDocument([KNOWN_TFR, NEW_TFR]));

  expect(validateSync.mock.calls[0][0].features).toEqual([NEW_TFR]);
});

it('rejects a known feature that has become invalid', () => {
  const parseTfrs = createParserWithKnownTfr();

  expect(() => parseTfrs(buildDocument([{ ...KNOWN_TFR, geometry: 'circle' }]))).toThrow(
    /geometry/,
  );
});

it('rejects an invalid feature on every attempt', () => {
  const parseTfrs = createTfrParser();
  const document = buildDocument([{ type: 'Feature' }]);

  expect(() => parseTfrs(document)).toThrow(/features\[0\]/);
  expect(() => parseTfrs(document)).toThrow(/features\[0\]/);
});
