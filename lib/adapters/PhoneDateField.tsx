import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { useCalendar } from '@/lib/hooks/useCalendar';
import { useColors, useScheme } from '@/lib/hooks/useTheme';
import type { DateFieldProps } from '@/lib/ports/DateField';
import { reportError } from '@/lib/utils/reportError';

export function PhoneDateField(props: DateFieldProps): ReactElement {
  const { label, value, earliest, latest, onChange } = props;
  const calendar = useCalendar();
  const colors = useColors();
  const scheme = useScheme();
  const picking = {
    value: new Date(value),
    minimumDate: new Date(earliest),
    maximumDate: new Date(latest),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picking}
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        locale={calendar.locale}
        themeVariant={scheme}
        accentColor={colors.tint}
        style={styles.compact}
      />
    );
  }

  // Android has a dialog for each half, and each keeps the other half of `value`.
  const opener = (mode: 'date' | 'time') => (): void =>
    DateTimePickerAndroid.open({ ...picking, mode, onError: reportError });
  return (
    <View role="group" aria-label={label}>
      <Columns>
        <Button
          label={calendar.day(value)}
          icon={CalendarDaysIcon}
          look="tonal"
          onPress={opener('date')}
        />
        <Button
          label={calendar.time(value)}
          icon={ClockIcon}
          look="tonal"
          onPress={opener('time')}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
