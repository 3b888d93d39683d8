import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  findNextTfrWindow,
  TFR_PATH,
  tfrDocumentSchema,
  type TfrFeature,
  type TfrSchedule,
} from '@drone-airspace/contract';

import { createApp } from '../../server/src/create-app';
import { removeContactDetails } from '../../server/src/tfr/contact-details';
import { importLiveTfrs, importLocalTfrs } from '../../server/src/tfr/import-tfrs';
import { readXnotamNotice } from '../../server/src/tfr/xnotam-schema';
import { createTestServer, type TestServer } from '../server/test-server';
import type { ConformanceCase } from './conformance-suite';
import { verifyTfrGeometry, type ExpectedTfrGeometry } from './tfr-geometry-check';

type ExpectedWindow = [start: string | null, end: string | null];

interface ExpectedLimit {
  reference: string;
  feet?: number;
}

interface ExpectedArea {
  name: string | null;
  floor: ExpectedLimit;
  ceiling: ExpectedLimit;
  geometry: ExpectedTfrGeometry | null;
  daily?: { startUtc: string; endUtc: string; days: string[] };
  windowCount: number;
  firstWindows: ExpectedWindow[];
  lastWindow: ExpectedWindow;
}

interface ExpectedNotice {
  file: string;
  notamId: string;
  regulation: string;
  effectiveFrom: string | null;
  effectiveTo: string | null;
  /** The period as the end of the notice's text states it; null when it states none. */
  textValidity: string | null;
  areas: ExpectedArea[];
}

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
/** The values that replace contact details in the reference files. */
const CONTACT_PLACEHOLDERS = /555-0100|@example\.com|CONTACT NAME/i;
/** Ends the enumeration of a permanent daily window. */
const MAX_WINDOW_COUNT = 10_000;

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatTime(time: number | string | null): string | null {
  if (time === null || time === Infinity || time === -Infinity) return null;
  return new Date(time).toISOString().replace('.000Z', 'Z');
}

function listWindows(schedules: TfrSchedule[]): ExpectedWindow[] {
  const windows: ExpectedWindow[] = [];
  let window = findNextTfrWindow(schedules, 0);
  while (window !== null && windows.length < MAX_WINDOW_COUNT) {
    windows.push([formatTime(window.startEpochMs), formatTime(window.endEpochMs)]);
    window = findNextTfrWindow(schedules, window.endEpochMs);
  }
  return windows;
}

function describeDailyWindow(schedules: TfrSchedule[]): ExpectedArea['daily'] {
  const [daily] = schedules.flatMap((schedule) => schedule.daily ?? []);
  if (daily === undefined) return undefined;
  const formatMinute = (minute: number) => new Date(minute * 60_000).toISOString().slice(11, 16);
  const days = WEEKDAY_NAMES.filter((_, weekday) => daily.weekdays.includes(weekday));
  return {
    startUtc: formatMinute(daily.startMinuteUtc),
    endUtc: formatMinute(daily.startMinuteUtc + daily.durationMin),
    days: days.length === WEEKDAY_NAMES.length ? ['Daily'] : days,
  };
}

function convertLimit({ reference, feet }: ExpectedLimit): object {
  return feet === undefined ? { reference } : { reference, valueFt: feet };
}

function verifyArea({ properties }: TfrFeature, notice: ExpectedNotice, area: ExpectedArea): void {
  assert.equal(properties.notamId, notice.notamId);
  assert.equal(properties.regulation, notice.regulation);
  assert.equal(formatTime(properties.effectiveFrom), notice.effectiveFrom);
  assert.equal(formatTime(properties.effectiveTo), notice.effectiveTo);
  assert.equal(properties.areaName, area.name);
  assert.deepEqual(properties.floor, convertLimit(area.floor));
  assert.deepEqual(properties.ceiling, convertLimit(area.ceiling));
  assert.deepEqual(describeDailyWindow(properties.schedules), area.daily);

  const windows = listWindows(properties.schedules);
  assert.equal(windows.length, area.windowCount);
  assert.deepEqual(windows.slice(0, area.firstWindows.length), area.firstWindows);
  assert.deepEqual(windows.at(-1), area.lastWindow);
  assert.doesNotMatch(JSON.stringify(properties), CONTACT_PLACEHOLDERS);
}

async function fetchFeatures(server: TestServer): Promise<TfrFeature[]> {
  // A new app has no cached document.
  const app = createApp(server.context);
  try {
    const response = await app.inject(TFR_PATH);
    return tfrDocumentSchema.validateSync(response.json(), { strict: true }).features;
  } finally {
    await app.close();
  }
}

/** Serves one XNOTAM file from the fake upstream, imports it and checks the published document. */
async function verifyNotice(
  server: TestServer,
  xml: string,
  notice: ExpectedNotice,
): Promise<void> {
  const { tfrList, tfrDetails } = server.upstreams.feeds;
  tfrList.setReply(200, [{ notam_id: notice.notamId, mod_abs_time: notice.file }]);
  tfrDetails.setReply(200, xml);
  assert.deepEqual((await importLiveTfrs(server.context)).warnings, []);

  // The document omits the text of a notice with a shape, and the merged ring of a circle.
  const { txtDescrUSNS = '', TfrNot } = readXnotamNotice(xml);
  assert.equal(txtDescrUSNS.match(/\d{10}-(?:\d{10}|PERM)/g)?.at(-1) ?? null, notice.textValidity);
  // Any notice can lose its shape, and its text is then published.
  assert.doesNotMatch(removeContactDetails(txtDescrUSNS, []), CONTACT_PLACEHOLDERS);

  const features = await fetchFeatures(server);
  assert.equal(features.length, notice.areas.length);
  for (const [index, area] of notice.areas.entries()) {
    const feature = features[index];
    assert.ok(feature);
    verifyArea(feature, notice, area);
    const mergedVertices = TfrNot.TFRAreaGroup[index]?.abdMergedArea.Avx;
    assert.equal(mergedVertices?.length, area.geometry?.mergedVertexCount ?? 0);
    await verifyTfrGeometry(server.context.database, feature.geometry, area.geometry);
  }
}

/** Every listed notice is published, also one whose details are not in the directory. */
async function verifyList(server: TestServer, listPath: string): Promise<void> {
  await importLocalTfrs(server.context, listPath);
  const publishedIds = (await fetchFeatures(server)).map(({ properties }) => properties.notamId);
  const listedIds = (readJson(listPath) as { notam_id: string }[]).map((entry) => entry.notam_id);
  assert.deepEqual(new Set(publishedIds), new Set(listedIds));
}

export async function* listTfrCases(suiteDirectory: string): AsyncIterable<ConformanceCase> {
  const { tfrs } = readJson(path.join(suiteDirectory, 'expected.json')) as {
    tfrs: ExpectedNotice[];
  };
  const server = await createTestServer();
  try {
    for (const notice of tfrs) {
      const xml = readFileSync(path.join(suiteDirectory, notice.file), 'utf8');
      yield { name: notice.file, verify: () => verifyNotice(server, xml, notice) };
    }
    for (const fileName of readdirSync(path.join(suiteDirectory, 'tfr'))) {
      if (!fileName.includes('TfrList')) continue;
      const listPath = path.join(suiteDirectory, 'tfr', fileName);
      yield { name: `tfr/${fileName}`, verify: () => verifyList(server, listPath) };
    }
  } finally {
    await server.close();
  }
}
