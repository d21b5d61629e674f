import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { SelectField } from './SelectField';

const options = [
  { value: 112, label: 'İhlâs' },
  ...Array.from({ length: 12 }, (_, index) => ({ value: index, label: `Sure ${index}` })),
];

it('finds an option without its Turkish letters', async () => {
  await renderWithProviders(
    <SelectField label="Sure" options={options} value={null} onChange={jest.fn()} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Sure' }));

  fireEvent.changeText(screen.getByLabelText('Ara'), 'ihlas');

  expect(screen.getByRole('radio')).toHaveTextContent(/İhlâs/);
});

it('closes after a single choice', async () => {
  await renderWithProviders(
    <SelectField label="Sure" options={options} value={null} onChange={jest.fn()} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Sure' }));

  fireEvent.press(screen.getByText('İhlâs'));

  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('adds a choice to a multiple selection', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <SelectField multiple label="Sure" options={options} value={[3]} onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Sure: Sure 3' }));

  fireEvent.press(screen.getByText('İhlâs'));

  expect(onChange).toHaveBeenCalledWith([3, 112]);
});
