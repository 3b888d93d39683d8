import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { getLengthInputUnit } from '../core/units/quantity-input';
import { QuantityField } from './quantity-field';

function EmptyHeightField() {
  const { control } = useForm({ defaultValues: { heightFt: null } });
  return (
    <QuantityField
      control={control}
      name="heightFt"
      accessibilityLabel="Height"
      placeholder="0"
      unit={getLengthInputUnit({ length: 'm', speed: 'kmh' })}
    />
  );
}

it('shows the unit while the field is empty', () => {
  render(<EmptyHeightField />);

  expect(screen.getByText('m')).toBeOnTheScreen();
});
