import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DatePickerDialog as IosDialog } from '../../../../src/services/device/native/DatePickerDialog';
import { DatePickerDialog as AndroidDialog } from '../../../../src/services/device/native/DatePickerDialog.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_EVENING = new Date(1991, 2, 14, 23, 30);
const props = {
  initialDate: '2000-01-01',
  locale: 'en-US',
  title: 'Date of birth',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on iOS', () => {
  it('starts on initialDate in the time zone of the phone', () => {
    render(<IosDialog {...props} />);

    expect(DateTimePicker.mock.lastCall[0].value.toDateString()).toBe('Sat Jan 01 2000');
  });

  it('confirms the selected calendar day', () => {
    render(<IosDialog {...props} />);

    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_EVENING));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([['1991-03-14']]);
  });
});

describe('on Android', () => {
  it('confirms the selected calendar day through the latest onConfirm', () => {
    const onConfirm = jest.fn();
    render(<AndroidDialog {...props} />);
    screen.rerender(<AndroidDialog {...props} onConfirm={onConfirm} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_EVENING);

    expect(onConfirm.mock.calls).toEqual([['1991-03-14']]);
  });

  it('does not reopen the dialog when its parent renders', () => {
    render(<AndroidDialog {...props} />);

    screen.rerender(<AndroidDialog {...props} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
