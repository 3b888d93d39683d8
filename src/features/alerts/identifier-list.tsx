import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, DividedRows, IconButton, Text, TextField } from '../../ui';
import { useAlertForm } from './alert-form';
import { FieldErrorMessage } from './alert-form-rows';
import { appendIdentifier, normalizeIdentifier } from './alert-form-values';

const MIN_INPUT_WIDTH = 140;

interface IdentifierListProps {
  listName: 'ownDroneIds' | 'ownAircraftAddresses';
  inputName: 'newDroneId' | 'newAircraftAddress';
  inputLabel: string;
  addLabel: string;
  description: string;
}

/** The user's own drones or aircraft, with a field that adds one. */
export function IdentifierList({
  listName,
  inputName,
  inputLabel,
  addLabel,
  description,
}: IdentifierListProps) {
  const { fontScale } = useWindowDimensions();
  const { control, resetField, trigger } = useAlertForm();
  const { value: identifiers, onChange: setIdentifiers } = useController({
    control,
    name: listName,
  }).field;
  const {
    field: { ref, value: text, onChange: setText },
    fieldState,
  } = useController({ control, name: inputName });

  async function addIdentifier(): Promise<void> {
    if (!(await trigger(inputName))) return;
    setIdentifiers(appendIdentifier(identifiers, normalizeIdentifier(text)));
    resetField(inputName);
  }

  function changeText(newText: string): void {
    setText(newText);
    if (fieldState.invalid) void trigger(inputName);
  }

  return (
    <DividedRows>
      {identifiers.map((identifier) => (
        <View key={identifier} style={styles.entryRow}>
          <Text selectable weight="medium" style={styles.identifier}>
            {identifier}
          </Text>
          <IconButton
            icon={CircleMinus}
            color="warning"
            accessibilityLabel={`Remove ${identifier}`}
            onPress={() => setIdentifiers(identifiers.filter((other) => other !== identifier))}
            style={styles.removeButton}
          />
        </View>
      ))}
      <View>
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {description}
        </Text>
        <View style={styles.inputRow}>
          <View style={[styles.input, { flexBasis: MIN_INPUT_WIDTH * fontScale }]}>
            <TextField
              ref={ref}
              accessibilityLabel={inputLabel}
              placeholder={inputLabel}
              value={text}
              isInvalid={fieldState.invalid}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
              onChangeText={changeText}
              onSubmitEditing={() => void addIdentifier()}
            />
          </View>
          <Button
            label="Add"
            accessibilityLabel={addLabel}
            variant="tonal"
            isDisabled={text.trim() === ''}
            onPress={() => void addIdentifier()}
            style={styles.addButton}
          />
        </View>
        <FieldErrorMessage name={inputName} />
      </View>
    </DividedRows>
  );
}

const styles = StyleSheet.create({
  identifier: { flex: 1, minWidth: 0 },
  input: { flexGrow: 1, flexShrink: 1 },
  entryRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
  removeButton: { marginRight: -10 },
  description: { paddingTop: 12 },
  inputRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingVertical: 12,
  },
  addButton: { minHeight: 46, paddingHorizontal: 16 },
});
