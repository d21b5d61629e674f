import fc from 'fast-check';

import { addDays } from '../../utils/calendarDate';
import { listReportPeriods } from './reportPeriods';

it.each([
  { today: '2026-09-01', name: 'firstTerm', startDate: '2026-09-01' },
  { today: '2027-01-31', name: 'firstTerm', startDate: '2026-09-01' },
  { today: '2027-02-01', name: 'secondTerm', startDate: '2027-02-01' },
  { today: '2027-08-31', name: 'secondTerm', startDate: '2027-02-01' },
])('offers $name first on $today', ({ today, name, startDate }) => {
  expect(listReportPeriods(today)[0]).toEqual({ name, range: { startDate, endDate: today } });
});

it('offers only ordered ranges that end by today', () => {
  fc.assert(
    fc.property(fc.nat(1500), (dayCount) => {
      const today = addDays('2026-01-01', dayCount);
      return listReportPeriods(today).every(
        ({ range }) => range.startDate <= range.endDate && range.endDate <= today,
      );
    }),
    { seed: 1 },
  );
});
