import type { Schemas } from '../../api/types';

type PinSlip = Schemas['PinSlip'];

const SLIPS_PER_PAGE = 10;
/** A phone renders a PDF in one web view, so a larger batch is exported as several files. */
export const MAX_PAGES_PER_FILE = 200;

export interface SlipPage {
  /** Null for staff. */
  className: string | null;
  slips: PinSlip[];
}

/** Keeps the order of `slips` and starts a new page for each class. */
export function paginateSlips(slips: PinSlip[]): SlipPage[] {
  const pages: SlipPage[] = [];
  for (const slip of slips) {
    const page = pages.at(-1);
    if (page?.className === slip.className && page.slips.length < SLIPS_PER_PAGE) {
      page.slips.push(slip);
    } else {
      pages.push({ className: slip.className, slips: [slip] });
    }
  }
  return pages;
}

export function splitIntoFiles(pages: SlipPage[]): SlipPage[][] {
  const fileCount = Math.ceil(pages.length / MAX_PAGES_PER_FILE);
  return Array.from({ length: fileCount }, (_, index) =>
    pages.slice(index * MAX_PAGES_PER_FILE, (index + 1) * MAX_PAGES_PER_FILE),
  );
}
