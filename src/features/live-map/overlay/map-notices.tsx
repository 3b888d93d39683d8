import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { ScrollView, StyleSheet } from 'react-native';

import { formatCountdown } from '../../../core/descriptions/target-status';
import { MapNotice, MapNoticeGroup } from '../../../map/map-notice';
import { useRuntime } from '../../../providers/app-context';
import { useDeviceState, useSettings, useTraffic } from '../../../providers/use-runtime-state';
import { RADIUS } from '../../../ui';
import { TopoNotice } from '../../offline/topo-notice';
import { PermissionPrompt } from '../../onboarding/permission-prompt';
import { useSourceProblems } from '../../traffic/use-source-status';
import { useLiveMap } from '../live-map-context';

/** Alerts are hard to hear outdoors below this media volume. */
const MIN_AUDIBLE_VOLUME = 0.2;

const ALERT_SETTINGS_ACTION = { label: 'Change', onPress: openAlertSettings };

export function openAlertSettings(): void {
  router.navigate('/settings/alerts', { withAnchor: true });
}

/** The banners, most serious first. They scroll when the screen cannot hold them all. */
export function MapNotices() {
  const { state } = useLiveMap();
  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={(_width, height) => state.setState({ hasNotices: height > 0 })}
    >
      <SourceNotices />
      <MuteAllNotice />
      <LowVolumeNotice />
      <DisabledAlertsNotice />
      <FixedSiteNotice />
      <TopoNotice />
      <PermissionPrompt />
    </ScrollView>
  );
}

function SourceNotices() {
  const problems = useSourceProblems();
  if (problems.length > 1) return <MapNoticeGroup notices={problems} />;
  return problems[0] && <MapNotice {...problems[0]} />;
}

function MuteAllNotice() {
  const { setAllMuted } = useRuntime().traffic;
  const countdown = useTraffic(({ allMutedUntilMs, nowMs }) =>
    allMutedUntilMs === null ? null : formatCountdown(allMutedUntilMs - nowMs),
  );
  if (countdown === null) return null;
  return (
    <MapNotice
      icon={BellOff}
      color="caution"
      title="All alerts muted"
      message={`Sound returns in ${countdown}`}
      action={{ label: 'Unmute', onPress: () => setAllMuted(false) }}
    />
  );
}

function LowVolumeNotice() {
  const isVolumeLow = useDeviceState(
    ({ mediaVolume }) => mediaVolume !== null && mediaVolume < MIN_AUDIBLE_VOLUME,
  );
  if (!isVolumeLow) return null;
  return (
    <MapNotice
      icon={VolumeX}
      color="caution"
      title="Volume is low"
      message="Turn it up to hear alerts"
    />
  );
}

function DisabledAlertsNotice() {
  const hasAlerts = useSettings(({ alerts }) => alerts.aircraftEnabled || alerts.dronesEnabled);
  if (hasAlerts) return null;
  return (
    <MapNotice
      icon={BellOff}
      color="caution"
      title="Alerts are off"
      message="For both aircraft and drones"
      action={ALERT_SETTINGS_ACTION}
    />
  );
}

function FixedSiteNotice() {
  const fixedSite = useSettings((settings) => settings.alerts.fixedSite);
  if (fixedSite === null) return null;
  return (
    <MapNotice
      icon={MapPin}
      color="accent"
      title={`Watching ${fixedSite.name}`}
      message="Alerts center there. Reception depends on where you are."
      action={ALERT_SETTINGS_ACTION}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, borderRadius: RADIUS.card },
  content: { gap: 6 },
});
