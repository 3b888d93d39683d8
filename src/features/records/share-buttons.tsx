import Earth from 'lucide-react-native/icons/earth';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExportContent, ReportContent } from '../../core/sightings/export-content';
import { useRuntime, useServices } from '../../providers/app-context';
import { Button, useIsLargeText } from '../../ui';

/** Lays out buttons side by side, until their labels no longer fit. */
export const BUTTON_ROW_STYLES = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
});

type ShareButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  onShare: () => Promise<void>;
};

function ShareButton({ onShare, ...buttonProps }: ShareButtonProps) {
  const { dialogs } = useServices();
  const [isBusy, setIsBusy] = useState(false);

  function handlePress(): void {
    setIsBusy(true);
    onShare()
      .catch(() => dialogs.showToast('Could not share the file. Try again.', 'error'))
      .finally(() => setIsBusy(false));
  }

  return (
    <Button
      {...buttonProps}
      isBusy={isBusy}
      onPress={handlePress}
      style={BUTTON_ROW_STYLES.button}
    />
  );
}

interface ExportProps<Content> {
  /** The file name, without an extension. */
  name: string;
  /** Called on each press, because a flight in progress continues after its screen has opened. */
  getContent: () => Promise<Content>;
}

export function ReportButton({ name, getContent }: ExportProps<ReportContent>) {
  const { shareReport } = useRuntime().history.exporter;
  return (
    <ShareButton
      icon={FileText}
      label="Share report"
      onShare={async () => shareReport(await getContent(), name)}
    />
  );
}

export function ExportButtons({ name, getContent }: ExportProps<ExportContent>) {
  const { shareCsv, shareKml } = useRuntime().history.exporter;
  const labelPrefix = useIsLargeText() ? '' : 'Export ';
  return (
    <View style={BUTTON_ROW_STYLES.row}>
      <ShareButton
        variant="tonal"
        icon={Table}
        label={`${labelPrefix}CSV`}
        accessibilityLabel="Export CSV"
        onShare={async () => shareCsv(await getContent(), name)}
      />
      <ShareButton
        variant="tonal"
        icon={Earth}
        label={`${labelPrefix}KML`}
        accessibilityLabel="Export KML"
        onShare={async () => shareKml(await getContent(), name)}
      />
    </View>
  );
}
