import { type Day, dayOf, noonOf } from '@baker/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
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
  const picker = (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={noonOf(value)}
      accentColor={palette.accent}
      onDismiss={close}
      onValueChange={(_event, date) => {
        // On iOS the calendar also reports each turn of its month wheel, so it stays open until Done.
        if (Platform.OS !== 'ios') close();
        onChange(dayOf(date));
      }}
    />
  );
  return (
    <>
      <PickerBox
        label={label}
        chosen={show(value)}
        icon="calendar-outline"
        invalid={invalid}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {isOpen && Platform.OS !== 'ios' && picker}
      {isOpen && Platform.OS === 'ios' && (
        <Portal>
          <Dialog visible onDismiss={close} style={styles.calendar}>
            {picker}
            <Dialog.Actions>
              <Button kind="quiet" label="Done" onPress={close} />
            </Dialog.Actions>
          </Dialog>
        </Portal>
      )}
    </>
  );
}

// The calendar needs the full width of a small phone.
const styles = StyleSheet.create({ calendar: { marginHorizontal: 0, alignSelf: 'center' } });
