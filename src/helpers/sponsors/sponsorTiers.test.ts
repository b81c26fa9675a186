import { createSponsorGrid, findSponsorTier } from './sponsorTiers';
import { createSponsor } from '../../../test/factories';

test('createSponsorGrid splits a tier into sorted rows and pads the last', () => {
  const sponsors = ['Opal', 'Banksia', 'Coral'].map((name) => createSponsor({ name, tier: 'gold' }));

  const rows = createSponsorGrid(sponsors, { platinum: 1, gold: 2, silver: 3 });

  expect(rows).toMatchObject([
    { tier: 'gold', rowIndex: 0, cells: [{ name: 'Banksia' }, { name: 'Coral' }] },
    { tier: 'gold', rowIndex: 1, cells: [{ name: 'Opal' }, null] },
  ]);
});

test('findSponsorTier returns the highest tier of that exhibitor', () => {
  const sponsors = [
    createSponsor({ tier: 'silver', exhibitorId: 'acacia' }),
    createSponsor({ tier: 'gold', exhibitorId: 'acacia' }),
    createSponsor({ tier: 'platinum', exhibitorId: 'opal' }),
  ];

  expect(findSponsorTier(sponsors, 'acacia')).toBe('gold');
});
