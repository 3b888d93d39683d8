import { toSpeedQuantity } from '../../core/units/format-quantity';
import { getSpeedUnit } from '../../core/units/units';
import { MAX_WIND_LIMIT_KT, MIN_WIND_LIMIT_KT } from '../../core/weather/wind-limit';
import { useUnits } from '../../providers/use-runtime-state';
import { SliderRow } from '../../ui';

interface WindLimitEditorProps {
  limitKt: number;
  onChange: (limitKt: number) => void;
  onChangeEnd: (limitKt: number) => void;
}

/** The slider moves in whole numbers of the user's speed unit. */
export function WindLimitEditor({ limitKt, onChange, onChangeEnd }: WindLimitEditorProps) {
  const units = useUnits();
  const { factor } = getSpeedUnit(units);
  return (
    <SliderRow
      title="Wind limit"
      value={Math.round(limitKt * factor)}
      min={Math.ceil(MIN_WIND_LIMIT_KT * factor)}
      max={Math.floor(MAX_WIND_LIMIT_KT * factor)}
      step={1}
      quantity={toSpeedQuantity(limitKt, units)}
      onChange={(value) => onChange(value / factor)}
      onChangeEnd={(value) => onChangeEnd(value / factor)}
    />
  );
}
