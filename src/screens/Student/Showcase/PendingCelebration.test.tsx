import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import type { Schemas } from '../../../api/types';
import { PendingCelebration } from './PendingCelebration';

jest.mock('../../../navigation/useTopScreenName', () => ({ useTopScreenName: () => 'Tabs' }));

const pendingCelebrations: Schemas['Celebration'][] = [
  {
    rewardKey: 'medal:1',
    reward: {
      type: 'medal',
      medal: 'silver',
      challengeId: '1',
      challengeTitle: 'Ocakta 5 ezber',
      awardedAt: '2027-01-09T09:00:00Z',
    },
  },
  { rewardKey: 'rank:sprout', reward: { type: 'rank', rank: { key: 'sprout', minPoints: 100 } } },
];

it('plays the rewards one after another and acknowledges each', async () => {
  const routes = { 'GET /showcase': { pendingCelebrations }, 'POST /celebrations': null };
  const { server } = await renderWithProviders(<PendingCelebration />, { routes });

  for (const title of ['İkincilik', 'Filiz']) {
    await screen.findByText(title);
    fireEvent.press(screen.getByRole('button', { name: 'Devam et' }));
  }

  await waitFor(() =>
    expect(server.getRequests('POST /celebrations')).toMatchObject([
      { body: { rewardKey: 'medal:1' } },
      { body: { rewardKey: 'rank:sprout' } },
    ]),
  );
  expect(screen.queryByRole('button', { name: 'Devam et' })).toBeNull();
});
