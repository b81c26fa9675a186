import {
  createExhibitorIndex,
  type ExhibitorFilter,
  filterExhibitors,
  findMatchingProduct,
} from './exhibitorIndex';
import { createExhibitor } from '../../../test/factories';

const imaging = createExhibitor({
  name: 'Søren Imaging',
  boothNumber: 'A12',
  categories: ['Equipment'],
  products: ['Imaging plates', 'Intraoral sensors'],
});
const supplies = createExhibitor({
  name: 'O’Shea Supplies',
  boothNumber: 'B04',
  categories: ['Consumables', 'equipment'],
  products: ['Gloves'],
});
const software = createExhibitor({
  name: 'éDent',
  boothNumber: 'C21',
  categories: ['Software'],
  products: ['Equipment logs'],
});
const index = createExhibitorIndex([imaging, supplies, software]);

test.each<[string, ExhibitorFilter, unknown[]]>([
  ['a blank query lists all, sorted without case or accents', { query: ' ' }, [software, supplies, imaging]],
  ['a query matches a name without its accents', { query: 'soren' }, [imaging]],
  ['a query matches either apostrophe', { query: "o'shea" }, [supplies]],
  ['a query matches a product', { query: 'glove' }, [supplies]],
  ['a query matches a category', { query: 'software' }, [software]],
  ['a query matches a booth number', { query: 'b04' }, [supplies]],
  [
    'a category matches each spelling, and no product',
    { query: '', categoryKey: 'equipment' },
    [supplies, imaging],
  ],
  ['a category and a query both apply', { query: 'sensors', categoryKey: 'equipment' }, [imaging]],
  ['exhibitorIds restricts the result', { query: '', exhibitorIds: new Set([software.id]) }, [software]],
])('filterExhibitors: %s', (_name, filter, expected) => {
  expect(filterExhibitors(index, filter)).toEqual(expected);
});

test.each([
  ['sensor', 'Intraoral sensors'],
  ['imaging', undefined],
  ['a12', undefined],
  ['', undefined],
])('findMatchingProduct for "%s" returns %s', (query, expected) => {
  expect(findMatchingProduct(imaging, query)).toBe(expected);
});
