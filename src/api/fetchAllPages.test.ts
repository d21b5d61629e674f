import { fetchAllPages } from './fetchAllPages';

it('follows nextCursor until the last page', async () => {
  const items = await fetchAllPages(({ cursor }) =>
    Promise.resolve({
      data:
        cursor === '2'
          ? { items: ['6/A'], nextCursor: null }
          : { items: ['5/A', '5/B'], nextCursor: '2' },
    }),
  );

  expect(items).toEqual(['5/A', '5/B', '6/A']);
});
