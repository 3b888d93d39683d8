import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { parseCoordinate } from '../../../core/units/parse-coordinate';
import { IconButton, LabeledField, MAX_COMPACT_TEXT_SCALE, TextField } from '../../../ui';
import { usePreflight } from '../preflight-context';

const LABEL = 'Coordinates';
const FORMAT_MESSAGE = 'Enter latitude, then longitude, such as 37.4611,\u00a0-122.115.';
const MAX_TEXT_LENGTH = 80;

/** Makes the typed position the point of the check, then calls `onDone`. */
export function CoordinateField({ onDone }: { onDone?: () => void }) {
  const { coordinateText: text, setCoordinateText } = usePreflight();
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const isInvalid = text === rejectedText;

  function submitText(): void {
    const position = parseCoordinate(text);
    if (position === null) {
      setRejectedText(text);
      return;
    }
    setCoordinateText('');
    router.setParams({ ...position });
    onDone?.();
  }

  const submitButton = (
    <IconButton
      icon={ArrowRight}
      accessibilityLabel="Use these coordinates"
      onPress={submitText}
      style={styles.submitButton}
    />
  );
  return (
    <LabeledField label={LABEL} errorMessage={isInvalid ? FORMAT_MESSAGE : undefined}>
      <TextField
        accessibilityLabel={LABEL}
        placeholder="Latitude, longitude"
        value={text}
        isInvalid={isInvalid}
        trailing={text !== '' && submitButton}
        autoCapitalize="characters"
        autoCorrect={false}
        // The numeric keypads have no letters for the hemispheres.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="go"
        onChangeText={setCoordinateText}
        onSubmitEditing={submitText}
      />
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: -12 },
});
