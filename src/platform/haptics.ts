import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';

import type { Haptics } from '../services/outputs';
import type { Clock } from '../services/system';

/** Alternating pause and vibration durations. */
const ANDROID_PATTERNS_MS = { light: [0, 200], strong: [0, 450, 120, 450, 120, 450] };
/** Delays before each vibration, whose duration iOS fixes at about 400 ms. */
const IOS_PATTERNS_MS = { light: [0], strong: [0, 550, 550] };
const PATTERN_DURATIONS_MS = { light: 400, strong: 1600 };

export function createHaptics(clock: Clock): Haptics {
  let patternEndsAtMs = -Infinity;

  return {
    playHaptic(strength) {
      const nowMs = clock.getMonotonicMs();
      // On Android, a new pattern cancels the one in progress.
      if (strength === 'light' && nowMs < patternEndsAtMs) return;
      patternEndsAtMs = nowMs + PATTERN_DURATIONS_MS[strength];

      if (Platform.OS === 'android') {
        Vibration.vibrate(ANDROID_PATTERNS_MS[strength]);
      } else if (strength === 'light' && AppState.currentState === 'active') {
        // The feedback generators work only while the app is active, and are too weak for a pocket.
        void notificationAsync(NotificationFeedbackType.Warning);
      } else {
        Vibration.vibrate(IOS_PATTERNS_MS[strength]);
      }
    },
  };
}
