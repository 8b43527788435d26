import { act, screen } from '@testing-library/react-native';
import { Button, Sheet } from '../../../src/design-system';
import { renderThemed } from '../../support/renderThemed';

function ScreenWithSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <>
      <Button label="Charge" onPress={jest.fn()} />
      <Sheet isOpen={isOpen} title="Installments" closeLabel="Close" onClose={jest.fn()} />
    </>
  );
}

it('hides the screen from screen readers while it is open', () => {
  renderThemed(<ScreenWithSheet isOpen />);

  expect(screen.getByRole('heading', { name: 'Installments' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Charge' })).toBeNull();
});

it('exposes the screen again when it closes', () => {
  renderThemed(<ScreenWithSheet isOpen />);

  screen.rerender(<ScreenWithSheet isOpen={false} />);

  expect(screen.getByRole('button', { name: 'Charge' })).toBeOnTheScreen();
});

it.each([
  [300, 1],
  [400, 0],
])('%i ms after opening has %i layers that absorb a second tap', (elapsedMs, expectedCount) => {
  renderThemed(<ScreenWithSheet isOpen />);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByTestId('double-tap-guard')).toHaveLength(expectedCount);
});
