import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { DividedRows } from './card';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** One of several exclusive choices, with a check mark when it is selected. */
export function OptionRow({ isSelected, onSelect, ...rowProps }: OptionRowProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={styles.mark}>{isSelected && <Icon icon={Check} color="accent" />}</View>
        }
      />
    </Touchable>
  );
}

interface OptionListProps<Value> {
  accessibilityLabel: string;
  options: readonly ({ value: Value; label: string } & Pick<ListRowProps, 'subtitle' | 'icon'>)[];
  selectedValue: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice as rows, for a `ListCard`. It takes the props of `SegmentedControl`. */
export function OptionList<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <DividedRows>
        {options.map(({ value, label, subtitle, icon }) => (
          <OptionRow
            key={label}
            title={label}
            subtitle={subtitle}
            icon={icon}
            isSelected={value === selectedValue}
            onSelect={() => onChange(value)}
          />
        ))}
      </DividedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 20 },
});
