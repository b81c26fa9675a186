import type { Schemas, Sponsor } from '@/types/api';

import { sortByText } from '../text/sortByText';

export type SponsorTier = Schemas['SponsorTier'];

/** From highest to lowest. */
const SPONSOR_TIERS: SponsorTier[] = ['platinum', 'gold', 'silver'];

export interface SponsorGridRow<Item> {
  tier: SponsorTier;
  /** Counts from 0 within `tier`. */
  rowIndex: number;
  /** One element per column. The last row of a tier is padded with null. */
  cells: (Item | null)[];
}

/** Groups `sponsors` by tier, sorts each tier by name, and splits it into rows. */
export function createSponsorGrid<Item extends Sponsor>(
  sponsors: Item[],
  columnCounts: Record<SponsorTier, number>,
): SponsorGridRow<Item>[] {
  const sortedSponsors = sortByText(sponsors, ({ name }) => name);
  return SPONSOR_TIERS.flatMap((tier) => {
    const members = sortedSponsors.filter((sponsor) => sponsor.tier === tier);
    const columnCount = columnCounts[tier];
    return Array.from({ length: Math.ceil(members.length / columnCount) }, (_row, rowIndex) => ({
      tier,
      rowIndex,
      cells: Array.from(
        { length: columnCount },
        (_cell, columnIndex) => members[rowIndex * columnCount + columnIndex] ?? null,
      ),
    }));
  });
}

/** Returns the highest tier at which the exhibitor sponsors the event. */
export function findSponsorTier(sponsors: Sponsor[], exhibitorId: string): SponsorTier | undefined {
  return SPONSOR_TIERS.find((tier) =>
    sponsors.some((sponsor) => sponsor.tier === tier && sponsor.exhibitorId === exhibitorId),
  );
}
