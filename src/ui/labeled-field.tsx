import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from './inline-message';
import { Text } from './text';

interface LabeledFieldProps {
  label: string;
  errorMessage: string | undefined;
  children: ReactNode;
}

/** A form field in a `ListCard`, under its label and over its error. */
export function LabeledField({ label, errorMessage, children }: LabeledFieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      {children}
      {errorMessage !== undefined && <InlineMessage kind="error" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, paddingTop: 12, paddingBottom: 16 },
});
