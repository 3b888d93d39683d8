import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { gdl90PortSchema } from '../../core/settings/settings-schema';
import { UNITLESS_INPUT, type QuantityInput } from '../../core/units/quantity-input';
import { useRuntime, useServices } from '../../providers/app-context';
import { useDiscardPrompt } from '../../providers/use-discard-prompt';
import { useSettings } from '../../providers/use-runtime-state';
import {
  Button,
  createCastingResolver,
  Icon,
  InlineMessage,
  QuantityField,
  Text,
  Touchable,
} from '../../ui';

const portFormSchema = object({ gdl90Port: gdl90PortSchema });

function PortForm({ port, onClose }: { port: number; onClose: () => void }) {
  const { dialogs } = useServices();
  const { settings } = useRuntime();
  const { control, formState, handleSubmit } = useForm<
    { gdl90Port: QuantityInput },
    unknown,
    { gdl90Port: number }
  >({ defaultValues: { gdl90Port: port }, resolver: createCastingResolver(portFormSchema) });
  const errorMessage = formState.errors.gdl90Port?.message;
  useDiscardPrompt(formState.isDirty, `The port will stay ${port}.`);

  const submitForm = handleSubmit(async ({ gdl90Port }) => {
    if (!(await settings.updateSettings({ gdl90Port }))) return;
    dialogs.showToast(`Port set to ${gdl90Port}`, 'success');
    onClose();
  });

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <Text color="textSecondary" style={styles.fill}>
          Port
        </Text>
        <View style={styles.fill}>
          <QuantityField
            control={control}
            name="gdl90Port"
            accessibilityLabel="Port"
            unit={UNITLESS_INPUT}
            keyboardType="number-pad"
            autoFocus
            onSubmitEditing={() => void submitForm()}
          />
        </View>
      </View>
      <InlineMessage
        kind={errorMessage === undefined ? 'info' : 'error'}
        message={errorMessage ?? 'Most receivers use 4000. SkyRadar uses 43211.'}
      />
      <View style={styles.row}>
        <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.fill} />
        <Button label="Save" onPress={() => void submitForm()} style={styles.fill} />
      </View>
    </View>
  );
}

export function PortRow() {
  const port = useSettings((settings) => settings.gdl90Port);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <PortForm port={port} onClose={() => setIsEditing(false)} />;
  return (
    <Touchable
      aria-label={`Change port ${port}`}
      onPress={() => setIsEditing(true)}
      style={[styles.row, styles.valueRow]}
    >
      <Text color="textSecondary" style={styles.fill}>
        Port
      </Text>
      <Text weight="medium">{port}</Text>
      <Icon icon={Pencil} color="accent" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  valueRow: { paddingVertical: 10 },
  fill: { flex: 1 },
});
