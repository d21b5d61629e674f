import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../../src/services/platformServices';

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  function selectIfValid(input: HTMLInputElement): void {
    if (input.validity.valid) onSelect(input.value);
  }

  return (
    <input
      type="date"
      required
      autoFocus
      data-testid="date-picker"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={(event) => selectIfValid(event.currentTarget)}
      onKeyDown={(event) => {
        if (event.key === 'Enter') selectIfValid(event.currentTarget);
        if (event.key === 'Escape') onDismiss();
      }}
      style={{ colorScheme, margin: '8px 0', padding: 12, font: '16px system-ui' }}
    />
  );
}
