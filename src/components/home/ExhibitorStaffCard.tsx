import type { ReactNode } from 'react';

import { LeadsHomeRow } from '@/components/leads/LeadsHomeRow';
import { MeetingsHomeRow } from '@/components/meetings/MeetingsHomeRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';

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
