import type { Exhibitor, Sponsor } from '@/types/api';

import { useContent } from '../content/useContent';
import type { QueryResult } from '../sync/useCachedQuery';

export interface SponsorProfile extends Sponsor {
  /** Undefined when the sponsor does not exhibit, or has withdrawn. */
  exhibitor: Exhibitor | undefined;
}

/** A sponsor with no logo of its own takes its exhibitor's. */
export function useSponsorProfiles(): QueryResult<SponsorProfile[]> {
  const { data: sponsors, loadState } = useContent('sponsors');
  const { data: exhibitors } = useContent('exhibitors');
  const profiles = sponsors.map((sponsor) => {
    const exhibitor = exhibitors.find(({ id }) => id === sponsor.exhibitorId);
    return { ...sponsor, exhibitor, logoUrl: sponsor.logoUrl ?? exhibitor?.logoUrl ?? null };
  });
  return { data: profiles, loadState };
}
