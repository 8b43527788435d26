import { pressButton, pressTab, renderApp } from '../../../support/renderApp';

it('leads from an empty statement to receiving a Pix', async () => {
  const { navigation } = await renderApp();
  await pressTab('Account');

  await pressButton('Receive a Pix');

  expect(navigation.getCurrentRoute().name).toBe('PixReceive');
});
