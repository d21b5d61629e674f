import { addDays } from '../../utils/calendarDate';

/** Calendar dates; both days are included. */
export interface ReportRange {
  startDate: string;
  endDate: string;
}

interface ReportPeriod {
  name: 'firstTerm' | 'secondTerm' | 'schoolYear' | 'lastMonth';
  range: ReportRange;
}

/** The ranges to offer on `today`, current term first. Terms begin in September and February. */
export function listReportPeriods(today: string): [ReportPeriod, ...ReportPeriod[]] {
  const year = Number(today.slice(0, 4));
  const firstYear = today >= `${year}-09-01` ? year : year - 1;
  const firstTermStart = `${firstYear}-09-01`;
  const secondTermStart = `${firstYear + 1}-02-01`;
  const lastMonth: ReportPeriod = {
    name: 'lastMonth',
    range: { startDate: addDays(today, -29), endDate: today },
  };

  if (today < secondTermStart) {
    return [{ name: 'firstTerm', range: { startDate: firstTermStart, endDate: today } }, lastMonth];
  }
  return [
    { name: 'secondTerm', range: { startDate: secondTermStart, endDate: today } },
    {
      name: 'firstTerm',
      range: { startDate: firstTermStart, endDate: addDays(secondTermStart, -1) },
    },
    { name: 'schoolYear', range: { startDate: firstTermStart, endDate: today } },
    lastMonth,
  ];
}
