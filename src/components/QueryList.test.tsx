import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { QueryList } from './QueryList';

function renderList(data: string[], paging = {}) {
  return renderWithProviders(
    <QueryList
      query={{ data, error: null, refetch: jest.fn(), ...paging }}
      getItems={(items) => items}
      getKey={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      empty={<Text>Boş</Text>}
    />,
  );
}

it('renders the items', async () => {
  await renderList(['Fîl', 'Kevser']);

  expect(await screen.findByText('Kevser')).toBeOnTheScreen();
});

it('shows the empty state for a result without items', async () => {
  await renderList([]);

  expect(await screen.findByText('Boş')).toBeOnTheScreen();
});

it('loads the next page when the end of the list is visible', async () => {
  const fetchNextPage = jest.fn();

  await renderList(['Fîl'], { hasNextPage: true, fetchNextPage });

  await waitFor(() => expect(fetchNextPage).toHaveBeenCalledTimes(1));
});
