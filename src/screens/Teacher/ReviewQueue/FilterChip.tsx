import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { SelectSheet, type SelectOption } from '../../../components/SelectSheet';

const NO_FILTER = '';

interface FilterChipProps<Value> {
  name: string;
  options: SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Shows the selected option, or `name` while there is none, and opens the options in a sheet. */
export function FilterChip<Value extends string>({
  name,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        toggle
        role="button"
        selected={value !== undefined}
        label={selectedLabel ?? name}
        accessibilityLabel={selectedLabel ? `${name}: ${selectedLabel}` : name}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet<Value | typeof NO_FILTER>
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        options={[{ value: NO_FILTER, label: t('all') }, ...options]}
        value={value ?? NO_FILTER}
        onChange={(selected) => onChange(selected === NO_FILTER ? undefined : selected)}
      />
    </>
  );
}
