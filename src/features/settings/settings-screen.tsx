import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { joinPhrases } from '../../core/descriptions/join-text';
import { formatInputQuantity, getDistanceInputUnit } from '../../core/units/quantity-input';
import { useRuntime } from '../../providers/app-context';
import {
  useReceiverStatus,
  useScanStatus,
  useSettings,
  useUnits,
} from '../../providers/use-runtime-state';
import { LOAD_FAILURE_MESSAGES } from '../../runtime/settings-store';
import {
  Card,
  InlineMessage,
  ListCard,
  ListRow,
  Screen,
  ScreenScrollView,
  SectionHeader,
  TitleHeader,
} from '../../ui';
import { HistorySettingsRow } from '../history/history-settings-screen';
import { OfflineSettingsRow } from '../offline/offline-settings-row';
import { PermissionRow } from '../onboarding/permission-row';
import { DisplaySection } from './display-section';
import { MonitoringSection } from './monitoring-section';

const LINK_SUMMARIES = { waiting: 'No ADS-B', connected: 'ADS-B connected', lost: 'ADS-B lost' };

function LoadFailureNotice() {
  const loadFailure = useStore(useRuntime().settings.loadFailure);
  if (loadFailure === null) return null;
  return (
    <Card>
      <InlineMessage kind="caution" message={LOAD_FAILURE_MESSAGES[loadFailure]} />
    </Card>
  );
}

function AlertsRow() {
  const alerts = useSettings((settings) => settings.alerts);
  const unit = getDistanceInputUnit(useUnits());
  const cautionRange = formatInputQuantity(alerts.cautionRangeNm, unit);
  const warningRange = formatInputQuantity(alerts.warningRangeNm, unit);
  const isAlerting = alerts.aircraftEnabled || alerts.dronesEnabled;
  return (
    <ListRow
      icon={TriangleAlert}
      iconColor="caution"
      title="Alerts"
      subtitle={
        isAlerting
          ? joinPhrases(`Caution ${cautionRange}`, `warning ${warningRange}`)
          : 'Off for all traffic'
      }
      onPress={() => router.navigate('/settings/alerts')}
    />
  );
}

function ReceiversRow() {
  const linkState = useReceiverStatus((status) => status.linkState);
  const isScanning = useScanStatus((status) => status.state === 'scanning');
  return (
    <ListRow
      icon={RadioTower}
      iconColor="aircraft"
      title="Receivers"
      subtitle={joinPhrases(LINK_SUMMARIES[linkState], `drone scan ${isScanning ? 'on' : 'off'}`)}
      onPress={() => router.navigate('/settings/receivers')}
    />
  );
}

export function SettingsScreen() {
  return (
    <Screen header={<TitleHeader title="Settings" />}>
      <ScreenScrollView>
        <LoadFailureNotice />
        <ListCard>
          <AlertsRow />
          <ReceiversRow />
          <OfflineSettingsRow />
          <HistorySettingsRow />
        </ListCard>
        <DisplaySection />
        <MonitoringSection />
        <SectionHeader title="Permissions" />
        <ListCard>
          <PermissionRow name="location" />
          <PermissionRow name="bluetooth" />
          {Platform.OS === 'ios' && <PermissionRow name="motion" />}
          <PermissionRow name="notifications" />
        </ListCard>
        <ListCard>
          <ListRow
            icon={Info}
            title="About"
            subtitle="Data sources, privacy and version"
            onPress={() => router.navigate('/settings/about')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
