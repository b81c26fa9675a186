import { deletePreferredExhibitor, putPreferredExhibitor } from '@/api/preferredExhibitors';
import type { PreferredChange } from '@/helpers/exhibitors/findPreferredIds';

import { createPreferredQuery } from './preferredQuery';
import type { MutationDefinition } from '../mutationDefinition';

export const preferredMutation: MutationDefinition<PreferredChange> = {
  type: 'setPreferred',
  resource: 'preferred',
  async sendMutation({ api, updateQuery }, { exhibitorId, isPreferred }) {
    const addedRows = isPreferred ? [await putPreferredExhibitor(api, exhibitorId)] : [];
    if (!isPreferred) await deletePreferredExhibitor(api, exhibitorId);
    await updateQuery(createPreferredQuery(api), (rows = []) => [
      ...rows.filter((row) => row.exhibitorId !== exhibitorId),
      ...addedRows,
    ]);
  },
};
