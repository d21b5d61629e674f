import { MAX_PAGES_PER_FILE, paginateSlips, splitIntoFiles } from './paginateSlips';

function createSlips(className: string | null, slipCount: number) {
  return Array.from({ length: slipCount }, (_, index) => ({
    pin: String(index).padStart(6, '0'),
    role: 'student' as const,
    displayName: 'İrem Işık',
    className,
  }));
}

it('puts ten slips on a page and starts a new page for each class', () => {
  const pages = paginateSlips([
    ...createSlips('5/A', 12),
    ...createSlips('5/B', 1),
    ...createSlips(null, 1),
  ]);

  expect(pages.map((page) => [page.className, page.slips.length])).toEqual([
    ['5/A', 10],
    ['5/A', 2],
    ['5/B', 1],
    [null, 1],
  ]);
});

it('splits a large batch into files without losing a slip', () => {
  const slips = createSlips('5/A', 10 * MAX_PAGES_PER_FILE + 1);

  const files = splitIntoFiles(paginateSlips(slips));

  expect(files.map((pages) => pages.length)).toEqual([MAX_PAGES_PER_FILE, 1]);
  expect(files.flat().flatMap((page) => page.slips)).toEqual(slips);
});
