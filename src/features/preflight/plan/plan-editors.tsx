import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet } from 'react-native';

import {
  formatStartTime,
  getSlotIndex,
  getSlotStartEpochMs,
  MAX_SLOT_INDEX,
} from '../../../core/preflight/start-slots';
import { formatCoordinate } from '../../../core/units/format-direction';
import { toLengthQuantity } from '../../../core/units/format-quantity';
import { getLengthUnit } from '../../../core/units/units';
import { useUnits } from '../../../providers/use-runtime-state';
import { Card, ListCard, OptionList } from '../../../ui';
import { usePreflight } from '../preflight-context';
import { CoordinateField } from './coordinate-field';
import { openSitePicker } from './site-picker-screen';
import { SteppedSlider } from './stepped-slider';

const DURATION_RANGE_MIN = { min: 10, max: 240, step: 10 };
/** Heights above 400 ft serve the inspection of tall structures. */
const HEIGHT_RANGES = {
  ft: { min: 25, max: 1000, step: 25 },
  m: { min: 5, max: 300, step: 5 },
};

export function SiteEditor({ onDone }: { onDone: () => void }) {
  const { point } = usePreflight();

  function selectSiteType(isMapPoint: boolean): void {
    onDone();
    if (isMapPoint) openSitePicker(point);
    else router.setParams({ lat: undefined, lon: undefined });
  }

  return (
    <ListCard>
      {/* First, so that the field and its error stay above the keyboard. */}
      <CoordinateField onDone={onDone} />
      <OptionList
        accessibilityLabel="Place"
        options={[
          {
            value: false,
            icon: Navigation,
            label: 'My location',
            subtitle: 'Follows you as you move',
          },
          {
            value: true,
            icon: MapIcon,
            label: 'Choose on the map',
            subtitle: point === null ? 'Check a spot before you go' : formatCoordinate(point),
          },
        ]}
        selectedValue={point !== null}
        onChange={selectSiteType}
      />
    </ListCard>
  );
}

export function TimeEditor({ nowEpochMs }: { nowEpochMs: number }) {
  const { options, updateOptions } = usePreflight();
  return (
    <Card style={styles.card}>
      <SteppedSlider
        title="Start"
        value={getSlotIndex(options.scheduledStartEpochMs, nowEpochMs)}
        min={0}
        max={MAX_SLOT_INDEX}
        step={1}
        quantity={{ value: formatStartTime(options.scheduledStartEpochMs, nowEpochMs), unit: '' }}
        onChange={(slotIndex) =>
          updateOptions({ scheduledStartEpochMs: getSlotStartEpochMs(slotIndex, nowEpochMs) })
        }
      />
      <SteppedSlider
        title="Duration"
        value={options.durationMin}
        {...DURATION_RANGE_MIN}
        quantity={{ value: String(options.durationMin), unit: 'min' }}
        onChange={(durationMin) => updateOptions({ durationMin })}
      />
    </Card>
  );
}

export function HeightEditor() {
  const { options, updateOptions } = usePreflight();
  const units = useUnits();
  const { factor } = getLengthUnit(units);
  const { value, unit } = toLengthQuantity(options.heightAglFt, units);
  return (
    <Card style={styles.card}>
      <SteppedSlider
        title="Height"
        value={Math.round(options.heightAglFt * factor)}
        {...HEIGHT_RANGES[units.length]}
        quantity={{ value, unit: `${unit} AGL` }}
        onChange={(height) => updateOptions({ heightAglFt: height / factor })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8 },
});
