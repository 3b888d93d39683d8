import { screen } from '@testing-library/react-native';

import { encodeDeviceId, encodeHeartbeat } from '../../../dev/simulator/encoders';
import { renderApp } from '../../../test/support/render-app';
import { enterText, pressButton, setControlValue } from '../../../test/support/user-actions';

function renderReceivers(options = {}) {
  return renderApp({ initialUrl: '/settings/receivers', ...options });
}

describe('the ADS-B receiver', () => {
  it('shows connection steps until a receiver is seen', async () => {
    const app = await renderReceivers();
    expect(screen.getByText(/^Join its Wi-Fi network/)).toBeOnTheScreen();

    await app.sendFrames(encodeHeartbeat());

    expect(screen.queryByText(/^Join its Wi-Fi network/)).toBeNull();
  });

  it('shows the name and state of a connected receiver', async () => {
    const app = await renderReceivers();

    await app.sendFrames(encodeHeartbeat(), encodeDeviceId({ name: 'Stratux' }));

    expect(screen.getByText('Stratux')).toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('shows the message rate and the age of the heartbeat', async () => {
    const app = await renderReceivers();

    await app.sendTraffic({ address: 'A00001' }, { address: 'A00002' });
    await app.advanceTime(1000);

    expect(screen.getByText('3 /s')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /at most 3 a second/ })).toBeOnTheScreen();
    expect(screen.getByText('1.5 s ago')).toBeOnTheScreen();
  });

  it('counts frames with a bad checksum', async () => {
    const app = await renderReceivers();
    const corruptFrame = Uint8Array.of(0x7e, 0x00, 0x81, 0x41, 0xdb, 0xd0, 0x08, 0x02, 0, 0, 0x7e);

    await app.sendFrames(encodeHeartbeat(), corruptFrame, corruptFrame);

    expect(screen.getByText('2')).toBeOnTheScreen();
  });

  it('shows "Receiver lost" after 5 s without a heartbeat', async () => {
    const app = await renderReceivers();
    await app.sendFrames(encodeHeartbeat());

    await app.advanceTime(5500);

    expect(screen.getByText('Receiver lost')).toBeOnTheScreen();
  });

  it('keeps the name of a lost receiver', async () => {
    const app = await renderReceivers();
    await app.sendFrames(encodeHeartbeat(), encodeDeviceId({ name: 'SkyEcho' }));

    await app.advanceTime(5500);

    expect(screen.getByText('SkyEcho')).toBeOnTheScreen();
  });

  it("does not give a lost receiver's name to the next receiver", async () => {
    const app = await renderReceivers();
    await app.sendFrames(encodeHeartbeat(), encodeDeviceId({ name: 'SkyEcho' }));
    await app.advanceTime(5500);

    await app.sendFrames(encodeHeartbeat());

    expect(screen.queryByText('SkyEcho')).toBeNull();
  });

  it('suggests closing the other app while the port is in use', async () => {
    const app = await renderReceivers();

    await app.sendInput(() => app.services.udpListener.setBindResult('portInUse'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Another app is using port 4000\. Close/);
  });

  it('names the position and altitude sources', async () => {
    const app = await renderReceivers();

    await app.sendOwnship();

    expect(screen.getByText('Phone GPS')).toBeOnTheScreen();
    expect(screen.getByText('Phone barometer')).toBeOnTheScreen();
  });

  it('says that the bands widen without a barometer', async () => {
    const app = await renderReceivers();

    await app.sendOwnship({}, null);

    expect(screen.getByText(/your alert bands widen by 600 ft/)).toBeOnTheScreen();
  });

  it('says when the target limit is reached', async () => {
    const app = await renderReceivers();
    const reports = Array.from({ length: 2001 }, (_, index) => ({
      address: (0xa00001 + index).toString(16),
    }));

    await app.sendTraffic(...reports);
    await app.advanceTime(1000);

    expect(screen.getByText(/More than 2,000 targets/)).toBeOnTheScreen();
  });
});

describe('the port', () => {
  it('is bound as soon as it is saved', async () => {
    const { services } = await renderReceivers();

    await pressButton('Change port 4000');
    await enterText('Port', '43211');
    await pressButton('Save');

    expect(services.udpListener.getOpenPorts()).toEqual([43211]);
  });

  it.each([
    ['80', 'Port must be from 1024 to 65535.'],
    ['4000.5', 'Port must be a whole number.'],
    ['', 'Port is required.'],
  ])('rejects %j', async (text, expectedMessage) => {
    const { services } = await renderReceivers();

    await pressButton('Change port 4000');
    await enterText('Port', text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(services.udpListener.getOpenPorts()).toEqual([4000]);
  });
});

describe('the Remote ID scan', () => {
  it('says which drones the phone cannot detect', async () => {
    await renderReceivers();

    expect(screen.getByText(/Wi-Fi Remote ID, such as DJI and Parrot/)).toBeOnTheScreen();
  });

  it('counts drones, and not aircraft', async () => {
    const app = await renderReceivers();
    await app.sendTraffic({});

    await app.sendDrone();

    expect(screen.getByText('1')).toBeOnTheScreen();
  });

  it('stops when it is switched off', async () => {
    const { services } = await renderReceivers();

    await setControlValue('Remote ID scan', false);

    expect(services.remoteIdScanner.isScanStarted()).toBe(false);
  });

  it('starts without a restart when Bluetooth is allowed', async () => {
    const { services } = await renderReceivers({ permissions: { bluetooth: 'undetermined' } });

    await pressButton('Allow Bluetooth');

    expect(services.remoteIdScanner.isScanStarted()).toBe(true);
  });

  it('links to the system settings while Bluetooth is off', async () => {
    const app = await renderReceivers();
    await app.sendInput(() => app.services.remoteIdScanner.setState('poweredOff'));

    await pressButton('Open Bluetooth settings');

    expect(app.services.permissions.openedSettingsPages).toEqual(['bluetooth']);
  });
});

it('sends nothing to the alert device before the user opens its screen', async () => {
  const app = await renderReceivers();
  const readSettings = jest.spyOn(app.services.alertDevice, 'readSettings');

  await app.advanceTime(10_000);

  expect(readSettings).not.toHaveBeenCalled();
});
