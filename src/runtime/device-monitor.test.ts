import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices } from '../../test/fakes/create-fake-services';
import { startDeviceMonitor } from './device-monitor';

describe('startDeviceMonitor', () => {
  it('reads each permission status without requesting any', async () => {
    const services = createFakeServices({
      permissions: { bluetooth: 'denied', motion: 'undetermined' },
    });

    const { state } = await startDeviceMonitor(services);

    expect(state.getState().permissions).toEqual({
      location: 'granted',
      bluetooth: 'denied',
      motion: 'undetermined',
      notifications: 'granted',
    });
    expect(services.permissions.requestedNames).toEqual([]);
  });

  it('reads the other statuses when one cannot be read', async () => {
    const services = createFakeServices();
    services.permissions.getStatus = (name) =>
      name === 'location' ? Promise.reject(new Error('Unavailable')) : Promise.resolve('granted');

    const { state } = await startDeviceMonitor(services);

    expect(state.getState().permissions).toMatchObject({
      location: 'undetermined',
      bluetooth: 'granted',
    });
  });

  it('publishes the result of a request', async () => {
    const services = createFakeServices({ permissions: { location: 'undetermined' } });
    services.permissions.setPromptResult('location', 'denied');
    const monitor = await startDeviceMonitor(services);

    await monitor.requestPermission('location');

    expect(monitor.state.getState().permissions.location).toBe('denied');
  });

  it('resolves to the previous status when a request fails', async () => {
    const services = createFakeServices({ permissions: { location: 'undetermined' } });
    jest
      .spyOn(services.permissions, 'requestPermission')
      .mockRejectedValue(new Error('No activity'));
    const monitor = await startDeviceMonitor(services);

    expect(await monitor.requestPermission('location')).toBe('undetermined');
  });

  it('reads the statuses again when the app returns to the foreground', async () => {
    const services = createFakeServices({ permissions: { bluetooth: 'denied' } });
    const { state } = await startDeviceMonitor(services);

    services.lifecycle.setForeground(false);
    services.permissions.setStatus('bluetooth', 'granted');
    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(state.getState().permissions.bluetooth).toBe('granted');
  });

  it('publishes the internet state', async () => {
    const services = createFakeServices();
    services.connectivity.setInternetReachable(false);
    const { state } = await startDeviceMonitor(services);

    services.connectivity.setInternetReachable(true);

    expect(state.getState().isInternetReachable).toBe(true);
  });

  it('publishes the media volume until it is stopped', async () => {
    const services = createFakeServices();
    const monitor = await startDeviceMonitor(services);

    services.audio.setVolume(0.3);
    monitor.stop();
    services.audio.setVolume(0.1);

    expect(monitor.state.getState().mediaVolume).toBe(0.3);
  });
});
