import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { ApiError } from '../api/ApiError';
import { QueryState, type QueryResult } from './QueryState';

const error = new ApiError('networkUnavailable');

function renderQueryState(result: Partial<QueryResult<string>>) {
  const query = { data: undefined, error: null, refetch: jest.fn(), ...result };
  return renderWithProviders(
    <QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>,
  );
}

it('shows a skeleton before the first result', async () => {
  await renderQueryState({});

  expect(screen.getByLabelText('Yükleniyor')).toBeOnTheScreen();
});

it('keeps cached data after a failed refresh', async () => {
  await renderQueryState({ data: 'İhlâs', error });

  expect(screen.getByText('İhlâs')).toBeOnTheScreen();
});

it('refetches from the error state', async () => {
  const refetch = jest.fn();
  await renderQueryState({ error, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Tekrar dene' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('explains that the device is offline when nothing is cached', async () => {
  const { platform } = await renderQueryState({ error });

  await act(async () => platform.device.setOnline(false));

  expect(screen.getByText('Bağlantı yok')).toBeOnTheScreen();
});
