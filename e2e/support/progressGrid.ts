import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';

import { getButton } from './locators';
import { openClassHome } from './review';

const STUDENT_COUNT = 40;
const ITEM_COUNT = 120;

/** Answers the grid's request with "Öğrenci 1" to "Öğrenci 40" by "Ezber 1" to "Ezber 120". */
export async function serveLargeGrid(page: Page): Promise<void> {
  const items = Array.from({ length: ITEM_COUNT }, (_, index) => ({
    id: `item-${index}`,
    title: `Ezber ${index + 1}`,
  }));
  const students = Array.from({ length: STUDENT_COUNT }, (_, rowIndex) => ({
    id: `student-${rowIndex}`,
    displayName: `Öğrenci ${rowIndex + 1}`,
    cells: items.map(({ id }, columnIndex): Schemas['ProgressGridCell'] => {
      const isPassed = (rowIndex + columnIndex) % 3 > 0;
      return {
        planItemId: id,
        status: isPassed ? 'passed' : 'notStarted',
        bestScore: isPassed ? 100 - (columnIndex % 30) : null,
        isAwaitingTeacher: false,
      };
    }),
  }));
  const json: Schemas['ProgressGrid'] = { className: '5/A', passingGrade: 70, items, students };
  await page.route('**/progress-grid', (route) => route.fulfill({ json }));
}

export async function scrollGridToEnd(page: Page): Promise<void> {
  for (const testId of ['grid-rows', 'grid-columns']) {
    await page.getByTestId(testId).evaluate((element) => {
      element.scrollTop = element.scrollHeight;
      element.scrollLeft = element.scrollWidth;
    });
  }
}

export async function openProgressGrid(page: Page): Promise<void> {
  await openClassHome(page);
  await getButton(page, /Ezber çizelgesi/).click();
}
