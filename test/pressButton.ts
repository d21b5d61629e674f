import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button and flushes the promises that its handler starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
