import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { renderWithProviders } from '../../test/renderWithProviders';
import { Celebration } from './Celebration';

it.each([
  [false, 2],
  [true, 0],
])('with reduced motion %s plays %d animations', async (isReduced, animationCount) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);

  await renderWithProviders(
    <Celebration illustration="star" caption="Yeni rozet" title="İlk ezber" onClose={jest.fn()} />,
  );

  expect(screen.queryAllByTestId('lottie-view', { includeHiddenElements: true })).toHaveLength(
    animationCount,
  );
});
