import { type Href, router } from 'expo-router';
import { useStore } from 'zustand';

import { useUserScope } from '@/providers/contexts';
import { createEventsQuery } from '@/queries/events/eventsQuery';
import type { Event } from '@/types/api';

import { type QueryResult, useCachedList } from '../sync/useCachedQuery';

export function useEvents(): QueryResult<Event[]> {
  return useCachedList(createEventsQuery(useUserScope().api));
}

export function useSelectedEventId(): string | null {
  return useStore(useUserScope().selectedEventStore, (state) => state.eventId);
}

/** For screens outside an event. Screens inside one use `useEvent`. */
export function useSelectedEvent(): Event | undefined {
  const eventId = useSelectedEventId();
  return useEvents().data.find(({ id }) => id === eventId);
}

/** Returns a function that selects an event and shows one of its screens. */
export function useOpenEvent(): (eventId: string, href: Href) => void {
  const { selectedEventStore } = useUserScope();
  return (eventId, href) => {
    selectedEventStore.setState({ eventId });
    router.dismissTo(href, { withAnchor: true });
  };
}
