import { type Href, router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAppScope } from '@/providers/contexts';

import { useAuthState } from './useAuthState';
import { useSelectedEvent } from '../events/useEvents';

/** Matches the routes under `app/(user)` that need no selected event. */
const USER_ROUTE_PATTERN = /^\/(events|settings)\b/;

/** The router discards a link to a protected route, so this stores the latest one while signed out. */
export function useLinkDeferral(): void {
  const { deviceStore, services } = useAppScope();
  const authState = useAuthState();

  useEffect(() => {
    if (authState.status !== 'signedOut') return;
    const deferLink = (path: string | null): void => deviceStore.setState({ deferredLinkPath: path });
    // After a sign-out, the launch link belongs to the previous user.
    if (authState.reason) deferLink(null);
    else services.links.getLaunchPath().then(deferLink, services.crashReporter.reportError);
    return services.links.onLinkOpen(deferLink);
  }, [authState, deviceStore, services]);
}

/** Opens the deferred link after sign-in. A link into an event waits until the user has selected one. */
export function useDeferredLink(): void {
  const { deviceStore } = useAppScope();
  const hasEvent = useSelectedEvent() !== undefined;
  // With no event, the redirect to the Event Picker would replace a screen that opened before it.
  const isAtEventPicker = usePathname() === '/events';

  useEffect(() => {
    const path = deviceStore.getState().deferredLinkPath;
    if (!path) return;
    const canOpen = hasEvent || (isAtEventPicker && USER_ROUTE_PATTERN.test(path));
    if (!canOpen) return;
    deviceStore.setState({ deferredLinkPath: null });
    router.navigate(path as Href, { withAnchor: true });
  }, [deviceStore, hasEvent, isAtEventPicker]);
}
