import { format } from 'date-fns/format';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../providers/app-context';
import { DetailRow, DividedRows, Icon, Touchable } from '../../../ui';
import type { TargetField } from './list-target-fields';

interface TargetFieldsProps {
  fields: readonly TargetField[];
  lastSeenAtMs: number;
}

export function TargetFields({ fields, lastSeenAtMs }: TargetFieldsProps) {
  const { clock } = useServices();
  const lastSeenEpochMs = clock.getEpochMs() - (clock.getMonotonicMs() - lastSeenAtMs);
  return (
    <DividedRows>
      {fields.map(({ label, value, isCopyable }) => {
        const Row = isCopyable ? CopyableRow : DetailRow;
        return value !== null && <Row key={label} label={label} value={value} />;
      })}
      <DetailRow label="Last seen" value={format(lastSeenEpochMs, 'h:mm:ss a')} />
    </DividedRows>
  );
}

function CopyableRow({ label, value }: { label: string; value: string }) {
  const { clipboard, dialogs } = useServices();

  async function copyValue(): Promise<void> {
    try {
      await clipboard.copyText(value);
      dialogs.showToast(`${label} copied`, 'success');
    } catch {
      dialogs.showToast('Could not copy', 'error');
    }
  }

  return (
    <Touchable
      aria-label={`Copy ${label}, ${value}`}
      onPress={() => void copyValue()}
      style={styles.row}
    >
      <View style={styles.text}>
        <DetailRow label={label} value={value} />
      </View>
      <Icon icon={Copy} color="textSecondary" size={15} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // Selectable text would otherwise take the press on Android.
  text: { flex: 1, pointerEvents: 'none' },
});
