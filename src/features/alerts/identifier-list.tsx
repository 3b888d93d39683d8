import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  DividedRows,
  IconButton,
  ListRow,
  Text,
  TextField,
  useTextScale,
  type ListRowProps,
} from '../../ui';
import { useAlertForm } from './alert-form';
import { FieldErrorMessage } from './alert-form-rows';
import { appendIdentifier } from './alert-form-values';

const MIN_INPUT_WIDTH = 140;

type IdentifierLabels = Pick<ListRowProps, 'title' | 'subtitle'>;

interface IdentifierListProps {
  listName: 'ownDroneIds' | 'ownAircraftAddresses';
  inputName: 'newDroneId' | 'newAircraftAddress';
  inputLabel: string;
  addLabel: string;
  description: string;
  /** Converts valid typed text to the stored identifier. */
  normalizeText: (text: string) => string;
  describeIdentifier: (identifier: string) => IdentifierLabels;
}

function IdentifierRow({ onRemove, ...labels }: IdentifierLabels & { onRemove: () => void }) {
  const removeButton = (
    <IconButton
      icon={CircleMinus}
      color="warning"
      accessibilityLabel={`Remove ${labels.title}`}
      onPress={onRemove}
      style={styles.removeButton}
    />
  );
  return <ListRow {...labels} trailing={removeButton} />;
}

/** The user's own drones or aircraft, with a field that adds one. */
export function IdentifierList({
  listName,
  inputName,
  inputLabel,
  addLabel,
  description,
  normalizeText,
  describeIdentifier,
}: IdentifierListProps) {
  const inputWidth = MIN_INPUT_WIDTH * useTextScale();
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
    setIdentifiers(appendIdentifier(identifiers, normalizeText(text)));
    resetField(inputName);
  }

  function changeText(newText: string): void {
    setText(newText);
    if (fieldState.invalid) void trigger(inputName);
  }

  return (
    <DividedRows>
      {identifiers.map((identifier) => (
        <IdentifierRow
          key={identifier}
          {...describeIdentifier(identifier)}
          onRemove={() => setIdentifiers(identifiers.filter((other) => other !== identifier))}
        />
      ))}
      <View>
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {description}
        </Text>
        <View style={styles.inputRow}>
          <View style={[styles.input, { flexBasis: inputWidth }]}>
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
  input: { flexGrow: 1, flexShrink: 1 },
  removeButton: { marginRight: -10, marginVertical: -6 },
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
