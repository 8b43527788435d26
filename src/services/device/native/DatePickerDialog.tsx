import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, PlatformColor, StyleSheet, Text, View } from 'react-native';
import type { DatePickerDialogProps } from '../types';
import { formatPickerDate, getPickerRange, parsePickerDate } from './pickerDates';

/** iOS has a picker but no dialog, so this draws one in the system's colors, like an alert. */
export function DatePickerDialog(props: DatePickerDialogProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(() => parsePickerDate(props.initialDate));

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View aria-modal onAccessibilityEscape={props.onCancel} style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            {props.title}
          </Text>
          <DateTimePicker
            {...getPickerRange(props)}
            mode="date"
            display="spinner"
            locale={props.locale}
            value={selectedDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button title={props.cancelLabel} onPress={props.onCancel} />
            <Button
              title={props.confirmLabel}
              onPress={() => props.onConfirm(formatPickerDate(selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000066',
  },
  dialog: {
    padding: 16,
    borderRadius: 20,
    backgroundColor: PlatformColor('tertiarySystemBackground'),
  },
  title: { color: PlatformColor('label'), fontSize: 17, fontWeight: '600', textAlign: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'space-around' },
});
