import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../platformServices';

// A date string without a time parses as UTC, which is the previous day west of Greenwich.
function parseLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

function getDateOptions({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: parseLocalDate(value),
    minimumDate: minimumDate === undefined ? undefined : parseLocalDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : parseLocalDate(maximumDate),
  };
}

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getDateOptions(props)}
      mode="date"
      display="inline"
      locale={props.locale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onSelect(formatLocalDate(date))}
    />
  );
}

// The library's Android component reopens the dialog on each render, which resets the selection.
function DialogDatePicker(props: DatePickerProps): null {
  const latestPropsRef = useRef(props);
  useEffect(() => {
    latestPropsRef.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateOptions(latestPropsRef.current),
      mode: 'date',
      onValueChange: (_event, date) => latestPropsRef.current.onSelect(formatLocalDate(date)),
      onDismiss: () => latestPropsRef.current.onDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;
