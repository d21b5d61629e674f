import { act, waitFor } from '@testing-library/react-native';

import { renderHookWithProviders } from '../../test/renderWithProviders';
import { usePagedQuery } from './usePagedQuery';

async function fetchPage(_client: unknown, cursor: string | undefined) {
  const firstPage = { items: ['a', 'b'], nextCursor: 'b' };
  return { data: cursor === 'b' ? { items: ['c'], nextCursor: null } : firstPage };
}

it('appends pages until nextCursor is null', async () => {
  const { result } = await renderHookWithProviders(() =>
    usePagedQuery({ queryKey: ['letters'], fetchPage }),
  );
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));

  await act(() => result.current.fetchNextPage());

  await waitFor(() =>
    expect(result.current).toMatchObject({ data: ['a', 'b', 'c'], hasNextPage: false }),
  );
});
