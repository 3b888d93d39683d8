import {
  findNextTfrWindow,
  isTfrDocumentStale,
  TFR_PATH,
  tfrDocumentSchema,
} from '@drone-airspace/contract';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { buildXnotam } from '../../../dev/server/feeds/xnotam-builder';
import { advanceDate, registerFeedServerHooks } from '../../../test/server/feed-test-server';
import { importLiveTfrs } from './import-tfrs';

const IMPORT_INTERVAL_MS = 5 * 60_000;
const CIRCLE_AREA = { ceiling: [2000, 'FT', 'HEI'], circle: { center: [-122, 37], radiusNm: 3 } };
const NOTICE = {
  notamId: '7/0042',
  type: 'HAZARDS',
  location: 'Test Ridge, CA',
  to: '2027-06-30T13:00:00',
  areas: [CIRCLE_AREA],
};
const OTHER_NOTICE = { ...NOTICE, notamId: '7/0043' };

const startFeedServer = registerFeedServerHooks();
let server;
let feeds;

beforeEach(async () => {
  server = await startFeedServer('2027-03-01T12:00:00Z');
  feeds = server.feeds;
});

function importNotices(notices) {
  feeds.setTfrNotices(notices);
  return importLiveTfrs(server.context);
}

async function fetchDocument() {
  const response = await server.app.inject(TFR_PATH);
  return tfrDocumentSchema.validateSync(response.json(), { strict: true });
}

async function publishGeometry(area) {
  await importNotices([{ ...NOTICE, areas: [area] }]);
  return (await fetchDocument()).features[0].geometry;
}

/** Parses positions that are written as "lon lat, lon lat". */
function parseRing(text) {
  return text.split(', ').map((position) => position.split(' ').map(Number));
}

describe('the document', () => {
  it('is unavailable, not empty, before the first import', async () => {
    expect((await server.app.inject(TFR_PATH)).statusCode).toBe(503);
  });

  it('has one feature for each area of a notice', async () => {
    const areas = ['Inner', 'Outer'].map((name) => ({ ...CIRCLE_AREA, name }));

    await importNotices([{ ...NOTICE, areas }]);

    const noticeProperties = { notamId: '7/0042', category: 'hazard', title: 'Test Ridge, CA' };
    expect((await fetchDocument()).features).toMatchObject([
      { id: '7-0042-1', properties: { ...noticeProperties, areaName: 'Inner' } },
      { id: '7-0042-2', properties: { ...noticeProperties, areaName: 'Outer' } },
    ]);
  });

  it('keeps a continuous area active past the daily window of another area', async () => {
    const dailyArea = { dayCodes: ['Tuesday'], schedules: [{ daily: ['11:00', '13:00'] }] };
    await importNotices([{ ...NOTICE, areas: [CIRCLE_AREA, { ...CIRCLE_AREA, ...dailyArea }] }]);

    const { features } = await fetchDocument();

    const windows = features.map((area) =>
      findNextTfrWindow(area.properties.schedules, Date.now()),
    );
    expect(windows.map(({ endEpochMs }) => new Date(endEpochMs).toISOString())).toEqual([
      '2027-06-30T13:00:00.000Z',
      '2027-03-02T13:00:00.000Z',
    ]);
  });

  it('has the text of a permanent notice without a shape', async () => {
    await importNotices([{ notamId: '7/0044', text: 'NO UAS NEAR CONVOYS.', areas: [{}] }]);

    expect((await fetchDocument()).features).toMatchObject([
      { geometry: null, properties: { text: 'NO UAS NEAR CONVOYS.', effectiveTo: null } },
    ]);
  });

  it('has no contact details', async () => {
    const text = 'NO UAS. CTC THE DUTY OFFICER, TEL 650-555-0142.';
    await importNotices([{ ...NOTICE, text, purpose: text, areas: [CIRCLE_AREA, {}] }]);

    expect(JSON.stringify(await fetchDocument())).not.toMatch(/DUTY OFFICER|555-0142/);
  });

  it('is not sent again to a client that has its ETag', async () => {
    await importNotices([NOTICE]);
    const { etag } = (await server.app.inject(TFR_PATH)).headers;

    const response = await server.app.inject({ url: TFR_PATH, headers: { 'if-none-match': etag } });

    expect(response.statusCode).toBe(304);
    expect(response.headers['cache-control']).toBe('public, max-age=30');
  });

  it('stays in service while the database fails', async () => {
    await importNotices([NOTICE]);
    await fetchDocument();
    await server.context.pool.query('ALTER TABLE tfr_notice RENAME TO unreadable');
    advanceDate(IMPORT_INTERVAL_MS);

    const response = await server.app.inject(TFR_PATH);
    await server.context.pool.query('ALTER TABLE unreadable RENAME TO tfr_notice');

    expect(response.json().features).toHaveLength(1);
  });
});

