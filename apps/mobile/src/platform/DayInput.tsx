import { type Day, dayOf, noonOf } from '@baker/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Button } from '@/components/Button';
import { PickerBox } from '@/components/PickerBox';
import { usePalette } from '@/theme';

export interface DayInputProps {
  label: string;
  value: Day;
  /** Writes a day as the baker reads it. */
  show: (day: Day) => string;
  invalid: boolean;
  onChange: (day: Day) => void;
}

export function DayInput({ label, value, show, invalid, onChange }: DayInputProps): ReactElement {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const calendar = {
    mode: 'date',
    value: noonOf(value),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  } as const;
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(calendar);
    else setOpen(true);
  };
  return (
    <>
      <PickerBox
        label={label}
        chosen={show(value)}
        icon="calendar-outline"
        invalid={invalid}
        onPress={open}
      />
      {isOpen && (
        <Portal>
          <Dialog visible onDismiss={close} style={styles.dialog}>
            <DateTimePicker {...calendar} display="inline" accentColor={palette.accent} />
            {/* The calendar also reports each turn of its month wheel, so it stays open until Done. */}
            <Dialog.Actions style={styles.actions}>
              <Button kind="quiet" label="Done" onPress={close} />
            </Dialog.Actions>
          </Dialog>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The calendar needs the full width of a small phone.
  dialog: { marginHorizontal: 0, alignSelf: 'center' },
  actions: { flexGrow: 0 },
});
