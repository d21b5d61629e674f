import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform, type FakePlatform } from '../../../test/createFakePlatform';
import { renderScreen } from '../../../test/renderWithProviders';
import { TeacherHomeScreen } from './TeacherHomeScreen';

let platform: FakePlatform;

function renderHome(classNames: string[]) {
  const counts = { studentCount: 0, planItemCount: 0, passedItemCount: 0, pendingReviewCount: 0 };
  const classes = classNames.map((name) => ({ ...counts, id: name, name }));
  return renderScreen(TeacherHomeScreen, undefined, {
    platform,
    user: { role: 'teacher' },
    routes: { 'GET /teacher/home': { pendingReviewCount: 0, classes } },
  });
}

const findPicker = (className: string) => screen.findByLabelText(`Sınıfı değiştir: ${className}`);

beforeEach(async () => {
  platform = createFakePlatform();
  await renderHome(['5/A', '5/B']);
  fireEvent.press(await findPicker('5/A'));
  fireEvent.press(screen.getByRole('radio', { name: /5\/B/ }));
  await findPicker('5/B');
  screen.unmount();
});

it('remembers the picked class at the next launch', async () => {
  await renderHome(['5/A', '5/B']);

  expect(await findPicker('5/B')).toBeOnTheScreen();
});

it('falls back to the first class when the picked one is no longer taught', async () => {
  await renderHome(['6/A', '6/B']);

  expect(await findPicker('6/A')).toBeOnTheScreen();
});
