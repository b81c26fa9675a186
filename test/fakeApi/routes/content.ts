import type { FakeData } from '../FakeData';
import { type FakeRouter, requireFound } from '../FakeRouter';

export function addContentRoutes(router: FakeRouter, data: FakeData) {
  function createList<Item extends { id: string; eventId?: string }>(eventId: string, items: Item[]) {
    const event = data.events.find(({ id }) => id === eventId);
    const { revision } = requireFound(event, 'event_not_found', 'This event is no longer available.');
    return { revision, items: items.filter((item) => (item.eventId ?? eventId) === eventId) };
  }

  router.addRoute('get', '/events', () => data.events);
  router.addRoute('get', '/events/{id}/sessions', ({ params }) => createList(params.id, data.sessions));
  router.addRoute('get', '/events/{id}/speakers', ({ params }) => createList(params.id, data.speakers));
  router.addRoute('get', '/events/{id}/exhibitors', ({ params }) => createList(params.id, data.exhibitors));
  router.addRoute('get', '/events/{id}/sponsors', ({ params }) => createList(params.id, data.sponsors));
}
