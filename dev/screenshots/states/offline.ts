import type { Locator, Page } from 'playwright-core';

import type { Point } from '../../../src/core/geo/screen-geometry';
import type { AreaRequest, DownloadStatus } from '../../../src/core/offline/offline-area';
import type { PreviewPage } from '../../automation/preview-page';
import type { FaultName } from '../../simulator/faults/faults';
import { clickButton } from '../page-actions';
import type { ScreenshotState } from '../screenshot-state';

type Step = (preview: PreviewPage) => Promise<unknown>;

function buildRequest(name: string, bbox: AreaRequest['bbox'], maxZoom = 10): AreaRequest {
  return { name, bbox, minZoom: 8, maxZoom };
}

const OAKLAND = buildRequest('Oakland', [-122.36, 37.68, -122.14, 37.86], 12);
const HALF_MOON_BAY = buildRequest('Half Moon Bay', [-122.6, 37.35, -122.3, 37.6]);
const SAN_FRANCISCO = buildRequest('San Francisco', [-122.58, 37.68, -122.3, 37.9]);
const SOUTH_BAY = buildRequest('South Bay', [-122.3, 37.36, -121.95, 37.62], 12);
const AIRFIELD = buildRequest('Airfield', [-122.19, 37.48, -122.17, 37.5], 12);
const PARTLY_COVERED = buildRequest(
  'San Pablo Bay transmission line inspection, north section',
  [-122.5, 37.92, -122.2, 38.15],
);

function setFault(name: FaultName, isActive = true): Step {
  return ({ setFaultActive }) => setFaultActive(name, isActive);
}

function advanceSeconds(durationS: number): Step {
  return async ({ advanceTime, waitUntilSettled }) => {
    await waitUntilSettled();
    await advanceTime(durationS * 1000);
  };
}

function pressButton(name: string): Step {
  return ({ page }) => clickButton(page, name);
}

function addArea(request: AreaRequest, expectedStatus: DownloadStatus = 'ready'): Step {
  return async ({ page }) => {
    await page.evaluate((area) => window.preview?.runtime?.offlineAreas.addArea(area), request);
    await page.waitForFunction(
      (status) =>
        window.preview?.runtime?.offlineAreas.list.getState().areas.at(-1)?.status === status,
      expectedStatus,
    );
  };
}

function addAreaDuringFault(name: FaultName, request: AreaRequest, status?: DownloadStatus) {
  return [setFault(name), addArea(request, status), setFault(name, false)];
}

/** Both points are offsets from the center of the element that `locate` finds. */
function dragPointer(locate: (page: Page) => Locator, start: Point, end: Point): Step {
  return async ({ page, waitUntilSettled }) => {
    await waitUntilSettled();
    const box = await locate(page).boundingBox();
    if (box === null) throw new Error('The origin of the drag is not visible');
    const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await page.mouse.move(center.x + start.x, center.y + start.y);
    await page.mouse.down();
    await page.mouse.move(center.x + end.x, center.y + end.y, { steps: 6 });
    await page.mouse.up();
  };
}

const swipeArea = dragPointer(
  (page) => page.getByText(SAN_FRANCISCO.name),
  { x: 60, y: 0 },
  { x: -80, y: 0 },
);
const dragCorner = dragPointer(
  (page) => page.getByTestId('corner-handle').first(),
  { x: 0, y: 0 },
  { x: -30, y: 70 },
);
const dragHighestZoom = dragPointer(
  (page) => page.getByLabel('Highest zoom'),
  { x: 0, y: 0 },
  { x: 60, y: 0 },
);

const panMap = dragPointer(
  (page) => page.getByLabel('Area size'),
  { x: -60, y: 90 },
  { x: 70, y: 110 },
);

const clearName: Step = ({ page }) => page.getByRole('textbox', { name: 'Area name' }).fill('');

function createState(name: string, steps: Step[], options?: Partial<ScreenshotState>) {
  return {
    name: `offline-${name}`,
    route: '/settings/offline-areas',
    scenario: 'noTraffic',
    timeS: 2,
    faults: ['instantDownloads'],
    ...options,
    async interact(preview) {
      for (const runStep of steps) await runStep(preview);
    },
  } satisfies ScreenshotState;
}

const SITE_AT_COVERAGE_EDGE = {
  name: 'Point Pinole',
  position: { lat: 37.99, lon: -122.36 },
  elevationMslFt: 20,
};
const ADD_AREA = { route: '/add-area' };
const MAP = { route: '/', scenario: 'default', timeS: 18 } as const;

export const states: ScreenshotState[] = [
  createState('list', [
    ...addAreaDuringFault('serverUnreachable', OAKLAND, 'failed'),
    ...addAreaDuringFault('expiredCycle', HALF_MOON_BAY),
    addArea(SAN_FRANCISCO),
    setFault('instantDownloads', false),
    addArea(SOUTH_BAY, 'downloading'),
    advanceSeconds(8),
  ]),
  createState('list-empty', []),
  createState('list-stopped', [
    addArea(PARTLY_COVERED),
    setFault('storageFull'),
    addArea(OAKLAND, 'failed'),
    setFault('offline'),
    addArea(SOUTH_BAY, 'queued'),
    pressButton('Pause South Bay'),
    addArea(HALF_MOON_BAY, 'queued'),
  ]),
  createState('list-update-failed', [
    ...addAreaDuringFault('expiredCycle', HALF_MOON_BAY),
    setFault('serverUnreachable'),
    pressButton('Update Half Moon Bay'),
  ]),
  createState('list-swipe', [addArea(HALF_MOON_BAY), addArea(SAN_FRANCISCO), swipeArea]),
  createState('list-delete', [
    addArea(SAN_FRANCISCO),
    pressButton('Edit'),
    pressButton('Delete San Francisco'),
  ]),
  createState('add', [], ADD_AREA),
  createState('add-resized', [dragCorner, dragHighestZoom], ADD_AREA),
  createState('add-second-area', [
    addArea(SOUTH_BAY),
    pressButton('Add area'),
    panMap,
    advanceSeconds(1),
  ]),
  createState('add-partial-coverage', [], {
    ...ADD_AREA,
    settings: { alerts: { fixedSite: SITE_AT_COVERAGE_EDGE } },
  }),
  createState('add-no-space', [], { ...ADD_AREA, faults: ['storageFull'] }),
  createState('add-no-name', [clearName, pressButton('Download')], ADD_AREA),
  createState('add-no-internet', [], { ...ADD_AREA, faults: ['offline'] }),
  createState('add-radar-fallback', [advanceSeconds(7), panMap, dragCorner], {
    ...ADD_AREA,
    faults: ['offline', 'mapNotLoading'],
  }),
  createState('add-too-large', [], { ...ADD_AREA, permissions: { location: 'denied' } }),
  createState('map-tiles', [addArea(AIRFIELD), setFault('offline')], MAP),
  createState('preflight', [addArea(AIRFIELD), setFault('offline')], { route: '/preflight' }),
  createState('map-grid', [], { ...MAP, faults: ['offline'] }),
  createState('map-topo-empty', [], { ...MAP, settings: { mapStyle: 'topo' } }),
];
