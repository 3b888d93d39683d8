import { Barometer as PressureSensor } from 'expo-sensors';

import type { Barometer } from '../services/sensors';

const UPDATE_INTERVAL_MS = 1000;

/** On iOS, `watchPressure` shows the motion prompt if that permission is undetermined. */
export function createBarometer(): Barometer {
  return {
    watchPressure(listener) {
      PressureSensor.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = PressureSensor.addListener(({ pressure }) => {
        if (pressure > 0) listener(pressure);
      });
      return () => subscription.remove();
    },
  };
}
