import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../support/apiMock';
import { buildMovement } from '../../support/fixtures';
import { pressTab, renderApp } from '../../support/renderApp';

function buildPage(counterpartyNames, nextCursor) {
  const items = counterpartyNames.map(name => buildMovement({ id: name, counterpartyName: name }));
  return { items, nextCursor, closingBalances: [] };
}

describe('reaching the end during a refetch', () => {
  beforeEach(async () => {
    apiMock.onGet('/movements').reply(200, buildPage(['Cached'], 'page-2'));
    await renderApp();
    await screen.findByText('R$1,000.00');
    let respondToRefetch;
    apiMock
      .onGet('/movements')
      .reply(({ params }) =>
        params.cursor
          ? [200, buildPage(['Older'], null)]
          : new Promise(resolve => (respondToRefetch = resolve)),
      );

    await pressTab('Account');
    const cachedRow = await screen.findByText('Cached');
    await act(async () => {
      fireEvent(cachedRow, 'endReached');
    });
    await act(async () => respondToRefetch([200, buildPage(['Newer', 'Cached'], 'page-2')]));
  });

  it('shows the refetched rows', async () => {
    expect(await screen.findByText('Newer')).toBeOnTheScreen();
  });

  it('loads the next page', async () => {
    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });
});
