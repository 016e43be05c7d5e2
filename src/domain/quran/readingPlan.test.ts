import { addDays } from '../time/isoDate';
import {
  findNearRamadanYear,
  getPlanStatus,
  type PageRead,
  type ReadingPlan,
} from './readingPlan';

const plan: ReadingPlan = {
  id: 'plan',
  startDate: '2027-01-01',
  endDate: '2027-01-30',
  ramadanYear: null,
  initialPageCount: 0,
};

function createPageRead(page: number, date: string): PageRead {
  return { planId: plan.id, page, date };
}

it('shares the 604 pages equally between the days', () => {
  expect(getPlanStatus(plan, [], '2027-01-01', {})).toMatchObject({
    phase: 'reading',
    dayNumber: 1,
    firstPage: 1,
    lastPage: 21,
  });
});

it('keeps the portion fixed during its day', () => {
  const pagesRead = [createPageRead(12, '2027-01-01')];

  expect(getPlanStatus(plan, pagesRead, '2027-01-01', {})).toMatchObject({
    readPageCount: 12,
    firstPage: 1,
    lastPage: 21,
  });
});

it('spreads missed days over the remaining ones', () => {
  const pagesRead = [createPageRead(21, '2027-01-01')];

  expect(getPlanStatus(plan, pagesRead, '2027-01-11', {})).toMatchObject({
    firstPage: 22,
    lastPage: 51,
  });
});

it('ends on its end date when one day in three is missed', () => {
  const pagesRead: PageRead[] = [];

  for (let dayIndex = 0; dayIndex < 30; dayIndex += 1) {
    const date = addDays(plan.startDate, dayIndex);
    const { lastPage } = getPlanStatus(plan, pagesRead, date, {});
    if (dayIndex % 3 !== 0) pagesRead.push(createPageRead(lastPage, date));
  }

  expect(pagesRead.at(-1)).toMatchObject({ page: 604, date: plan.endDate });
});

it.each([
  ['upcoming', 5, '2026-12-31'],
  ['portionRead', 21, '2027-01-01'],
  ['late', 603, '2027-01-31'],
  ['finished', 604, '2027-01-31'],
])('is %s after page %i, on %s', (expectedPhase, page, date) => {
  const status = getPlanStatus(plan, [createPageRead(page, date)], date, {});

  expect(status.phase).toBe(expectedPhase);
});

it('ignores the pages of a previous plan', () => {
  const pagesRead = [{ planId: 'previous', page: 604, date: '2026-06-01' }];

  expect(getPlanStatus(plan, pagesRead, '2027-01-01', {}).readPageCount).toBe(
    0,
  );
});

it('moves a Ramadan plan with the calendar', () => {
  const ramadanPlan = { ...plan, ramadanYear: 1448 };
  const { startDate } = getPlanStatus(ramadanPlan, [], '2027-01-11', {});

  const status = getPlanStatus(ramadanPlan, [], '2027-01-11', {
    hijriOffsetDays: -1,
  });

  expect([startDate, status.startDate]).toEqual(['2027-02-08', '2027-02-09']);
});

it.each([
  ['2026-12-01', null],
  ['2027-01-11', 1448],
  ['2027-02-15', 1448],
  ['2027-03-05', null],
])('finds, on %s, the near Ramadan %s', (today, expectedYear) => {
  expect(findNearRamadanYear(today, {})).toBe(expectedYear);
});
