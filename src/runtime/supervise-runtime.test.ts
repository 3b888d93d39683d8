import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices } from '../../test/fakes/create-fake-services';
import { superviseRuntime } from './supervise-runtime';

async function launchApp({ isForeground = true } = {}) {
  const services = createFakeServices();
  services.lifecycle.setForeground(isForeground);
  const bindSocket = jest.spyOn(services.udpListener, 'bindSocket');
  const runtimeStore = superviseRuntime(services);
  await flushPromises();
  return { lifecycle: services.lifecycle, runtimeStore, bindSocket };
}

async function closeApp(lifecycle) {
  lifecycle.setForeground(false);
  lifecycle.emitAppClose();
  await flushPromises();
}

it('starts a runtime in a process that launches in the background', async () => {
  const { bindSocket } = await launchApp({ isForeground: false });

  expect(bindSocket).toHaveBeenCalled();
});

it('keeps its runtime when the app returns from the background', async () => {
  const { lifecycle, runtimeStore } = await launchApp();
  const initialRuntime = runtimeStore.getState();

  lifecycle.setForeground(false);
  lifecycle.setForeground(true);
  await flushPromises();

  expect(runtimeStore.getState()).toBe(initialRuntime);
});

it('stops the runtime when the user closes the app', async () => {
  const { lifecycle, runtimeStore } = await launchApp();

  await closeApp(lifecycle);

  expect(runtimeStore.getState()).toBeNull();
  expect(lifecycle.isBackgroundOperationEnabled()).toBe(false);
});

it('starts another runtime when the closed app is opened again', async () => {
  const { lifecycle, runtimeStore } = await launchApp();
  await closeApp(lifecycle);

  lifecycle.setForeground(true);
  await flushPromises();

  expect(runtimeStore.getState()).not.toBeNull();
  expect(lifecycle.isBackgroundOperationEnabled()).toBe(true);
});
