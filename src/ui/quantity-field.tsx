import { yupResolver } from '@hookform/resolvers/yup';
import {
  get,
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { ObjectSchema } from 'yup';

import { formatInputText, type InputUnit, type QuantityInput } from '../core/units/quantity-input';
import { TextField } from './text-field';

/** `Values` while a form edits them: each of `QuantityName` can hold typed text. */
export type WithQuantityInputs<Values, QuantityName extends keyof Values> = Omit<
  Values,
  QuantityName
> &
  Record<QuantityName, QuantityInput>;

/** Types `yupResolver` for a `schema` that casts its input, which yup's own types cannot express. */
export function createCastingResolver<Input extends FieldValues, Output extends FieldValues>(
  schema: ObjectSchema<Output>,
): Resolver<Input, unknown, Output> {
  return yupResolver(schema) as unknown as Resolver<Input, unknown, Output>;
}

interface QuantityFieldProps<Input extends FieldValues, Output> extends Pick<
  TextInputProps,
  'autoFocus' | 'keyboardType' | 'placeholder' | 'onSubmitEditing'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, QuantityInput | undefined>;
  /** A field whose rules depend on this one, and which is validated with it. */
  dependentName?: FieldPath<Input>;
  accessibilityLabel: string;
  unit: InputUnit;
}

/** A form field for `createQuantitySchema`. It keeps the exact number until its text changes. */
export function QuantityField<Input extends FieldValues, Output>({
  control,
  name,
  dependentName,
  unit,
  ...textFieldProps
}: QuantityFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name, rules: { deps: dependentName } });
  const initialInput = get<unknown, QuantityInput>(formState.defaultValues, name, null);

  return (
    <TextField
      ref={ref}
      value={formatInputText(value, unit)}
      unit={unit.symbol}
      isInvalid={fieldState.invalid}
      keyboardType="decimal-pad"
      returnKeyType="done"
      maxLength={24}
      selectTextOnFocus
      onChangeText={(text) =>
        onChange(text === formatInputText(initialInput, unit) ? initialInput : text)
      }
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
