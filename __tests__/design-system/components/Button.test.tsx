import { screen, userEvent } from '@testing-library/react-native';
import { Button } from '../../../src/design-system';
import { renderThemed } from '../../support/renderThemed';

it('ignores a press while loading', async () => {
  const onPress = jest.fn();
  renderThemed(<Button label="Send" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('shows why it is disabled', () => {
  renderThemed(
    <Button label="Send" isDisabled disabledReason="Enter an amount" onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
});
