import { parseImportArguments } from './import-arguments';

it('parses the coverage and the date of a file', () => {
  const { file } = parseImportArguments(
    'obstacles --file /data/DOF.CSV --coverage=-123,37,-121.4,38.4 --date 2025-01-19'.split(' '),
  );

  expect(file).toEqual({
    path: '/data/DOF.CSV',
    coverage: [-123, 37, -121.4, 38.4],
    retrievedAt: new Date('2025-01-19T00:00:00Z'),
  });
});

it.each([
  ['towers', 'Usage:'],
  ['obstacles --file a.csv', '--file requires --coverage'],
  ['obstacles --coverage=national', 'require --file'],
  ['all --file a.csv', 'single DATASET'],
  ['obstacles --file a.csv --coverage=37,-123,38,-121', '--coverage must be WEST,SOUTH'],
  ['obstacles --file a.csv --coverage=-121,37,-123,38', '--coverage must be WEST,SOUTH'],
  ['obstacles --file a.csv --coverage=-123,37,,38', '--coverage must be WEST,SOUTH'],
  ['obstacles --file a.csv --coverage=national --date 01/02/2025', '--date must be YYYY-MM-DD'],
  ['obstacles --file a.csv --coverage=national --date 2999-01-01', 'not in the future'],
])('refuses "%s"', (commandLine, expectedMessage) => {
  expect(() => parseImportArguments(commandLine.split(' '))).toThrow(expectedMessage);
});

it('refuses --date for TFRs, whose time comes from the list file', () => {
  expect(() =>
    parseImportArguments(['tfrs', '--file', 'list.json', '--date', '2026-01-01']),
  ).toThrow('do not apply to tfrs');
});
