import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Button, Dialog, fieldStyles, Text, Touchable } from '../UI';

export interface TimeInputProps {
  label: string;
  /** Minutes from midnight. */
  minute: number;
  onChange(minute: number): void;
}

// Pickers take a date in the device's zone. No clocks changed on this one.
const dateAt = (minute: number) => new Date(2020, 5, 15, 0, minute);
const minuteOf = (date: Date) => date.getHours() * 60 + date.getMinutes();

export function TimeInput({ label, minute, onChange }: TimeInputProps) {
  const { t } = useTranslation();
  const shown = useFormat().timeOfDay(minute);
  const [spun, setSpun] = useState<Date>();

  function open(): void {
    if (Platform.OS === 'ios') return setSpun(dateAt(minute));
    DateTimePickerAndroid.open({
      mode: 'time',
      value: dateAt(minute),
      is24Hour: getCalendars()[0]?.uses24hourClock ?? undefined,
      onChange: ({ type }, date) => type === 'set' && date && onChange(minuteOf(date)),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[fieldStyles.box, styles.box]}
      >
        <Text>{shown}</Text>
      </Touchable>
      {spun && (
        <Dialog title={label} onClose={() => setSpun(undefined)}>
          <DateTimePicker
            testID="time-wheel"
            mode="time"
            display="spinner"
            themeVariant="light"
            value={spun}
            onChange={(_event, date) => date && setSpun(date)}
            style={styles.wheel}
          />
          <Button
            label={t('common.choose')}
            onPress={() => {
              setSpun(undefined);
              onChange(minuteOf(spun));
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xs },
  wheel: { alignSelf: 'center' },
});
