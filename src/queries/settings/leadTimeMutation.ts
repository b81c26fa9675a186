import { putSettings } from '@/api/settings';

import { createSettingsQuery } from './settingsQuery';
import type { MutationDefinition } from '../mutationDefinition';

export const leadTimeMutation: MutationDefinition<{ reminderLeadMinutes: number }> = {
  type: 'setLeadTime',
  resource: 'settings',
  async sendMutation({ api, updateQuery }, request) {
    const settings = await putSettings(api, request);
    await updateQuery(createSettingsQuery(api), () => settings);
  },
};
