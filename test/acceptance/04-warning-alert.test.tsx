import { screen } from '@testing-library/react-native';

import {
  buildLocationFix,
  buildTrafficReport,
  encodeHeartbeat,
  encodeTrafficReport,
  offsetFromCenter,
} from '../../dev/simulator/encoders';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

describe('warning alert', () => {
  const INTRUDER = { position: offsetFromCenter(0.8, 45), pressureAltFt: 300 };

  async function renderWarning() {
    const settings = { alerts: { warningRangeNm: 1, warningAltFt: 500 } };
    const app = await renderApp({ settings });
    await app.sendOwnship();
    await app.sendTraffic(INTRUDER);
    return app;
  }

  function repeatReports({ sendInput, services }, durationS) {
    return sendInput(() => {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
        services.clock.advanceTime(1000);
        services.location.emitFix(buildLocationFix());
        services.udpListener.emitDatagram(encodeHeartbeat());
        services.udpListener.emitDatagram(encodeTrafficReport(buildTrafficReport(INTRUDER)));
      }
    });
  }

  it('shows the position of the aircraft in a banner', async () => {
    await renderWarning();

    expect(screen.getByLabelText('Warning')).toHaveTextContent(/0\.8 NM northeast.*300 ft above/);
  });

  it('starts the repeating tone', async () => {
    const { services } = await renderWarning();

    expect(services.audio.isWarningToneActive()).toBe(true);
  });

  it('plays a strong haptic', async () => {
    const { services } = await renderWarning();

    expect(services.haptics.playedHaptics).toEqual(['strong']);
  });

  it('stays silent for 10 minutes after Mute', async () => {
    const app = await renderWarning();

    await pressButton('Mute 10 min');
    await repeatReports(app, 599);

    expect(app.services.audio.isWarningToneActive()).toBe(false);
    expect(app.services.haptics.playedHaptics).toEqual(['strong']);
  });

  it('resumes the tone when the mute expires', async () => {
    const app = await renderWarning();

    await pressButton('Mute 10 min');
    await repeatReports(app, 601);

    expect(app.services.audio.isWarningToneActive()).toBe(true);
  });
});
