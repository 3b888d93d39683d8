import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import iconv from 'iconv-lite';

import {
  buildAirport,
  buildObstacleCsv,
  buildObstacleLine,
} from '../../../dev/server/faa/faa-records';
import { clearAirspace } from '../../../test/server/airspace-imports';
import { getServedCatalog, getServedCell } from '../../../test/server/served-airspace';
import { createTestServer } from '../../../test/server/test-server';
import { importDataset } from './import-dataset';
import { openFileSource } from './sources/open-source';

const CSV = buildObstacleCsv([
  buildObstacleLine({ CITY: 'O’BRIEN', AMSL: '-0008', LIGHTING: 'U' }),
]);
const GEOJSON = JSON.stringify({ type: 'FeatureCollection', features: [buildAirport()] });
const DAT_HEADER = '  CURRENCY DATE = 01/19/25\n   LATITUDE\nOAS#      V CO ST CITY\n--------\n';
const DAT_LINE =
  '06-900001 O US CA SAMPLE CITY      37 30 33.64N 122 02 16.86W T-L TWR            1 00129 00140 R 1 B N 2020AWP00001OE C 2018107 \n';

let server;
let directory;
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'file-import-'));
  server = await createTestServer();
});
beforeEach(() => clearAirspace(server));
afterAll(() => Promise.all([server?.close(), rm(directory, { recursive: true })]));

async function importFile(dataset, fileName, content) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return importDataset(server.context.pool, dataset, await openFileSource(dataset, filePath, null));
}

async function getObstructions() {
  return (await getServedCell(server, 37.5, -122.5)).obstructions;
}

function buildCorruptArchive() {
  const archive = Buffer.from(zipSync({ 'DOF.CSV': Buffer.from(CSV) }, { level: 0 }));
  archive.write('00950', archive.indexOf('00250'));
  return archive;
}

it.each([
  ['in Windows-1252', 'DOF.CSV', iconv.encode(CSV, 'windows-1252')],
  ['in UTF-8 with a byte order mark', 'DOF.CSV', `\uFEFF${CSV}`],
  ['with semicolons', 'DOF.CSV', CSV.replaceAll(',', ';')],
  ['with a title and empty rows', 'DOF.CSV', `Obstacles\n\n${CSV},,,\n\n`],
  ['without a final line break', 'DOF.CSV', CSV.trimEnd()],
  ['with quoted fields', 'DOF.CSV', CSV.replace(/[^,\r\n]+/g, '"$&"')],
  ['in a gzip file', 'dof.csv.gz', gzipSync(CSV)],
  [
    'in a ZIP archive',
    'DOF.ZIP',
    zipSync({ 'CHG.DAT': Buffer.from('changes'), 'DOF.CSV': Buffer.from(CSV) }),
  ],
])('imports the obstacle CSV %s', async (_description, fileName, content) => {
  await importFile('obstacles', fileName, content);

  expect(await getObstructions()).toMatchObject([
    {
      id: '06-900001',
      properties: { city: 'O’BRIEN', heightAglFt: 250, heightMslFt: -8, lit: null },
    },
  ]);
});

it('reads each column of a fixed-width obstacle record', async () => {
  await importFile('obstacles', '06-CA.Dat', DAT_HEADER + DAT_LINE);

  const [{ geometry, properties }] = await getObstructions();
  expect(geometry.coordinates).toEqual([-122.038017, 37.509344]);
  expect(properties).toEqual({
    type: 'T-L TWR',
    heightAglFt: 129,
    heightMslFt: 140,
    lit: true,
    lighting: 'red',
    quantity: 1,
    isVerified: true,
    horizontalAccuracyFt: 20,
    verticalAccuracyFt: 10,
    city: 'SAMPLE CITY',
    actionDate: '2018-04-17',
  });
});

it('takes the cycle of a fixed-width file from its currency date', async () => {
  await importFile('obstacles', '06-CA.Dat', DAT_HEADER + DAT_LINE);

  expect((await getServedCatalog(server)).cycle.id).toBe('2413');
});

it.each([
  [
    'obstacles',
    'widened.dat',
    'does not have the 127-column layout',
    DAT_HEADER + DAT_LINE.replace('T-L TWR', 'T-L TWR      '),
  ],
  [
    'obstacles',
    'CHG.DAT',
    'does not have the 127-column layout',
    `${DAT_HEADER}OLD       ${DAT_LINE}`,
  ],
  ['obstacles', 'page.html', 'The layout is unknown', '<html>Service unavailable</html>'],
  ['obstacles', 'renamed.csv', 'The header lacks the columns AMSL', CSV.replace('AMSL', 'TOP')],
  ['obstacles', 'empty.csv', 'The source has no records', ''],
  ['obstacles', 'truncated.csv', 'truncated within line 3', CSV + buildObstacleLine().slice(0, 90)],
  ['obstacles', 'truncated.csv.gz', 'unexpected end of file', gzipSync(CSV).subarray(0, -10)],
  [
    'obstacles',
    'truncated.zip',
    'truncated',
    zipSync({ 'DOF.CSV': Buffer.from(CSV) }).subarray(0, -30),
  ],
  ['obstacles', 'corrupt.zip', 'does not match its CRC-32', buildCorruptArchive()],
  ['airports', 'truncated.geojson', 'truncated', GEOJSON.slice(0, -2)],
  [
    'airports',
    'page.geojson',
    'one page of a query',
    `${GEOJSON.slice(0, -1)},"properties":{"exceededTransferLimit":true}}`,
  ],
  ['airports', 'obstacles.csv', 'not GeoJSON', CSV],
  ['class-airspace', 'airports.geojson', 'None of the 1 records belongs', GEOJSON],
])(
  'keeps the previous version when %s fails on %s',
  async (dataset, fileName, expectedMessage, content) => {
    await importFile('obstacles', 'DOF.CSV', CSV);
    const previousCatalog = await getServedCatalog(server);

    await expect(importFile(dataset, fileName, content)).rejects.toThrow(expectedMessage);

    expect(await getServedCatalog(server)).toEqual(previousCatalog);
  },
);

it('imports GeoJSON with a byte order mark and a final line break', async () => {
  const { recordCount } = await importFile('airports', 'airports.geojson', `\uFEFF${GEOJSON}\r\n`);

  expect(recordCount).toBe(1);
});

it('refuses a directory', async () => {
  await expect(openFileSource('obstacles', directory, null)).rejects.toThrow(
    `${directory} is a directory, expected a file`,
  );
});
