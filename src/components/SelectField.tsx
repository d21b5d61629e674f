import { useState, type ReactElement } from 'react';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { SelectSheet, type SelectionProps, type SelectValue } from './SelectSheet';

/** A form field that opens a `SelectSheet`. */
export function SelectField<Value extends SelectValue>(
  props: FieldProps & SelectionProps<Value>,
): ReactElement {
  const { label, icon, error, hint, disabled, style } = props;
  const [isOpen, setIsOpen] = useState(false);
  const valueText = props.options
    .filter(({ value }) => (props.multiple ? props.value.includes(value) : props.value === value))
    .map((option) => option.label)
    .join(', ');

  return (
    <>
      <PickerField
        {...{ label, icon, error, hint, disabled, style }}
        valueText={valueText}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...props} title={label} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
