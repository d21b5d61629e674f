import { buildMoodSeries } from './buildMoodSeries';

it('gives one point for a single entry', () => {
  expect(buildMoodSeries([{ date: '2027-01-09', mood: 'okay', note: null }])).toEqual([
    { level: 2, isLogged: true },
  ]);
});

it('interpolates the days between two entries and marks them as not logged', () => {
  const points = buildMoodSeries([
    { date: '2027-01-30', mood: 'great', note: null },
    { date: '2027-02-02', mood: 'sad', note: null },
  ]);

  expect(points).toEqual([
    { level: 4, isLogged: true },
    { level: 3, isLogged: false },
    { level: 2, isLogged: false },
    { level: 1, isLogged: true },
  ]);
});
