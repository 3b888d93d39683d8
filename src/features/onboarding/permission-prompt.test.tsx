import { screen } from '@testing-library/react-native';

import { offsetFromCenter } from '../../../dev/simulator/encoders';
import { renderApp } from '../../../test/support/render-app';
import { pressButton } from '../../../test/support/user-actions';

const NOTIFICATIONS_REASON = 'Alerts on the lock screen';
const MOTION_REASON = 'Altitude from the barometer';

describe('the permission prompt on the Map', () => {
  it('requests notifications only when the user accepts the reason', async () => {
    const { services } = await renderApp({ permissions: { notifications: 'undetermined' } });
    expect(screen.getByText(NOTIFICATIONS_REASON)).toBeOnTheScreen();
    expect(services.permissions.requestedNames).toEqual([]);

    await pressButton('Allow Notifications');

    expect(services.permissions.requestedNames).toEqual(['notifications']);
  });

  it('does not offer notifications while background monitoring is off', async () => {
    await renderApp({
      permissions: { notifications: 'undetermined' },
      settings: { backgroundMonitoringEnabled: false },
    });

    expect(screen.queryByText(NOTIFICATIONS_REASON)).toBeNull();
  });

  it('offers motion once a receiver connects', async () => {
    const app = await renderApp({ permissions: { motion: 'undetermined' } });
    expect(screen.queryByText(MOTION_REASON)).toBeNull();

    await app.sendTraffic();

    expect(screen.getByText(MOTION_REASON)).toBeOnTheScreen();
  });

  it('remembers a dismissal', async () => {
    const { runtime } = await renderApp({ permissions: { notifications: 'undetermined' } });

    await pressButton('Not now');

    expect(screen.queryByText(NOTIFICATIONS_REASON)).toBeNull();
    expect(runtime.settings.state.getState().dismissedPermissionPrompts).toEqual(['notifications']);
  });

  it('returns when a granted permission is undetermined at a later start', async () => {
    const { runtime, services } = await renderApp({
      permissions: { notifications: 'undetermined' },
    });
    await pressButton('Allow Notifications');
    screen.unmount();
    runtime.stop();

    services.permissions.setStatus('notifications', 'undetermined');
    await renderApp({ services, settings: null });

    expect(screen.getByText(NOTIFICATIONS_REASON)).toBeOnTheScreen();
  });

  it('hides during a warning', async () => {
    const app = await renderApp({ permissions: { notifications: 'undetermined' } });

    await app.sendOwnship();
    await app.sendTraffic({ position: offsetFromCenter(0.5), pressureAltFt: 300 });

    expect(screen.queryByText(NOTIFICATIONS_REASON)).toBeNull();
  });
});
