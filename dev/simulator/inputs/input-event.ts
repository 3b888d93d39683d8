import type { LocationFix } from '../../../src/core/traffic/location-fix';
import type { RemoteIdAdvertisement } from '../../../src/services/sensors';
import type { SimulatedInputs } from './simulated-inputs';

/** One delivery from a radio or a sensor. `timeMs` counts from the start of its scenario. */
export type InputEvent = { timeMs: number } & (
  | { type: 'gdl90'; datagram: Uint8Array }
  | { type: 'remoteId'; advertisement: RemoteIdAdvertisement }
  | { type: 'location'; fix: LocationFix }
  | { type: 'barometer'; pressureHpa: number }
  | { type: 'compass'; trueHeadingDeg: number }
);

export function emitInputEvent(inputs: SimulatedInputs, event: InputEvent): void {
  switch (event.type) {
    case 'gdl90':
      inputs.udpListener.emitDatagram(event.datagram);
      break;
    case 'remoteId':
      inputs.remoteIdScanner.emitAdvertisement(event.advertisement);
      break;
    case 'location':
      inputs.location.emitFix(event.fix);
      break;
    case 'barometer':
      inputs.barometer.emitPressure(event.pressureHpa);
      break;
    case 'compass':
      inputs.compass.emitHeading(event.trueHeadingDeg);
      break;
  }
}
