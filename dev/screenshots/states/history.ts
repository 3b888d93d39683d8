import type { PreviewPage } from '../../automation/preview-page';
import { clickButton, expandSheet, scrollToHeading } from '../page-actions';
import { METRIC_UNITS, type ScreenshotState } from '../screenshot-state';

type Step = (preview: PreviewPage) => Promise<unknown>;

const storeSamples: Step = ({ page }) =>
  page.evaluate(() => window.preview?.storeSampleHistory?.());

const stallReads: Step = ({ page }) =>
  page.evaluate(() => {
    const history = window.preview?.runtime?.history;
    if (history) history.getEntryPage = () => new Promise(() => undefined);
  });

/** A tablet has the list beside the Map. */
const openTrafficList: Step = async ({ page }) => {
  const isOpen = await page.getByRole('radio', { name: 'History' }).isVisible();
  if (!isOpen) await page.getByRole('tab', { name: 'Traffic' }).click();
};

const failReads: Step = ({ page }) =>
  page.evaluate(() => {
    const history = window.preview?.runtime?.history;
    if (history) history.getEntryPage = () => Promise.reject(new Error('disk I/O error'));
  });

const failWrites: Step = ({ page }) =>
  page.evaluate(() =>
    window.preview?.runtime?.database.read(({ adapter }) => {
      adapter.batch = () => Promise.reject(new Error('disk I/O error'));
      return Promise.resolve();
    }),
  );

const dragScrubber: Step = async ({ page, waitUntilSettled }) => {
  await waitUntilSettled();
  const scrubber = page.getByRole('slider', { name: 'Replay time' });
  await scrubber.dragTo(scrubber, { targetPosition: { x: 250, y: 42 }, steps: 4 });
};

function selectOption(name: string): Step {
  return ({ page }) => page.getByRole('radio', { name }).click();
}

function pressButton(name: string | RegExp): Step {
  return ({ page }) => clickButton(page, name);
}

function enterText(name: string, text: string): Step {
  return ({ page }) => page.getByRole('textbox', { name }).fill(text);
}

function scrollTo(heading: string): Step {
  return async ({ page, waitUntilSettled }) => {
    await waitUntilSettled();
    await scrollToHeading(page, heading);
  };
}

function advanceSeconds(durationS: number): Step {
  return ({ advanceTime }) => advanceTime(durationS * 1000);
}

function createState(
  name: string,
  steps: Step[],
  options: Partial<ScreenshotState> = {},
): ScreenshotState {
  return {
    name,
    route: '/traffic',
    scenario: 'noTraffic',
    timeS: 2,
    ...options,
    async interact(preview) {
      for (const runStep of steps) await runStep(preview);
    },
  };
}

const HISTORY = [storeSamples, selectOption('History')];
const REPLAY = [...HISTORY, pressButton(/B904.*has a sighting/)];
const SIGHTINGS = [storeSamples, selectOption('Sightings')];
const SIGHTING = [...SIGHTINGS, pressButton(/B904/)];
const LIVE_FORM = [
  pressButton(/7C21/),
  pressButton('Log sighting'),
  enterText('Notes', 'Over the school'),
];
const WITH_TRAFFIC = { scenario: 'default', timeS: 18 } as const;
const ON_MAP = { ...WITH_TRAFFIC, route: '/' };

export const states: ScreenshotState[] = [
  createState('history-list', HISTORY),
  createState('history-side-panel', [openTrafficList, ...HISTORY], ON_MAP),
  createState('history-loading', [stallReads, selectOption('History')]),
  createState('history-empty', [selectOption('History')]),
  createState('history-off', [selectOption('History')], { settings: { historyRetentionDays: 0 } }),
  createState('history-search', [...HISTORY, enterText('Search history', 'dji')]),
  createState('history-no-match', [...HISTORY, enterText('Search history', 'skydio')]),
  createState('history-read-error', [failReads, selectOption('History')]),
  createState('history-write-error', [...HISTORY, failWrites, advanceSeconds(4)], WITH_TRAFFIC),
  createState('history-replay', REPLAY),
  createState('history-replay-metric', REPLAY, { settings: { units: METRIC_UNITS } }),
  createState('history-replay-scrubbed', [...REPLAY, dragScrubber]),
  createState('history-replay-details', [...REPLAY, expandSheet, scrollTo('Sightings')]),
  createState('history-replay-warning', [...REPLAY, advanceSeconds(37)], WITH_TRAFFIC),
  createState('history-replay-aircraft', [...HISTORY, pressButton(/N911MH/)]),
  createState('history-replay-long-text', [...HISTORY, pressButton(/MMMM/)]),
  createState('history-replay-unknown-values', [...HISTORY, pressButton(/Unidentified/)]),
  createState('history-replay-no-position', [...HISTORY, pressButton(/0070/)]),
  createState('history-replay-deleted', [], { route: '/history/deleted' }),
  createState('history-settings', [storeSamples], { route: '/settings/history' }),
  createState('sightings-list', SIGHTINGS),
  createState('sightings-side-panel', [openTrafficList, ...SIGHTINGS], ON_MAP),
  createState('sightings-empty', [selectOption('Sightings')]),
  createState('sightings-detail', SIGHTING),
  createState('sightings-detail-end', [...SIGHTING, scrollTo('Operator')]),
  createState('sightings-detail-visual', [...SIGHTINGS, pressButton(/No Remote ID/)]),
  createState('sightings-detail-long-text', [...SIGHTINGS, pressButton(/MMMM/)]),
  createState('sightings-delete', [...SIGHTING, pressButton('Delete sighting')]),
  createState('sightings-form', LIVE_FORM, WITH_TRAFFIC),
  createState(
    'sightings-form-save-error',
    [...LIVE_FORM, failWrites, pressButton('Save')],
    WITH_TRAFFIC,
  ),
  createState('sightings-form-visual', [], { route: '/sightings/edit' }),
  createState('sightings-form-invalid', [enterText('Time', '25:00'), pressButton('Save')], {
    route: '/sightings/edit',
  }),
  createState(
    'sightings-target-detail',
    [...LIVE_FORM, pressButton('Save'), expandSheet, scrollTo('Sightings')],
    WITH_TRAFFIC,
  ),
];
