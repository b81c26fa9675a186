import type { AppScope } from '@/sync/appScope';
import type { UserScope } from '@/sync/userScope';
import type { Event } from '@/types/api';

import { createRequiredContext } from './createRequiredContext';

/** Available on every screen. */
export const [AppScopeContext, useAppScope] = createRequiredContext<AppScope>('AppScopeContext');

/** Available in the routes under `app/(user)`. */
export const [UserScopeContext, useUserScope] = createRequiredContext<UserScope>('UserScopeContext');

/** The selected event. Available in the routes under `app/(user)/(event)`. */
export const [EventContext, useEvent] = createRequiredContext<Event>('EventContext');
