import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { toDateString } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import type { DatePickerProps } from '../pickers';

export function DatePicker(props: DatePickerProps) {
  if (!props.isOpen) return null;
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

function AndroidDialog({ value, minimumDate, maximumDate, onSelect, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: parseISO(minimumDate),
      maximumDate: parseISO(maximumDate),
      onValueChange: (_event, date) => {
        onSelect(toDateString(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosSheet({ title, value, minimumDate, maximumDate, onSelect, onClose }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => parseISO(value));

  function confirmDate() {
    onSelect(toDateString(date));
    onClose();
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        minimumDate={parseISO(minimumDate)}
        maximumDate={parseISO(maximumDate)}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={confirmDate} />
    </Sheet>
  );
}

// The calendar sets its own width, which is less than the sheet's.
const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
