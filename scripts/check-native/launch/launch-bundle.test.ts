import vm from 'node:vm';

import { launchBundle } from './launch-bundle';

function buildBundle(applicationSource) {
  return new vm.Script(`RN$AppRegistry = { runApplication() { ${applicationSource} } };`);
}

it('resolves once the bundle has bound the socket and created the map view', async () => {
  const bundle = buildBundle(`
    nativeModuleProxy.UdpSockets.bind();
    nativeFabricUIManager.createNode(2, 'RNMapsMapView', 1, null);
  `);

  await expect(launchBundle(bundle)).resolves.toEqual({
    monitoringMs: expect.any(Number),
    firstMapMs: expect.any(Number),
  });
});

it('rejects a bundle that uses a browser global', async () => {
  await expect(launchBundle(buildBundle('document.title'))).rejects.toMatchObject({
    message: 'document is not defined',
  });
});

it('rejects a bundle that reports an exception to the native side', async () => {
  const bundle = buildBundle("RN$handleException(new Error('render failed'))");

  await expect(launchBundle(bundle)).rejects.toThrow('render failed');
});
