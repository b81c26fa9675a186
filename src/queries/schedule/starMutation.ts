import { deleteStar, putStar } from '@/api/schedule';
import { applyStarChange, type StarChange } from '@/helpers/schedule/scheduleItems';

import { createScheduleQuery } from './scheduleQuery';
import type { MutationDefinition } from '../mutationDefinition';

export const starMutation: MutationDefinition<StarChange> = {
  type: 'setStar',
  resource: 'schedule',
  async sendMutation({ api, updateQuery }, { sessionId, item }) {
    const storedItem = item && (await putStar(api, sessionId));
    if (!item) await deleteStar(api, sessionId);
    await updateQuery(createScheduleQuery(api), (items = []) =>
      applyStarChange(items, { sessionId, item: storedItem }),
    );
  },
};
