import type { ReactNode } from 'react';

import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';

import { LeadsHomeRow } from '../leads/LeadsHomeRow';
import { MeetingsHomeRow } from '../meetings/MeetingsHomeRow';
import { RowGroup } from '../ui/RowGroup';

export function ExhibitorStaffCard(): ReactNode {
  const exhibitorId = useOwnExhibitorId();
  if (!exhibitorId) return null;
  return (
    <RowGroup>
      <LeadsHomeRow exhibitorId={exhibitorId} />
      <MeetingsHomeRow exhibitorId={exhibitorId} />
    </RowGroup>
  );
}
