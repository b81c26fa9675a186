import { createSearchIndex, searchItems } from './search';

const index = createSearchIndex(
  ['Ana Díaz', 'Minh Nguyễn', 'Linh Đặng', 'Søren Holm', 'Kate O’Shea'],
  (name) => [name],
);

test.each([
  ['diaz', 'Ana Díaz'],
  ['nguyen', 'Minh Nguyễn'],
  ['dang', 'Linh Đặng'],
  ['soren', 'Søren Holm'],
  ["o'shea", 'Kate O’Shea'],
  [' HOLM  sø ', 'Søren Holm'],
])('searchItems finds %j', (query, expected) => {
  expect(searchItems(index, query)).toEqual([expected]);
});

test('searchItems returns every item for an empty query', () => {
  expect(searchItems(index, '')).toHaveLength(5);
});
