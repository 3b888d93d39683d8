import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderAlerts } from '../../../test/support/render-alerts';
import {
  enterText,
  pressButton,
  selectOption,
  setControlValue,
} from '../../../test/support/user-actions';
import { DEFAULT_ALERT_SETTINGS } from '../../core/alerts/alert-settings';

const METRIC_UNITS = { length: 'm', speed: 'kmh' };
const FIXED_SITE = { name: 'Home', position: { lat: 37, lon: -122 }, elevationMslFt: 7 };

describe('saving', () => {
  it('stores numbers as people type them, and shows a toast', async () => {
    const app = await renderAlerts();

    await enterText('Caution range', ' 4 nm');
    await enterText('Caution altitude', '2.500');
    await enterText('Warning range', '0,5');
    await enterText('Warning altitude', '1,200');
    await enterText('Ring spacing', '2');
    await enterText('Planned height', '400 ft');
    await pressButton('Save');

    expect(app.getSavedAlerts()).toEqual({
      ...DEFAULT_ALERT_SETTINGS,
      cautionRangeNm: 4,
      cautionAltFt: 2500,
      warningRangeNm: 0.5,
      warningAltFt: 1200,
      rangeRingSpacingNm: 2,
      plannedHeightFt: 400,
    });
    expect(app.services.dialogs.toasts).toEqual([
      { message: 'Alert settings saved', kind: 'success' },
    ]);
  });

  it.each([
    ['Alert for aircraft', 'aircraftEnabled', false],
    ['Alert for drones', 'dronesEnabled', false],
    ['Alert for ground traffic', 'groundTrafficEnabled', true],
    ['Predict converging traffic', 'predictionEnabled', false],
    ['Spoken callouts', 'calloutsEnabled', false],
    ['Haptics', 'haptics', false],
  ])('stores the switch "%s" as %s', async (label, name, isOn) => {
    const app = await renderAlerts();

    await setControlValue(label, isOn);
    await pressButton('Save');

    expect(app.getSavedAlerts()).toEqual({ ...DEFAULT_ALERT_SETTINGS, [name]: isOn });
  });

  it('keeps the exact value of an untouched field that is displayed rounded', async () => {
    const app = await renderAlerts({ units: METRIC_UNITS });
    expect(screen.getByLabelText('Caution range')).toHaveDisplayValue('5.56');

    await pressButton('Save');

    expect(app.getSavedAlerts()).toEqual(DEFAULT_ALERT_SETTINGS);
  });

  it('keeps the exact value of a field whose edit was undone', async () => {
    const app = await renderAlerts({ units: METRIC_UNITS });

    await enterText('Caution altitude', '45');
    await enterText('Caution altitude', '457');
    await pressButton('Save');

    expect(app.getSavedAlerts().cautionAltFt).toBe(1500);
  });

  it('says in a toast that an invalid form was not saved', async () => {
    const { services } = await renderAlerts();

    await enterText('Ring spacing', '');
    await pressButton('Save');

    expect(services.dialogs.toasts).toEqual([
      { message: 'Not saved. Check the marked fields.', kind: 'error' },
    ]);
  });

  it('reports a failed write instead of success, and keeps the typed text', async () => {
    const { services } = await renderAlerts();
    services.keyValueStore.setWriteError(new Error('ENOSPC'));

    await enterText('Caution range', '4');
    await pressButton('Save');

    expect(services.dialogs.toasts.map(({ kind }) => kind)).toEqual(['error']);
    expect(screen.getByLabelText('Caution range')).toHaveDisplayValue('4');
  });
});

