import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices } from '../../test/fakes/create-fake-services';
import { startBackgroundOperation } from './background-operation';
import { startDeviceMonitor } from './device-monitor';
import { loadSettingsStore } from './settings-store';

async function startRuntime({ permissions, shouldFirstStartFail = false } = {}) {
  const services = createFakeServices({ permissions });
  if (shouldFirstStartFail) {
    jest
      .spyOn(services.lifecycle, 'setBackgroundOperation')
      .mockRejectedValueOnce(new Error('start refused'));
  }
  const settings = await loadSettingsStore(services);
  const device = await startDeviceMonitor(services);
  startBackgroundOperation({ services, settings, device });
  await flushPromises();
  return { ...services, settings, device };
}

it('follows keepScreenAwake', async () => {
  const { lifecycle, settings } = await startRuntime();
  expect(lifecycle.isScreenKeptAwake()).toBe(true);

  await settings.updateSettings({ keepScreenAwake: false });
  expect(lifecycle.isScreenKeptAwake()).toBe(false);
});

it('follows backgroundMonitoringEnabled', async () => {
  const { lifecycle, settings } = await startRuntime();
  expect(lifecycle.isBackgroundOperationEnabled()).toBe(true);

  await settings.updateSettings({ backgroundMonitoringEnabled: false });
  await flushPromises();
  expect(lifecycle.isBackgroundOperationEnabled()).toBe(false);
});

it('starts only once location is granted', async () => {
  const { lifecycle, device } = await startRuntime({ permissions: { location: 'undetermined' } });
  expect(lifecycle.isBackgroundOperationEnabled()).toBe(false);

  await device.requestPermission('location');
  await flushPromises();
  expect(lifecycle.isBackgroundOperationEnabled()).toBe(true);
});

it('defers the start until the app is in the foreground', async () => {
  const { lifecycle, device } = await startRuntime({ permissions: { location: 'undetermined' } });
  lifecycle.setForeground(false);
  await device.requestPermission('location');
  await flushPromises();
  expect(lifecycle.isBackgroundOperationEnabled()).toBe(false);

  lifecycle.setForeground(true);
  await flushPromises();
  expect(lifecycle.isBackgroundOperationEnabled()).toBe(true);
});

it('starts when location is switched on in the quick settings', async () => {
  const { lifecycle, permissions } = await startRuntime({ permissions: { location: 'denied' } });

  permissions.setStatus('location', 'granted');
  lifecycle.setForeground(true);
  await flushPromises();

  expect(lifecycle.isBackgroundOperationEnabled()).toBe(true);
});

describe('after a failed start', () => {
  it('shows an error', async () => {
    const { dialogs } = await startRuntime({ shouldFirstStartFail: true });

    expect(dialogs.toasts).toEqual([
      { message: 'Background alerts failed. Keep the app open.', kind: 'error' },
    ]);
  });

  it('posts a notification when the user leaves the app', async () => {
    const { lifecycle, notifications } = await startRuntime({ shouldFirstStartFail: true });

    lifecycle.setForeground(false);

    expect(notifications.postedNotifications).toMatchObject([
      { title: 'Traffic alerts are paused' },
    ]);
  });

  it('retries when the app resumes', async () => {
    const { lifecycle } = await startRuntime({ shouldFirstStartFail: true });

    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
    await flushPromises();

    expect(lifecycle.isBackgroundOperationEnabled()).toBe(true);
  });
});
