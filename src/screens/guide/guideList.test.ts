import {
  createGuideItems,
  createReminder,
} from '../../../dev/testing/factories/guide';
import { getDailyReminder } from '../../domain/guide/dailyReminder';
import { getGuideItemFields } from '../../domain/search/searchFields';
import { searchItems } from '../../domain/search/searchItems';
import { filterGuideItems, orderGuideItems } from './guideList';

const items = createGuideItems();

function getIds(list) {
  return list.map(({ id }) => id);
}

it.each([
  ['a type', { type: 'audio' }, ['audio']],
  ['a topic', { topic: 'purification' }, ['illustrated', 'reminder']],
  ['a type and a topic', { type: 'audio', topic: 'prayer' }, []],
  ['ids', { ids: new Set(['video', 'deleted']) }, ['video']],
])('filters by %s', (_, filter, expectedIds) => {
  expect(getIds(filterGuideItems(items, filter))).toEqual(expectedIds);
});

it.each([
  ['  PATIENCE ', ['audio']],
  ['foi moitie', ['reminder']],
  ['muslim', ['reminder']],
  ['الايمان', ['reminder']],
  ["l'intention", ['illustrated']],
  ['bismi llah', ['illustrated']],
  ['comportement', ['audio']],
  ['zakat', []],
])('searches for "%s"', (searchText, expectedIds) => {
  expect(getIds(searchItems(items, getGuideItemFields, searchText))).toEqual(
    expectedIds,
  );
});

it('lists a match in a title before a match in a text', () => {
  const matches = searchItems(items, getGuideItemFields, 'priere');

  expect(getIds(matches)).toEqual(['video', 'illustrated']);
});

describe('the daily reminder', () => {
  const reminders = ['a', 'b', 'c'].map((id) => createReminder({ id }));

  it('stays the same from midnight to midnight', () => {
    expect(getDailyReminder(reminders, new Date(2027, 0, 10, 0, 0))).toBe(
      getDailyReminder(reminders, new Date(2027, 0, 10, 23, 59)),
    );
  });

  it('goes through every reminder', () => {
    const dailyReminders = [10, 11, 12].map((day) =>
      getDailyReminder(reminders, new Date(2027, 0, day)),
    );

    expect(getIds(dailyReminders).sort()).toEqual(['a', 'b', 'c']);
  });

  it('is undefined without reminders', () => {
    expect(getDailyReminder([], new Date(2027, 0, 10))).toBeUndefined();
  });

  it('comes first, and the other reminders last', () => {
    const dailyReminder = createReminder({ id: 'daily' });

    expect(
      getIds(orderGuideItems([...items, dailyReminder], dailyReminder)),
    ).toEqual(['daily', 'video', 'illustrated', 'audio', 'reminder']);
  });
});
