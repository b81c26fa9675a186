import type { Settings, User } from '@/types/api';

import type { FakeRouter } from '../FakeRouter';

export function addSettingsRoutes(router: FakeRouter) {
  const settingsByUserId = new Map<string, Settings>();

  function getSettings({ id }: User): Settings {
    return (
      settingsByUserId.get(id) ?? { userId: id, reminderLeadMinutes: 10, pushToken: null, pushPlatform: null }
    );
  }

  router.addRoute('get', '/settings', ({ user }) => getSettings(user));

  router.addRoute('put', '/settings', ({ user, body }) => {
    const stored = getSettings(user);
    const reminderLeadMinutes = body.reminderLeadMinutes ?? stored.reminderLeadMinutes;
    settingsByUserId.set(user.id, { ...stored, ...body, reminderLeadMinutes });
    return getSettings(user);
  });

  return { getSettings };
}
