import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { FONT_FAMILIES, MAX_TEXT_SCALE, MIN_TOUCH_SIZE, RADIUS, TEXT_VARIANTS } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<Pick<TextInput, 'focus'>>;
  accessibilityLabel: string;
  /** Shown after the text, which is then aligned as a number. */
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Wraps a long value or placeholder. Unlike with `multiline`, the return key submits. */
  isWrapping?: boolean;
  onBlur?: () => void;
}

/** A press anywhere in the field, such as on its unit, focuses the input. */
export function TextField({
  ref,
  accessibilityLabel,
  unit,
  leading,
  trailing,
  isInvalid,
  isWrapping = false,
  multiline = false,
  onBlur,
  ...props
}: TextFieldProps) {
  const { name: themeName, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.surfaceRaised;
  const borderColor = isInvalid ? colors.warning : validBorderColor;
  const canGrow = multiline || isWrapping;
  const inputRef = useRef<TextInput>(null);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[styles.field, { backgroundColor: colors.surfaceRaised, borderColor }]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={accessibilityLabel}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        multiline={canGrow}
        placeholderTextColor={colors.stale}
        // iOS then scrolls the screen instead of the field, which keeps the caret above the keyboard.
        scrollEnabled={!canGrow}
        selectionColor={colors.accent}
        submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          { color: colors.text },
          unit !== undefined && styles.numberInput,
          canGrow && styles.growingInput,
          multiline && styles.multilineInput,
        ]}
        {...props}
      />
      {unit !== undefined && unit !== '' && (
        <Text variant="caption" weight="medium" color="textSecondary">
          {unit}
        </Text>
      )}
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 6,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.rowTitle.fontSize,
  },
  numberInput: { fontFamily: FONT_FAMILIES.semibold, textAlign: 'right' },
  growingInput: { paddingVertical: 12, textAlignVertical: 'top' },
  multilineInput: { minHeight: 96 },
});
