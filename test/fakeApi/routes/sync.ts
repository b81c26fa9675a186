import type { Event } from '@/types/api';

import type { FakeData } from '../FakeData';
import { type FakeRouter, HttpError, requireFound } from '../FakeRouter';

interface RowVersion {
  /** Null for a deleted row. */
  json: string | null;
  revision: number;
}

/** Tests edit rows directly, so each request first compares the rows with their last known versions. */
export function addSyncRoutes(router: FakeRouter, data: FakeData) {
  const versionsByEventId = new Map<string, Map<string, RowVersion>>();

  function listContent(event: Event) {
    const isInEvent = ({ eventId }: { eventId: string }) => eventId === event.id;
    return {
      sessions: data.sessions.filter(isInEvent),
      speakers: data.speakers,
      exhibitors: data.exhibitors.filter(isInEvent).filter(({ status }) => status === 'active'),
      sponsors: data.sponsors.filter(isInEvent),
    };
  }

  /** Increments the event's revision if it or its content has changed, and returns each row's version. */
  function commitChanges(event: Event) {
    const versions = versionsByEventId.get(event.id) ?? new Map<string, RowVersion>();
    versionsByEventId.set(event.id, versions);
    const rows = [{ ...event, revision: 0 }, ...Object.values(listContent(event)).flat()];
    const jsonById = new Map(rows.map((row) => [row.id, JSON.stringify(row)]));
    const revision = event.revision + 1;

    for (const id of new Set([...versions.keys(), ...jsonById.keys()])) {
      const json = jsonById.get(id) ?? null;
      if (versions.get(id)?.json === json) continue;
      versions.set(id, { json, revision });
      event.revision = revision;
    }
    return versions;
  }

  router.addRoute('get', '/sync', ({ query: { eventId, since } }) => {
    const event = requireFound(
      data.events.find(({ id }) => id === eventId),
      'event_not_found',
      'This event is no longer available.',
    );
    const changedVersions = new Map([...commitChanges(event)].filter(([, { revision }]) => revision > since));
    if (since > event.revision)
      throw new HttpError(422, {
        code: 'revision_ahead',
        message: 'The saved program needs to be reloaded.',
      });

    const isChanged = ({ id }: { id: string }) => changedVersions.has(id);
    const { sessions, speakers, exhibitors, sponsors } = listContent(event);
    return {
      event,
      revision: event.revision,
      sessions: sessions.filter(isChanged),
      speakers: speakers.filter(isChanged),
      exhibitors: exhibitors.filter(isChanged),
      sponsors: sponsors.filter(isChanged),
      deletedIds: [...changedVersions].filter(([, { json }]) => json === null).map(([id]) => id),
    };
  });

  return { commitChanges };
}
