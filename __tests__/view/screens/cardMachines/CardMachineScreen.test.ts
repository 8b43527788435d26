import { screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../support/apiMock';
import { mockCardMachines } from '../../../support/inPerson';
import { fillFields, findHeading, pressButton, renderScreen } from '../../../support/renderApp';

async function renderMachine() {
  const [machine] = mockCardMachines('Counter');
  const { navigation } = await renderScreen('CardMachine', { machine });
  return navigation;
}

it('leaves without a question when the name is unchanged', async () => {
  const navigation = await renderMachine();

  await pressButton('Back');

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

describe('with a typed name', () => {
  let navigation;

  beforeEach(async () => {
    navigation = await renderMachine();
    await fillFields({ 'Machine name': 'Deliveries' });
  });

  it('keeps the name when the user declines to discard it', async () => {
    await pressButton('Back');
    await findHeading('Discard this name?');

    await pressButton('Keep typing');

    expect(screen.getByLabelText('Machine name')).toHaveDisplayValue('Deliveries');
  });

  it('leaves without a question once the name is saved', async () => {
    // Without a delay, the response would arrive before `act` renders the pending state.
    apiMock.onPut('/card-machines/machine-1').withDelayInMs(10).reply(200, {});

    await pressButton('Save name');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  });

  it('leaves without a question once the machine is removed', async () => {
    apiMock.onDelete('/card-machines/machine-1').reply(204);

    await pressButton('Remove machine');
    await pressButton('Remove');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  });
});
