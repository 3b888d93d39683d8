import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { TextField } from './text-field';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const clearButton = (
    <IconButton
      icon={CircleX}
      color="textSecondary"
      accessibilityLabel="Clear search"
      onPress={() => props.onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      {...props}
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={props.value !== '' && clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -12 },
});
