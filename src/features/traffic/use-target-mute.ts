import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import type { Target } from '../../core/traffic/target';
import { useRuntime } from '../../providers/app-context';

/** Returns the props of the button that mutes or unmutes `target`. */
export function useTargetMute(target: Target) {
  const { setTargetMuted } = useRuntime().traffic;
  const isMuted = target.mutedUntilMs !== null;
  return {
    icon: isMuted ? Bell : BellOff,
    label: isMuted ? 'Unmute' : 'Mute 10 min',
    onPress: () => setTargetMuted(target.key, !isMuted),
  };
}