describe('geometry', () => {
  it('excludes a nearby position inside the bounding box of a ring', async () => {
    const geometry = await publishGeometry({ circle: { center: [-100, 0], radiusNm: 30 } });

    expect(booleanPointInPolygon([-99.6, 0.4], geometry)).toBe(false);
  });

  it('follows a 30 NM circle to within 50 m', async () => {
    const geometry = await publishGeometry({ circle: { center: [-100, 0], radiusNm: 30 } });

    // On the equator, 30 NM is 0.49910° of longitude, and 50 m is 0.00045°.
    expect(booleanPointInPolygon([-100 + 0.4991, 0], geometry)).toBe(true);
    expect(booleanPointInPolygon([-100 + 0.49955, 0], geometry)).toBe(false);
  });

  it('keeps both halves of a ring that crosses itself', async () => {
    const geometry = await publishGeometry({ ring: parseRing('0 0, 2 2, 2 0, 0 2, 0 0') });

    expect([geometry.type, geometry.coordinates.length]).toEqual(['MultiPolygon', 2]);
  });

  it('splits a ring at the antimeridian', async () => {
    const geometry = await publishGeometry({ ring: parseRing('179 51, -179 51, -179 52, 179 52') });

    const containsLon = (lon) => booleanPointInPolygon([lon, 51.5], geometry);
    expect([179.5, -179.5, 0].map(containsLon)).toEqual([true, true, false]);
  });

  it('reports a shape operator other than BASE', async () => {
    const area = { ring: parseRing('0 0, 1 0, 1 1, 0 0'), operators: ['BASE', 'SUBTR'] };

    const { warnings } = await importNotices([{ ...NOTICE, areas: [area] }]);

    expect(warnings).toEqual(['7/0042: The merged outline replaces shape operators SUBTR']);
  });
});

describe('a later import', () => {
  beforeEach(async () => {
    await importNotices([NOTICE]);
    advanceDate(IMPORT_INTERVAL_MS);
  });

  it('removes a notice that is no longer listed', async () => {
    await importNotices([OTHER_NOTICE]);

    expect(await fetchDocument()).toMatchObject({
      fetchedAt: '2027-03-01T12:05:00.000Z',
      features: [{ id: '7-0043-1' }],
    });
  });

  it.each([
    [200, [], 'The TFR list is empty'],
    [200, '<html>Maintenance</html>', 'not valid JSON'],
    [200, { message: 'Moved' }, 'The TFR list must be a JSON array'],
    [403, 'Forbidden', 'HTTP 403'],
  ])('keeps the last set and its time after HTTP %i with %j', async (statusCode, body, cause) => {
    feeds.tfrList.setReply(statusCode, body);

    await expect(importLiveTfrs(server.context)).rejects.toThrow(cause);

    expect(await fetchDocument()).toMatchObject({
      fetchedAt: '2027-03-01T12:00:00.000Z',
      features: [{ id: '7-0042-1' }],
    });
  });

  it('leaves the document stale when the list stays empty', async () => {
    advanceDate(3 * IMPORT_INTERVAL_MS);

    await expect(importNotices([])).rejects.toThrow('empty');

    expect(isTfrDocumentStale(await fetchDocument(), Date.now())).toBe(true);
  });

  it('publishes nothing when it is aborted midway', async () => {
    const abortController = new AbortController();
    feeds.setTfrNotices([OTHER_NOTICE]);
    feeds.tfrDetails.setHandler(() => abortController.abort());

    await expect(importLiveTfrs(server.context, abortController.signal)).rejects.toThrow('aborted');

    expect((await fetchDocument()).features).toMatchObject([{ id: '7-0042-1' }]);
  });

  it('does not download the details of an unchanged notice', async () => {
    await importNotices([NOTICE]);

    expect(feeds.tfrDetails.requests).toHaveLength(1);
  });

  it('publishes the new details of a revised notice', async () => {
    await importNotices([{ ...NOTICE, revision: '2', to: '2027-07-31T00:00:00' }]);

    const [{ properties }] = (await fetchDocument()).features;
    expect(properties.effectiveTo).toBe('2027-07-31T00:00:00.000Z');
  });

  it('keeps a notice in force when its geometry disappears with no change in the list', async () => {
    advanceDate(60 * 60_000);

    await importNotices([{ ...NOTICE, areas: [{ ceiling: [0, 'FT', 'ALT'] }] }]);

    expect((await fetchDocument()).features).toMatchObject([
      {
        geometry: null,
        properties: {
          ceiling: { reference: 'unknown' },
          schedules: [{ effectiveTo: '2027-06-30T13:00:00.000Z' }],
        },
      },
    ]);
  });

  it('keeps the earlier shape of a revised notice whose details fail', async () => {
    feeds.tfrDetails.setReply(404);

    await importNotices([{ ...NOTICE, revision: '2' }]);

    expect((await fetchDocument()).features).toMatchObject([
      { geometry: { type: 'Polygon' }, properties: { detailStatus: 'outdated' } },
    ]);
  });

  it('lists a new notice whose details fail', async () => {
    feeds.tfrDetails.setReply(200, '<html>Not found</html>');

    await importNotices([NOTICE, OTHER_NOTICE]);

    expect((await fetchDocument()).features).toMatchObject([
      { id: '7-0042-1', properties: { detailStatus: 'current' } },
      { id: '7-0043-1', geometry: null, properties: { detailStatus: 'unavailable' } },
    ]);
  });

  it('lists a notice with an unexpected id, and publishes the others', async () => {
    await importNotices([NOTICE, { ...NOTICE, notamId: 'A0043/27' }]);

    expect((await fetchDocument()).features).toMatchObject([
      { properties: { notamId: '7/0042', detailStatus: 'current' } },
      { properties: { notamId: 'A0043/27', detailStatus: 'unavailable' } },
    ]);
  });

  it('rejects the details of another notice', async () => {
    feeds.tfrDetails.setReply(200, buildXnotam(NOTICE));

    const { warnings } = await importNotices([OTHER_NOTICE]);

    expect(warnings).toEqual(['7/0043: The details belong to notice 7/0042']);
  });
});
