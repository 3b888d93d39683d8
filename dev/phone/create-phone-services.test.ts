import { createFakeServices } from '../../test/fakes/create-fake-services';
import { buildLocationFix } from '../simulator/encoders';
import { createSimulatedInputs } from '../simulator/inputs/simulated-inputs';
import { createSimulator } from '../simulator/simulator';
import { createPhoneServices } from './create-phone-services';

function setUpPhone(source) {
  const nativeServices = createFakeServices();
  const inputs = createSimulatedInputs();
  const config = { source, faults: [] };
  const simulator = createSimulator({ config, origin: null, relaunchApp: jest.fn() });
  const services = createPhoneServices(simulator, inputs, nativeServices);
  const positions = [];
  services.location.watchLocation(({ position }) => positions.push(position));
  services.udpListener.bindSocket(4000, { onDatagram: jest.fn(), onStateChange: jest.fn() });
  return { nativeServices, inputs, simulator, positions };
}

describe('createPhoneServices', () => {
  it('centers the scenario on the first fix of the phone', () => {
    const { nativeServices, simulator } = setUpPhone({ type: 'scenario', name: 'default' });

    nativeServices.location.emitFix(buildLocationFix({ position: { lat: 40, lon: -105 } }));
    nativeServices.location.emitFix(buildLocationFix({ position: { lat: 41, lon: -105 } }));

    expect(simulator.state.getState().origin.position).toEqual({ lat: 40, lon: -105 });
  });

  it.each([
    ['default', { lat: 1, lon: 1 }],
    ['inFlight', { lat: 2, lon: 2 }],
  ])('delivers the fixes of one source in the %s scenario', (name, expectedPosition) => {
    const { nativeServices, inputs, positions } = setUpPhone({ type: 'scenario', name });

    nativeServices.location.emitFix(buildLocationFix({ position: { lat: 1, lon: 1 } }));
    inputs.location.emitFix(buildLocationFix({ position: { lat: 2, lon: 2 } }));

    expect(positions).toEqual([expectedPosition]);
  });

  it('binds the native socket with real radios', () => {
    const { nativeServices } = setUpPhone({ type: 'realRadios' });

    expect(nativeServices.udpListener.getOpenPorts()).toEqual([4000]);
  });
});
