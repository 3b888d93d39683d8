import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { formatCountdown } from '../../core/descriptions/target-status';
import type { Target } from '../../core/traffic/target';
import { useRuntime } from '../../providers/app-context';
import { useTraffic } from '../../providers/use-runtime-state';

/** Returns the props of the button that mutes or unmutes `target`. */
export function useMuteAction(target: Target) {
  const { setTargetMuted } = useRuntime().traffic;
  const isMuted = target.mutedUntilMs !== null;
  return {
    icon: isMuted ? Bell : BellOff,
    label: isMuted ? 'Unmute' : 'Mute 10 min',
    onPress: () => setTargetMuted(target.key, !isMuted),
  };
}

/** Returns null unless the target is muted. */
export function useMuteCountdown({ mutedUntilMs }: Target): string | null {
  return useTraffic(({ nowMs }) =>
    mutedUntilMs === null ? null : formatCountdown(mutedUntilMs - nowMs),
  );
}
