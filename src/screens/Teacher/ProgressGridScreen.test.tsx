import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { refuseWith } from '../../../test/createFakeServer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderWithProviders';
import { UNDO_PERIOD_MS } from '../../services/queues/inClassGradeQueue';
import type { Grid, GridCell } from './ProgressGrid/gridCells';
import { ProgressGridScreen } from './ProgressGridScreen';

const GRID_ROUTE = 'GET /classes/class-1/progress-grid';
const GRADE_ROUTE = 'POST /in-class-recitations';
const FIRST_CELL = /^Öğrenci 0, Ezber 0:/;

function createGrid({
  studentCount = 1,
  itemCount = 1,
  status = 'notStarted' as GridCell['status'],
} = {}): Grid {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index}`,
    title: `Ezber ${index}`,
  }));
  const students = Array.from({ length: studentCount }, (_, index) => ({
    id: `student-${index}`,
    displayName: `Öğrenci ${index}`,
    cells: items.map(({ id }) => ({
      planItemId: id,
      status,
      bestScore: status === 'notStarted' ? null : 60,
      isAwaitingTeacher: false,
    })),
  }));
  return { className: '5/A', passingGrade: 70, items, students };
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderGrid(grid = createGrid()) {
  const app = await renderScreen(
    ProgressGridScreen,
    { classId: 'class-1' },
    { user: { role: 'teacher' }, routes: { [GRID_ROUTE]: grid, [GRADE_ROUTE]: { passed: true } } },
  );
  await screen.findByLabelText(FIRST_CELL);
  return app;
}

async function renderWithPreset(grid?: Grid) {
  const app = await renderGrid(grid);
  fireEvent.press(screen.getByRole('radio', { name: '95' }));
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('opens the grade form until a preset is chosen', async () => {
  await renderGrid();

  await pressButton(FIRST_CELL);

  expect(screen.getByText('Kaydet')).toBeOnTheScreen();
});

it('sends the preset grade after the undo period, also if the screen has closed', async () => {
  const { server } = await renderWithPreset();
  await pressButton(FIRST_CELL);
  expect(server.getRequests(GRADE_ROUTE)).toEqual([]);

  screen.unmount();
  await advanceTime(UNDO_PERIOD_MS);

  expect(server.getRequests(GRADE_ROUTE)).toMatchObject([
    { body: { studentId: 'student-0', planItemId: 'item-0', teacherGrade: 95 } },
  ]);
});

it('sends nothing after an undo', async () => {
  const { server } = await renderWithPreset();
  await pressButton(FIRST_CELL);

  await pressButton('Geri al');
  await advanceTime(UNDO_PERIOD_MS);

  expect(server.getRequests(GRADE_ROUTE)).toEqual([]);
});

it('sends one grade after a double tap', async () => {
  const { server } = await renderWithPreset();

  await pressButton(FIRST_CELL);
  await advanceTime(100);
  await pressButton(FIRST_CELL);
  await advanceTime(UNDO_PERIOD_MS);

  expect(server.getRequests(GRADE_ROUTE)).toHaveLength(1);
});

it('sends one grade if the second tap arrives before the first is stored', async () => {
  const { server } = await renderWithPreset();
  await advanceTime(2000);
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 200)));

  await pressButton(FIRST_CELL);
  await advanceTime(100);
  await pressButton(FIRST_CELL);
  await advanceTime(2 * UNDO_PERIOD_MS);

  expect(server.getRequests(GRADE_ROUTE)).toHaveLength(1);
});

it.each(['passed', 'failed', 'submitted'] as const)(
  'opens the grade form instead of applying the preset to a %s cell',
  async (status) => {
    const { server } = await renderWithPreset(createGrid({ status }));

    await pressButton(FIRST_CELL);
    await advanceTime(UNDO_PERIOD_MS);

    expect(screen.getByText('Önceki okumaları')).toBeOnTheScreen();
    expect(server.getRequests(GRADE_ROUTE)).toEqual([]);
  },
);

it('opens the grade form on a long press', async () => {
  await renderWithPreset();

  fireEvent(screen.getByLabelText(FIRST_CELL), 'longPress');

  expect(screen.getByText('Kaydet')).toBeOnTheScreen();
});

it('shows a sent grade before the grid has been fetched again', async () => {
  const { server } = await renderWithPreset();
  server.routes[GRID_ROUTE] = () => new Promise(() => {});

  await pressButton(FIRST_CELL);
  await advanceTime(UNDO_PERIOD_MS + 100);

  expect(screen.getByLabelText(/Ezber 0: Geçti · en iyi puanı 95/)).toBeOnTheScreen();
});

it('offers to undo a grade that waits for a connection', async () => {
  await renderWithPreset();
  act(() => onlineManager.setOnline(false));
  await pressButton(FIRST_CELL);
  await advanceTime(UNDO_PERIOD_MS);

  await pressButton(FIRST_CELL);
  await pressButton('Geri al');

  expect(screen.getByLabelText(/Ezber 0: Başlamadı/)).toBeOnTheScreen();
});

it('shows a refused grade and sends it again under the same id', async () => {
  const { server } = await renderWithPreset();
  server.routes[GRADE_ROUTE] = refuseWith(404, 'notFound');
  await pressButton(FIRST_CELL);
  await advanceTime(UNDO_PERIOD_MS);

  await pressButton('Yeniden gönder');

  const [firstRequest, secondRequest] = server.getRequests(GRADE_ROUTE);
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it('renders only the cells near the viewport of 40 students by 120 items', async () => {
  await renderGrid(createGrid({ studentCount: 40, itemCount: 120 }));
  const contentOffset = { x: 4650, y: 1000 };

  fireEvent.scroll(screen.getByTestId('grid-rows'), { nativeEvent: { contentOffset } });
  fireEvent.scroll(screen.getByTestId('grid-columns'), { nativeEvent: { contentOffset } });

  expect(screen.getByLabelText(/^Öğrenci 39, Ezber 119:/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Öğrenci 0, Ezber 119:/)).toBeNull();
  expect(screen.queryByLabelText(/^Öğrenci 39, Ezber 0:/)).toBeNull();
});
