import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Masks } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from '../../../src/design-system';
import { renderThemed } from '../../support/renderThemed';

function ControlledField(props: Omit<TextFieldProps, 'value' | 'onChangeText'>) {
  const [value, setValue] = useState('');
  return <TextField {...props} value={value} onChangeText={setValue} />;
}

it('applies its mask to pasted text', async () => {
  renderThemed(<ControlledField label="CPF" mask={Masks.BRL_CPF} />);

  await userEvent.paste(screen.getByLabelText('CPF'), ' 529 982 247 25\n');

  expect(screen.getByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
});

it('hides a password until the user reveals it', async () => {
  renderThemed(
    <ControlledField label="Password" secureToggle={{ showLabel: 'Show', hideLabel: 'Hide' }} />,
  );
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
