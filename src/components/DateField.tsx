import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { useTheme } from '../context/ThemeContext';
import { toCalendarDate } from '../utils/calendarDate';
import { useFormatters } from '../utils/useFormatters';
import { Button } from './Button';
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
  const { t, i18n } = useTranslation();
  const { DatePicker } = usePlatform();
  const { colors, isDark } = useTheme();
  const { formatFullDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const highlightedDate = value ?? minimumDate ?? toCalendarDate(new Date());

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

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
          value={highlightedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={i18n.language}
          colorScheme={isDark ? 'dark' : 'light'}
          accentColor={colors.accent}
          accessibilityLabel={fieldProps.label}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
      {/* The iOS calendar reports no tap on the day that it already highlights. */}
      {isOpen && Platform.OS === 'ios' && (
        <Button
          variant="text"
          label={t('actions.done')}
          onPress={() => selectDate(highlightedDate)}
        />
      )}
    </>
  );
}
