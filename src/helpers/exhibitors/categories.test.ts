import { findSimilarExhibitors, listCategories } from './categories';
import { createExhibitor } from '../../../test/factories';

const exhibitor = createExhibitor({ categories: ['Imaging', 'Equipment'] });

test('listCategories sorts the categories and merges spellings that differ in case', () => {
  const categories = listCategories([exhibitor, createExhibitor({ categories: ['IMAGING'] })]);

  expect(categories.map(({ name }) => name)).toEqual(['Equipment', 'Imaging']);
});

describe('findSimilarExhibitors', () => {
  test('ranks by the number of shared categories, then by name', () => {
    const candidates = [
      createExhibitor({ name: 'Banksia', categories: ['Imaging'] }),
      createExhibitor({ name: 'Wattle', categories: ['Equipment', 'Imaging'] }),
      createExhibitor({ name: 'Alpine', categories: ['equipment'] }),
    ];

    const similar = findSimilarExhibitors(exhibitor, candidates);

    expect(similar.map(({ name }) => name)).toEqual(['Wattle', 'Alpine', 'Banksia']);
  });

  test('excludes the exhibitor itself and those with no shared category', () => {
    const candidates = [exhibitor, createExhibitor({ categories: ['Finance'] })];

    expect(findSimilarExhibitors(exhibitor, candidates)).toEqual([]);
  });

  test('returns at most four', () => {
    const candidates = Array.from({ length: 5 }, () => createExhibitor({ categories: ['Imaging'] }));

    expect(findSimilarExhibitors(exhibitor, candidates)).toHaveLength(4);
  });
});