describe('inline messages', () => {
  it('clears the warning range error when the caution range is corrected', async () => {
    await renderAlerts();
    await enterText('Warning range', '4');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await enterText('Caution range', '5');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['Warning range', '0.3'],
    ['Warning altitude', '200'],
  ])('says that %s %s is inside the well-clear volume', async (label, text) => {
    await renderAlerts();
    expect(screen.queryByText(/Well clear/)).toBeNull();

    await enterText(label, text);

    expect(screen.getByText(/Well clear for a drone is 2,000 ft away/)).toBeOnTheScreen();
  });

  it('says when no kind of traffic alerts', async () => {
    await renderAlerts({ alerts: { aircraftEnabled: false } });

    await setControlValue('Alert for drones', false);

    expect(screen.getByText('With both off, no traffic will alert you.')).toBeOnTheScreen();
  });
});

describe('presets', () => {
  it('selects Drone pilot for the defaults only', async () => {
    await renderAlerts();
    expect(screen.getByRole('radio', { name: 'Drone pilot' })).toBeChecked();

    await enterText('Caution range', '4');

    expect(screen.getByRole('radio', { name: 'Drone pilot' })).not.toBeChecked();
  });

  it('fills the form without saving', async () => {
    const app = await renderAlerts();

    await selectOption('Airport watch');

    expect(screen.getByLabelText('Warning altitude')).toHaveDisplayValue('5,000');
    expect(app.getSavedAlerts()).toEqual(DEFAULT_ALERT_SETTINGS);
  });

  it('alerts for drones only in an airport watch', async () => {
    const app = await renderAlerts();

    await selectOption('Airport watch');
    await pressButton('Save');

    expect(app.getSavedAlerts()).toMatchObject({ aircraftEnabled: false, dronesEnabled: true });
  });

  it('centers the alerts on the user in flight', async () => {
    const app = await renderAlerts({ alerts: { fixedSite: FIXED_SITE, plannedHeightFt: 400 } });

    await selectOption('In flight');
    await pressButton('Save');

    expect(app.getSavedAlerts()).toMatchObject({ fixedSite: null, plannedHeightFt: null });
  });

  it('centers the alerts on a drone pilot who watched a fixed site before', async () => {
    const app = await renderAlerts({ alerts: { fixedSite: FIXED_SITE } });

    await selectOption('Drone pilot');
    await pressButton('Save');

    expect(app.getSavedAlerts().fixedSite).toBeNull();
  });
});

describe('sound', () => {
  it('plays a tone when it is chosen', async () => {
    const { services } = await renderAlerts();

    await selectOption('Chime');

    expect(services.audio.playedTones).toEqual([{ toneSet: 'chime', tone: 'caution' }]);
  });

  it('plays the test alert with the unsaved tone, a haptic and a callout', async () => {
    const { services, advanceTime } = await renderAlerts();
    await selectOption('Siren');

    await pressButton('Test alert');
    await advanceTime(10_000);

    expect(services.audio.playedTones).toContainEqual({ toneSet: 'siren', tone: 'warning' });
    expect(services.haptics.playedHaptics).toContain('strong');
    expect(services.speech.spokenTexts).toHaveLength(1);
  });
});

describe('leaving', () => {
  it.each([
    ['nothing changed', () => Promise.resolve()],
    ['the edits were saved', () => enterText('Caution range', '4').then(() => pressButton('Save'))],
  ])('does not ask when %s', async (_description, prepareForm) => {
    const app = await renderAlerts();
    await prepareForm();

    await pressButton('Back');

    expect(app.services.dialogs.confirmations).toEqual([]);
    expect(app.getPathname()).toBe('/settings');
  });

  it.each([
    ['the Back button', () => pressButton('Back')],
    ['a return to Settings', () => act(async () => router.dismissTo('/settings'))],
  ])('stays when the user keeps editing after %s', async (_description, leaveScreen) => {
    const app = await renderAlerts();
    app.services.dialogs.setConfirmationResult(false);
    await selectOption('In flight');

    await leaveScreen();

    expect(app.services.dialogs.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
    expect(app.getPathname()).toBe('/settings/alerts');
  });

  it('discards the edits when the user confirms', async () => {
    const app = await renderAlerts();
    await enterText('Caution range', '4');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/settings');
    expect(app.getSavedAlerts().cautionRangeNm).toBe(3);
  });
});
