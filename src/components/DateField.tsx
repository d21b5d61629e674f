import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { useTheme } from '../context/ThemeContext';
import { toCalendarDate } from '../utils/calendarDate';
import { useFormatters } from '../utils/useFormatters';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** All dates are calendar dates in the form 'YYYY-MM-DD'. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string) => void;
  /** Adds a button that removes the date. */
  onClear?: () => void;
  minimumDate?: string;
  maximumDate?: string;
}

/** Needs the full width of its form, because iOS opens the calendar inline below the field. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { i18n } = useTranslation();
  const { DatePicker } = usePlatform();
  const { colors, isDark } = useTheme();
  const { formatFullDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon="calendar-outline"
        valueText={value ? formatFullDate(value) : ''}
        isOpen={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          value={value ?? minimumDate ?? toCalendarDate(new Date())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={i18n.language}
          colorScheme={isDark ? 'dark' : 'light'}
          accentColor={colors.accent}
          accessibilityLabel={fieldProps.label}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
