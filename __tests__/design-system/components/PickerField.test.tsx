import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { PickerField } from '../../../src/design-system/components/PickerField';
import { renderThemed } from '../../support/renderThemed';

const OPTIONS = [
  { value: 'checking', label: 'Checking account' },
  { value: 'savings', label: 'Savings account' },
];

function renderPicker(onChange = jest.fn()) {
  renderThemed(
    <PickerField label="Account type" options={OPTIONS} value="checking" onChange={onChange} />,
  );
}

describe('on iOS', () => {
  it('shows the selected option with the wheel collapsed', () => {
    renderPicker();

    expect(screen.getByRole('button', { expanded: false })).toHaveTextContent('Checking account');
  });

  it('reports the option that the expanded wheel stops on', () => {
    const onChange = jest.fn();
    renderPicker(onChange);

    fireEvent.press(screen.getByRole('button', { name: 'Account type' }));
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'savings', 1);

    expect(onChange.mock.calls).toEqual([['savings']]);
  });
});
