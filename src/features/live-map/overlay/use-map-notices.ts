import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { formatCountdown } from '../../../core/descriptions/target-status';
import type { Notice } from '../../../map/map-notice';
import { useRuntime } from '../../../providers/app-context';
import { useDeviceState, useSettings, useTraffic } from '../../../providers/use-runtime-state';
import { useSourceProblems } from '../../traffic/use-source-status';

export interface LiveMapNotice extends Notice {
  /** Replaces `title` in a chip, which has no room for `message`. */
  chipLabel?: string;
}

/** Alerts are hard to hear outdoors below this media volume. */
const MIN_AUDIBLE_VOLUME = 0.2;

export const ALERT_SETTINGS_ACTION = {
  label: 'Change',
  onPress: () => router.navigate('/settings/alerts', { withAnchor: true }),
};

const LOW_VOLUME_NOTICE: LiveMapNotice = {
  icon: VolumeX,
  color: 'caution',
  title: 'Volume is low',
  message: 'Turn it up to hear alerts',
};

const ALERTS_OFF_NOTICE: LiveMapNotice = {
  icon: BellOff,
  color: 'caution',
  title: 'Alerts are off',
  message: 'For both aircraft and drones',
  action: ALERT_SETTINGS_ACTION,
};

function useMuteAllNotice(): LiveMapNotice | null {
  const { setAllMuted } = useRuntime().traffic;
  const countdown = useTraffic(({ allMutedUntilMs, nowMs }) =>
    allMutedUntilMs === null ? null : formatCountdown(allMutedUntilMs - nowMs),
  );
  if (countdown === null) return null;
  return {
    icon: BellOff,
    color: 'caution',
    title: 'All alerts muted',
    message: `Sound returns in ${countdown}`,
    chipLabel: `All muted ${countdown}`,
    action: { label: 'Unmute', onPress: () => setAllMuted(false) },
  };
}

function createFixedSiteNotice(siteName: string): LiveMapNotice {
  return {
    icon: MapPin,
    color: 'accent',
    title: `Watching ${siteName}`,
    message: 'Alerts center there. Reception depends on where you are.',
    chipLabel: 'Fixed site · receiving where you are',
    action: ALERT_SETTINGS_ACTION,
  };
}

/** Returns the states that limit alerts, most serious first. */
export function useMapNotices(): LiveMapNotice[] {
  const sourceProblems = useSourceProblems();
  const muteAllNotice = useMuteAllNotice();
  const isVolumeLow = useDeviceState(
    ({ mediaVolume }) => mediaVolume !== null && mediaVolume < MIN_AUDIBLE_VOLUME,
  );
  const { aircraftEnabled, dronesEnabled, fixedSite } = useSettings((settings) => settings.alerts);
  return [
    ...sourceProblems,
    aircraftEnabled || dronesEnabled ? null : ALERTS_OFF_NOTICE,
    muteAllNotice,
    isVolumeLow ? LOW_VOLUME_NOTICE : null,
    fixedSite && createFixedSiteNotice(fixedSite.name),
  ].filter((notice) => notice !== null);
}
