import {
  createCollection,
  createNewsItem,
  createNewsItems,
} from '../../../dev/testing/factories/news';
import { applyNewsChange, selectHomeItems } from './newsOrder';

const TODAY = '2027-01-11';

/** The numbers of Home's items, out of 8 of which `overrides` changes some, by number. */
function selectNumbers(overrides) {
  const items = createNewsItems(8).map((item, index) => ({
    ...item,
    ...overrides[index + 1],
  }));
  return selectHomeItems(items, TODAY).map((item) => items.indexOf(item) + 1);
}

function endingOn(endDate) {
  return { collection: createCollection({ endDate }) };
}

describe('selectHomeItems', () => {
  it.each([
    ['the 5 newest', {}, [1, 2, 3, 4, 5]],
    [
      'a collection on its last day',
      { 8: endingOn(TODAY) },
      [8, 1, 2, 3, 4, 5],
    ],
    ['no ended collection', { 8: endingOn('2027-01-10') }, [1, 2, 3, 4, 5]],
    [
      'a pinned item before a collection',
      { 3: endingOn(TODAY), 7: { pinnedUntil: TODAY } },
      [7, 3, 1, 2, 4, 5],
    ],
    ['no expired pin', { 7: { pinnedUntil: '2027-01-10' } }, [1, 2, 3, 4, 5]],
    [
      'a pinned collection once',
      { 7: { ...endingOn(TODAY), pinnedUntil: TODAY } },
      [7, 1, 2, 3, 4, 5],
    ],
  ])('gives %s', (_, overrides, expected) => {
    expect(selectNumbers(overrides)).toEqual(expected);
  });

  it('keeps 5 open collections and the 5 newest items', () => {
    const open = endingOn(TODAY);

    expect(
      selectNumbers({ 4: open, 5: open, 6: open, 7: open, 8: open }),
    ).toEqual([4, 5, 6, 7, 8, 1, 2, 3]);
  });
});

describe('applyNewsChange', () => {
  const [newer, older] = ['2027-01-09', '2027-01-07'].map((id) =>
    createNewsItem({ id, publishedAt: id }),
  );

  it('inserts an item at its date', () => {
    const item = createNewsItem({ publishedAt: '2027-01-08' });

    expect(applyNewsChange([newer, older], item.id, item)).toEqual([
      newer,
      item,
      older,
    ]);
  });

  it('replaces a corrected item', () => {
    const item = { ...older, title: 'Corrigé' };

    expect(applyNewsChange([newer, older], item.id, item)).toEqual([
      newer,
      item,
    ]);
  });

  it('removes a withdrawn item', () => {
    expect(applyNewsChange([newer, older], newer.id, null)).toEqual([older]);
  });
});
