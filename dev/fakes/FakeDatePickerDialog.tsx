import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';
import { z } from 'zod';
import type { DatePickerDialogProps } from '../../src/services/device/types';

const BUTTON_COLOR = '#1E3A8A';

export function FakeDatePickerDialog(props: DatePickerDialogProps): ReactElement {
  const [date, setDate] = useState(props.initialDate);
  const { minimumDate = date, maximumDate = date } = props;
  const isSelectable =
    z.iso.date().safeParse(date).success && date >= minimumDate && date <= maximumDate;

  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text>{props.title}</Text>
          <TextInput
            aria-label="Simulated date"
            placeholder="YYYY-MM-DD"
            value={date}
            onChangeText={setDate}
            style={styles.input}
          />
          <Button
            title={props.confirmLabel}
            color={BUTTON_COLOR}
            disabled={!isSelectable}
            onPress={() => props.onConfirm(date)}
          />
          <Button title={props.cancelLabel} color={BUTTON_COLOR} onPress={props.onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 48, backgroundColor: '#00000080' },
  dialog: { gap: 12, padding: 24, borderRadius: 16, backgroundColor: '#FFFFFF' },
  input: { padding: 12, borderWidth: 1, borderRadius: 8 },
});
