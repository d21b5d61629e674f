import { useState } from 'react';

/** The range moves by this many items at a time, and extends at least as far past each edge. */
const BLOCK_LENGTH = 4;

/** The indexes from `start` up to, but not including, `end`. */
interface IndexRange {
  start: number;
  end: number;
}

/** The items to render along one scroll axis, where each has the size `itemSize`. */
export function useRenderedRange(
  itemSize: number,
  viewportSize: number,
): [range: IndexRange, setScrollOffset: (offset: number) => void] {
  const [blockIndex, setBlockIndex] = useState(0);
  const range = {
    start: Math.max(0, blockIndex - 1) * BLOCK_LENGTH,
    end: (blockIndex + 2) * BLOCK_LENGTH + Math.ceil(viewportSize / itemSize),
  };
  return [range, (offset) => setBlockIndex(Math.floor(offset / itemSize / BLOCK_LENGTH))];
}
