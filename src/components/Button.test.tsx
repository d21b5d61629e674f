import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { Button } from './Button';

it.each([
  [false, 1],
  [true, 0],
])('with busy=%s calls onPress %d times for a press', async (busy, callCount) => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Kaydet" busy={busy} onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Kaydet' }));

  expect(onPress).toHaveBeenCalledTimes(callCount);
});

it('ignores a second press that arrives before the first has rendered', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Kaydet" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Kaydet' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});
