import {
  airspaceManifestSchema,
  parseAirspaceFile,
  serializeAirspacePackage,
} from './airspace-package';

function buildAirport(id) {
  return {
    type: 'Feature',
    id,
    geometry: { type: 'Point', coordinates: [-122.5, 37.5] },
    properties: {
      type: 'heliport',
      name: 'Sample',
      faaId: null,
      icaoId: null,
      elevationMslFt: null,
      city: null,
      isPrivate: null,
      isMilitary: null,
    },
  };
}

function serializeAirports(airports) {
  const texts = serializeAirspacePackage('N37W123', {
    airspace: [],
    obstructions: [],
    airports,
    facilityMap: [],
  });
  const { files } = airspaceManifestSchema.validateSync(JSON.parse(texts['manifest.json']));
  return files.map((file) => ({ file, text: texts[file.name] }));
}

const AIRPORTS = Array.from({ length: 1_000 }, (_, index) => buildAirport(String(index)));

it('splits a large layer into small files', () => {
  const lengths = serializeAirports(AIRPORTS).map(({ text }) => text.length);

  expect(Math.max(...lengths)).toBeLessThan(65_000);
});

it('reads back every feature of a split layer', () => {
  const features = serializeAirports(AIRPORTS).flatMap(({ file, text }) =>
    parseAirspaceFile(file, text),
  );

  expect(features).toEqual(AIRPORTS);
});

it('refuses a file with fewer features than its manifest entry', () => {
  const [{ file, text }] = serializeAirports([buildAirport('1')]);

  expect(() => parseAirspaceFile({ ...file, featureCount: 2 }, text)).toThrow(
    'must have 2 features, found 1',
  );
});

it('refuses a file whose features belong to another layer', () => {
  const [{ file, text }] = serializeAirports([buildAirport('1')]);

  expect(() => parseAirspaceFile({ ...file, layer: 'obstructions' }, text)).toThrow(
    /^properties\./,
  );
});

it('refuses a manifest that names a file outside the archive', () => {
  const files = [{ name: '../airports.geojson', layer: 'airports', featureCount: 1 }];

  expect(airspaceManifestSchema.isValidSync({ formatVersion: 1, cellId: 'N37W123', files })).toBe(
    false,
  );
});
