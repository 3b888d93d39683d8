import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import type { TargetField } from '../../core/descriptions/target-fields';
import { useServices } from '../../providers/app-context';
import { DetailRow, DividedRows, Icon, Touchable, useIsLargeText } from '../../ui';

export function FieldRows({ fields }: { fields: readonly TargetField[] }) {
  return (
    <DividedRows>
      {fields.map(({ label, value, isCopyable }) => {
        const Row = isCopyable ? CopyableRow : DetailRow;
        return value !== null && <Row key={label} label={label} value={value} />;
      })}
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
      <Icon icon={Copy} color="textSecondary" size={useIsLargeText() ? 22 : 15} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // Selectable text would otherwise take the press on Android.
  text: { flex: 1, pointerEvents: 'none' },
});
