import { getGeoidHeightFt } from '../../src/core/geo/geoid';
import type { LocationFix } from '../../src/core/traffic/location-fix';
import type { Services } from '../../src/services/services';
import { createDevSources } from '../fakes/create-dev-sources';
import { createSimulatedAlertDevice } from '../simulator/faults/create-simulated-alert-device';
import { injectFaults } from '../simulator/faults/inject-faults';
import { combineSubscriptions } from '../simulator/inputs/emitter';
import type { SimulatedInputs } from '../simulator/inputs/simulated-inputs';
import { SCENARIOS } from '../simulator/scenarios';
import type { Scenario, ScenarioOrigin } from '../simulator/scenarios/scenario';
import type { Simulator } from '../simulator/simulator';

function convertToOrigin({ position, altitude }: LocationFix): ScenarioOrigin {
  const datumOffsetFt = altitude?.datum === 'ellipsoid' ? getGeoidHeightFt(position) : 0;
  return { position, elevationMslFt: (altitude?.valueFt ?? 0) - datumOffsetFt };
}

/**
 * A scenario centers on the phone's first fix. It replaces the radios and the barometer, which must
 * share one atmosphere, and also the location and the compass when it moves the ownship.
 */
function createScenarioSensors(
  scenario: Scenario,
  simulator: Simulator,
  inputs: SimulatedInputs,
  nativeServices: Services,
): Partial<Services> {
  const isOwnshipSimulated = scenario.ownshipPath !== undefined;
  return {
    remoteIdScanner: inputs.remoteIdScanner,
    udpListener: inputs.udpListener,
    barometer: inputs.barometer,
    compass: isOwnshipSimulated ? inputs.compass : nativeServices.compass,
    location: {
      watchLocation: (listener) =>
        combineSubscriptions(
          nativeServices.location.watchLocation((fix) => {
            simulator.state.setState(({ origin }) => ({ origin: origin ?? convertToOrigin(fix) }));
            if (!isOwnshipSimulated) listener(fix);
          }),
          inputs.location.watchLocation((fix) => {
            if (isOwnshipSimulated) listener(fix);
          }),
        ),
    },
  };
}

export function createPhoneServices(
  simulator: Simulator,
  inputs: SimulatedInputs,
  nativeServices: Services,
): Services {
  const { source, isFaultActive } = simulator;
  const { clock, files } = nativeServices;
  return injectFaults(simulator, {
    ...nativeServices,
    ...(source.type === 'scenario' && {
      ...createScenarioSensors(SCENARIOS[source.name], simulator, inputs, nativeServices),
      alertDevice: createSimulatedAlertDevice(simulator, clock),
    }),
    ...createDevSources({ apiUrl: process.env.EXPO_PUBLIC_API_URL, clock, files, isFaultActive }),
  });
}
