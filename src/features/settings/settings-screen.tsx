import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { joinPhrases } from '../../core/descriptions/join-text';
import { useRuntime } from '../../providers/app-context';
import { useReceiverStatus, useScanStatus, useSettings } from '../../providers/use-runtime-state';
import { LOAD_FAILURE_MESSAGES } from '../../runtime/settings-store';
import {
  Card,
  InlineMessage,
  ListCard,
  ListRow,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  SectionHeader,
  TitleHeader,
  useHasTwoColumns,
} from '../../ui';
import { HistorySettingsRow } from '../history/history-settings-screen';
import { OfflineSettingsRow } from '../offline/offline-settings-row';
import { PermissionRow } from '../onboarding/permission-row';
import { DisplaySection } from './display-section';
import { MonitoringSection } from './monitoring-section';
import { summarizeAlerts } from './summarize-alerts';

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
  const summary = useSettings(({ alerts, units }) => summarizeAlerts(alerts, units));
  return (
    <ListRow
      icon={TriangleAlert}
      iconColor="caution"
      title="Alerts"
      subtitle={summary}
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

function GeneralSection() {
  const hasTwoColumns = useHasTwoColumns();
  return (
    <>
      {hasTwoColumns && <SectionHeader title="General" />}
      <ListCard>
        <AlertsRow />
        <ReceiversRow />
        <OfflineSettingsRow />
        <HistorySettingsRow />
      </ListCard>
    </>
  );
}

function PermissionsSection() {
  return (
    <>
      <SectionHeader title="Permissions" />
      <ListCard>
        <PermissionRow name="location" />
        <PermissionRow name="bluetooth" />
        {Platform.OS === 'ios' && <PermissionRow name="motion" />}
        <PermissionRow name="notifications" />
      </ListCard>
    </>
  );
}

function AboutCard() {
  return (
    <ListCard>
      <ListRow
        icon={Info}
        title="About"
        subtitle="Data sources, privacy and version"
        onPress={() => router.navigate('/settings/about')}
      />
    </ListCard>
  );
}

export function SettingsScreen() {
  return (
    <Screen maxContentWidth={MAX_TWO_COLUMN_WIDTH} header={<TitleHeader title="Settings" />}>
      <ScreenScrollView>
        <LoadFailureNotice />
        <ScreenColumns
          first={
            <>
              <GeneralSection />
              <DisplaySection />
            </>
          }
          second={
            <>
              <MonitoringSection />
              <PermissionsSection />
              <AboutCard />
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
