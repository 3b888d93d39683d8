import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { offsetFromCenter } from '../../../../dev/simulator/encoders';
import { renderApp } from '../../../../test/support/render-app';
import { pressButton } from '../../../../test/support/user-actions';

const WARNING_REPORT = { position: offsetFromCenter(0.8, 45), pressureAltFt: 300 };
const SECOND_WARNING_REPORT = {
  address: 'A68801',
  callsign: 'N52PA',
  position: offsetFromCenter(0.9, 180),
  pressureAltFt: 500,
};

async function renderWarning(options) {
  const app = await renderApp(options);
  await app.sendOwnship();
  await app.sendTraffic(WARNING_REPORT);
  return app;
}

it.each(['/', '/layers', '/traffic', '/settings/alerts'])(
  'shows one warning banner at %s',
  async (initialUrl) => {
    await renderWarning({ initialUrl });

    expect(screen.getByLabelText('Warning')).toHaveTextContent(/0\.8 NM northeast.*300 ft above/);
  },
);

it('keeps the banner after Mute stops the tone', async () => {
  const app = await renderWarning({ initialUrl: '/traffic' });

  await pressButton('Mute 10 min');

  expect(app.services.audio.isWarningToneActive()).toBe(false);
  expect(screen.getByLabelText('Warning')).toHaveTextContent(/Unmute/);
});

it('opens Target Detail from the banner on the Map', async () => {
  await renderWarning();

  await pressButton(/WARNING/);

  expect(screen.getByRole('heading', { name: 'N738GE' })).toBeVisible();
});

it('ends Mute all from the banner', async () => {
  const app = await renderWarning();
  await pressButton('Mute all');

  await pressButton('Unmute all');

  expect(app.services.audio.isWarningToneActive()).toBe(true);
});

it('moves on to the next warning after Mute', async () => {
  const app = await renderWarning();
  await app.sendTraffic(SECOND_WARNING_REPORT);

  await pressButton('Mute 10 min');

  expect(screen.getByLabelText('Warning')).toHaveTextContent(
    /N52PA0\.9 NM south.*Mute 10 minAlso N738GE/,
  );
});

it('counts the other warnings on a small screen', async () => {
  const app = await renderWarning({ windowSize: { width: 320, height: 568 } });

  await app.sendTraffic(SECOND_WARNING_REPORT);

  expect(screen.getByLabelText('Warning')).toHaveTextContent(/0\.8 NM northeast.*\+1 more/);
});

it('counts down to the warning for a converging aircraft', async () => {
  const app = await renderApp();
  await app.sendOwnship();
  const inboundReport = {
    position: offsetFromCenter(2),
    pressureAltFt: 300,
    trackDeg: 180,
    speedKt: 120,
  };

  await app.sendTraffic({ ...inboundReport, position: offsetFromCenter(2.02) });
  await app.sendTraffic(inboundReport);

  expect(screen.getByLabelText('Converging')).toHaveTextContent(/Warning in (29|30) s/);
});

it('turns the dial with the compass', async () => {
  const app = await renderWarning();

  await app.sendInput(() => app.services.compass.emitHeading(136));

  const [dot] = screen
    .getByLabelText('Warning')
    .findAll(({ props }) => /^rotate/.test(props.transform));
  expect(Number.parseFloat(dot.props.transform.replace('rotate(', ''))).toBeCloseTo(-91, 0);
});

describe('screen reader announcements', () => {
  let announce;
  beforeEach(() => {
    announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  });

  it('announces a warning once', async () => {
    const app = await renderWarning();

    await app.sendTraffic({ ...WARNING_REPORT, position: offsetFromCenter(0.7, 45) });

    expect(announce.mock.calls).toEqual([['N738GE, warning, 0.8 NM, northeast, 300 ft above']]);
  });

  it.each(['Mute 10 min', 'Mute all'])('omits a return to warning after %s', async (buttonName) => {
    const app = await renderWarning();
    await pressButton(buttonName);

    await app.sendTraffic({ ...WARNING_REPORT, pressureAltFt: 1000 });
    await app.sendTraffic(WARNING_REPORT);

    expect(announce).toHaveBeenCalledTimes(1);
  });
});
