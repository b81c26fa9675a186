import { createNameIndex, searchNames } from './nameSearch';
import { createRoster, createRosterEntry } from '../../../test/rosterFactories';

const { entriesById } = createRoster(
  createRosterEntry({ name: 'Wei Li' }),
  createRosterEntry({ name: 'Amelia Hart' }),
  createRosterEntry({ name: 'Siobhán O’Shea', company: 'Hunter Dental' }),
  createRosterEntry({ name: 'Đặng Minh', company: 'Hunter Dental' }),
  createRosterEntry({ name: 'Tom Reid', status: 'cancelled' }),
);

function findNames(query: string) {
  return searchNames(createNameIndex(entriesById), query).map(({ name }) => name);
}

test('ignores case, accents, apostrophe style and word order', () => {
  expect(findNames("o'shea SIOBHAN")).toEqual(['Siobhán O’Shea']);
});

test('finds everyone from a company, in order of name', () => {
  expect(findNames('hunter')).toEqual(['Đặng Minh', 'Siobhán O’Shea']);
});

test('lists matches at the start of a word first', () => {
  expect(findNames('li')).toEqual(['Wei Li', 'Amelia Hart']);
});

test('omits cancelled registrations', () => {
  expect(findNames('reid')).toEqual([]);
});

test('lists no one for a blank query', () => {
  expect(findNames(' ')).toEqual([]);
});
