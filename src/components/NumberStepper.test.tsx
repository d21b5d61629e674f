import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { NumberStepper } from './NumberStepper';

it('stops a step at the maximum', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <NumberStepper label="Not" value={98} min={0} max={100} step={5} onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Artır' }));

  expect(onChange).toHaveBeenCalledWith(100);
});
