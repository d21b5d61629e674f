import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { parseDate, toCalendarDate } from '../../utils/calendarDate';
import type { DatePickerProps } from '../platformServices';

function getDateOptions({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: parseDate(value),
    minimumDate: minimumDate === undefined ? undefined : parseDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : parseDate(maximumDate),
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
      onValueChange={(_event, date) => props.onSelect(toCalendarDate(date))}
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
      onValueChange: (_event, date) => latestPropsRef.current.onSelect(toCalendarDate(date)),
      onDismiss: () => latestPropsRef.current.onDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;
