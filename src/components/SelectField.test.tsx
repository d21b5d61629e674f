import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { SelectField } from './SelectField';

const options = [
  { value: 112, label: 'İhlâs' },
  ...Array.from({ length: 12 }, (_, index) => ({ value: index, label: `Sure ${index}` })),
];

// The list renders further rows from a timer.
beforeEach(() => jest.useFakeTimers());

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

it('renders only the first rows of a long list, and finds a later one', async () => {
  const verses = Array.from({ length: 286 }, (_, index) => ({
    value: index + 1,
    label: `Ayet ${index + 1}`,
  }));
  await renderWithProviders(
    <SelectField label="Ayet" options={verses} value={null} onChange={jest.fn()} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Ayet' }));
  expect(screen.queryByText('Ayet 286')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Ara'), '286');

  expect(screen.getByText('Ayet 286')).toBeOnTheScreen();
});
