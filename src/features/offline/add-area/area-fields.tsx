import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@drone-airspace/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  InlineMessage,
  MAX_COMPACT_TEXT_SCALE,
  RangeSlider,
  Text,
  TextField,
} from '../../../ui';

export type ZoomRange = [minZoom: number, maxZoom: number];

// The fields are memoized because their form renders on every frame of a map gesture.

export const NameField = memo(function NameField(props: { control: Control<{ name: string }> }) {
  const { field, fieldState } = useController({ control: props.control, name: 'name' });
  const { ref, value, onChange, onBlur } = field;
  const errorMessage = fieldState.error?.message;
  return (
    <View style={styles.nameField}>
      <TextField
        ref={ref}
        accessibilityLabel="Area name"
        placeholder="Area name"
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
        value={value}
        isInvalid={errorMessage !== undefined}
        trailing={<Icon icon={Pencil} color="textSecondary" size={18} />}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {errorMessage !== undefined && <InlineMessage kind="error" message={errorMessage} />}
    </View>
  );
});

function SliderCaption({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      isNumeric
      maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
    >
      {text}
    </Text>
  );
}

interface ZoomFieldProps {
  range: ZoomRange;
  onChange: (range: ZoomRange) => void;
}

export const ZoomField = memo(function ZoomField({ range, onChange }: ZoomFieldProps) {
  const [minZoom, maxZoom] = range;
  return (
    <View>
      <View style={styles.labels}>
        <Text weight="medium" maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}>
          Map detail
        </Text>
        <SliderCaption
          text={minZoom === maxZoom ? `Zoom ${minZoom}` : `Zoom ${minZoom} to ${maxZoom}`}
        />
      </View>
      <RangeSlider
        range={range}
        min={MIN_TILE_ZOOM}
        max={MAX_TILE_ZOOM}
        lowLabel="Lowest zoom"
        highLabel="Highest zoom"
        onChange={onChange}
      />
      <View aria-hidden style={[styles.labels, styles.scaleLabels]}>
        <SliderCaption text="Region" />
        <SliderCaption text="Streets" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  nameField: { gap: 8 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  scaleLabels: { marginTop: -4, pointerEvents: 'none' },
});
