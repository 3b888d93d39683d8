import { Barometer as PressureSensor } from 'expo-sensors';
import { AppState } from 'react-native';

import type { Barometer } from '../services/sensors';

const UPDATE_INTERVAL_MS = 1000;

/** On iOS, `watchPressure` shows the motion prompt if that permission is undetermined. */
export function createBarometer(): Barometer {
  return {
    watchPressure(listener) {
      function subscribeToSensor() {
        PressureSensor.setUpdateInterval(UPDATE_INTERVAL_MS);
        return PressureSensor.addListener(({ pressure }) => {
          if (pressure > 0) listener(pressure);
        });
      }

      let sensorSubscription = subscribeToSensor();
      // expo-sensors ends its subscription when Android destroys the activity.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') return;
        sensorSubscription.remove();
        sensorSubscription = subscribeToSensor();
      });

      return () => {
        appStateSubscription.remove();
        sensorSubscription.remove();
      };
    },
  };
}
