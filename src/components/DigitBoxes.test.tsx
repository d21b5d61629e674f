import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { DigitBoxes } from './DigitBoxes';

async function enterPin(text: string) {
  const onComplete = jest.fn();
  await renderWithProviders(
    <DigitBoxes label="PIN" length={6} value="" onChangeText={jest.fn()} onComplete={onComplete} />,
  );
  fireEvent.changeText(screen.getByLabelText('PIN'), text);
  return onComplete;
}

it('accepts a pasted PIN that contains a space', async () => {
  expect(await enterPin('481 736')).toHaveBeenCalledWith('481736');
});

it('does not complete before the last digit', async () => {
  expect(await enterPin('48173')).not.toHaveBeenCalled();
});
