import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeAircraft } from '../../../test/runtime/traffic-harness';
import { parseRecording } from './parse-recording';
import { replayRecording } from './replay-recording';

const HEARTBEAT = { timeMs: 0, type: 'gdl90', payloadHex: '7E008141DBD00802B38B7E' };
const LOCATION = {
  timeMs: 0,
  type: 'location',
  lat: 37.49,
  lon: -122.18,
  altMslFt: 0,
  accuracyM: 5,
  speedKt: 0,
  trackDeg: null,
};
const BAROMETER = { timeMs: 0, type: 'barometer', pressureHpa: 1013.25 };
const TRAFFIC = {
  timeMs: 1000,
  type: 'gdl90',
  payloadHex: Buffer.from(encodeAircraft({ distanceNm: 2 })).toString('hex'),
};

const formatRecording = (records) => records.map((record) => JSON.stringify(record)).join('\n');
const replayRecords = (records) => [...replayRecording(parseRecording(formatRecording(records)))];

describe('parseRecording', () => {
  it('accepts a byte order mark, CRLF and blank lines', () => {
    const line = JSON.stringify(BAROMETER);

    expect(parseRecording(`\uFEFF${line}\r\n\r\n  \r\n${line}\r\n`)).toEqual([
      BAROMETER,
      BAROMETER,
    ]);
  });

  it.each([
    ['{"timeMs":', 'not valid JSON'],
    ['null', 'event cannot be null'],
    ['{"timeMs":2000,"type":"radar"}', 'type must be one of'],
    ['{"timeMs":"2000","type":"gdl90","payloadHex":""}', 'timeMs must be a `number`'],
    ['{"timeMs":999,"type":"gdl90","payloadHex":""}', 'timeMs must not decrease'],
    ['{"timeMs":1799516460000,"type":"gdl90","payloadHex":""}', 'timeMs counts from the start'],
    ['{"timeMs":2000,"type":"gdl90","payloadHex":"7e0"}', 'payloadHex must be an even number'],
    ['{"timeMs":2000,"type":"location","lat":91,"lon":0}', 'lat must be less than or equal to 90'],
    [
      '{"timeMs":2000,"type":"settings","alertSettings":{"warningAlt":500}}',
      'alertSettings field has unspecified keys: warningAlt',
    ],
  ])('names the line number and the cause for %s', (line, expectedReason) => {
    expect(() => parseRecording(`${JSON.stringify(TRAFFIC)}\n\n${line}`)).toThrow(
      `line 3: ${expectedReason}`,
    );
  });
});

describe('replayRecording', () => {
  it('includes an event at the end of a second in that second', () => {
    expect(replayRecords([LOCATION, BAROMETER, HEARTBEAT, TRAFFIC])).toEqual([
      {
        timeMs: 1000,
        receiverState: 'connected',
        droppedFrameCount: 0,
        cautionToneCount: 1,
        isWarningToneActive: false,
        callouts: ['Aircraft, north, two miles, 300 feet above.'],
        targets: [
          {
            kind: 'aircraft',
            icao: 'A9E5C1',
            uasId: null,
            alertLevel: 'caution',
            isStale: false,
            distanceNm: expect.closeTo(2, 2),
            relativeAltFt: 300,
            timeToWarningS: null,
          },
        ],
      },
    ]);
  });

  it('reports each second of a gap, up to the last event', () => {
    const summaries = replayRecords([LOCATION, { ...LOCATION, timeMs: 3001 }]);

    expect(summaries.map(({ timeMs }) => timeMs)).toEqual([1000, 2000, 3000, 4000]);
  });

  it('reports nothing for an empty recording', () => {
    expect(replayRecords([])).toEqual([]);
  });

  it('counts the dropped frames of both protocols cumulatively', () => {
    const summaries = replayRecords([
      { timeMs: 0, type: 'gdl90', payloadHex: '7e010203047e' },
      { timeMs: 1500, type: 'remoteId', broadcasterAddress: 'a', rssi: null, payloadHex: '0d01' },
    ]);

    expect(summaries.map(({ droppedFrameCount }) => droppedFrameCount)).toEqual([1, 2]);
  });

  it('merges each settings event over the current settings', () => {
    const summaries = replayRecords([
      { timeMs: 0, type: 'settings', alertSettings: { calloutsEnabled: false } },
      LOCATION,
      TRAFFIC,
      { timeMs: 1500, type: 'settings', alertSettings: { warningRangeNm: 2.5 } },
    ]);

    expect(summaries[1]).toMatchObject({ isWarningToneActive: true, callouts: [] });
  });
});

describe('replay command', () => {
  function runReplay(recordingText) {
    const directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
    writeFileSync(path.join(directory, 'recording.jsonl'), recordingText);
    const result = spawnSync(
      process.execPath,
      ['--import', 'tsx', path.join(__dirname, 'run-replay.ts'), 'recording.jsonl'],
      {
        encoding: 'utf8',
        env: { ...process.env, INIT_CWD: directory },
      },
    );
    rmSync(directory, { recursive: true });
    return result;
  }

  it('prints only JSON Lines for a path relative to the invoking directory', () => {
    const { status, stdout } = runReplay(formatRecording([HEARTBEAT]));

    expect([status, JSON.parse(stdout).receiverState]).toEqual([0, 'connected']);
  });

  it('fails with the number of a malformed line', () => {
    expect(runReplay('\nnot JSON')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('line 2'),
    });
  });
});
