import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-chart-kit';
import { Circle, Polyline } from 'react-native-svg';
import { MoodChart } from '.';
import { renderWithProviders } from '../../../test/renderWithProviders';
import type { Schemas } from '../../api/types';

const history: Schemas['MoodHistory'] = {
  today: '2027-01-09',
  entries: [
    { date: '2027-01-02', mood: 'sad', note: null },
    { date: '2027-01-03', mood: 'good', note: 'Sınavım iyi geçti' },
  ],
};

function getPlottedLevels(): number[] {
  const layout = { width: 300 };
  fireEvent(screen.getByTestId('mood-plot'), 'layout', { nativeEvent: { layout } });
  return screen.UNSAFE_getByType(LineChart).props.data.datasets[0].data;
}

beforeEach(() => renderWithProviders(<MoodChart title="Ruh hâlim" history={history} />));

it('plots the last seven days at first', () => {
  expect(getPlottedLevels()).toEqual([3]);
});

it('plots older days for the month', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Ay' }));

  expect(getPlottedLevels()).toEqual([1, 3]);
});

it('draws a dot without touch handlers on each vertex of a logged day', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Ay' }));
  getPlottedLevels();

  const chart = screen.UNSAFE_getByType(LineChart);
  const dots = chart.findAllByType(Circle).map(({ props }) => props);

  const vertices = chart.findByType(Polyline).props.points.split(/[ ,]/).map(Number);
  expect(dots.flatMap(({ cx, cy }) => [cx, cy])).toEqual(
    vertices.map((value: number) => expect.closeTo(value)),
  );
  expect(dots.map(({ onPressIn }) => onPressIn)).toEqual([undefined, undefined]);
});

it('shows the notes only on request', () => {
  expect(screen.queryByText('Sınavım iyi geçti')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Notları göster (1)' }));

  expect(screen.getByText('Sınavım iyi geçti')).toBeOnTheScreen();
});
